import { createApiClient } from '@/api/client';
import { formatRecordKey } from '@/records/edits/editOperations';
import { selectChanges } from '@/records/edits/localChanges';

import { createTestSession } from '../fixtures/accounts';
import { readServerLibrary } from '../fixtures/changes';
import { createTestDevice } from '../fixtures/testDevice';
import type { TestServer } from '../testServer';
import { createInitialLibrary, makeDesktopEdit } from './desktopEdits';
import { findLostEdits } from './editCheck';
import { Ledger } from './ledger';
import { createFaultyApi } from './network';
import { createRandom } from './random';
import { findDifferences } from './replicaCheck';
import { makeUserEdit } from './userEdits';
import type { Replica, World } from './world';

const REPLICA_NAMES = ['A', 'B', 'C'];
const STEP_COUNT = 90;
const RESTORE_PROBABILITY = 0.2;
const MAX_SETTLING_ROUND_COUNT = 8;
const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, 0, -HOUR_MS, HOUR_MS, 365 * 24 * HOUR_MS] as const;

export interface RunResult {
  problems: string[];
  trace: string[];
  editCount: number;
}

async function syncReplica(world: World, replica: Replica): Promise<void> {
  const { device, name } = replica;
  if (replica.isSyncing) return;
  replica.isSyncing = true;
  world.trace.push(`${name} syncs`);
  await device.engine.requestSync();
  replica.isSyncing = false;
  const { errorCode } = device.engine.getStatus();
  if (errorCode === 'unexpected' || errorCode === 'refused')
    throw new Error(`The sync of ${name} ended with ${errorCode}`);
  await world.ledger.scanDevice(device.database);
}

/** Stops the sync at a random write, which is what a kill between two transactions leaves too. */
async function syncWithFullDisk(world: World, replica: Replica): Promise<void> {
  let remainingWriteCount = world.random.getInteger(60);
  world.trace.push(`${replica.name} has a full disk`);
  replica.device.isDiskFull = () => remainingWriteCount-- === 0;
  await syncReplica(world, replica);
  replica.device.isDiskFull = () => false;
}

async function discardChanges(
  { ledger }: World,
  { device }: Replica,
  ids: string[],
): Promise<void> {
  await ledger.scanDevice(device.database);
  const changes = await selectChanges(device.database, 'true');
  await device.engine.discardChanges(ids);
  const remainingChanges = await selectChanges(device.database, 'true');
  for (const change of changes) {
    const remaining = remainingChanges.find(({ id }) => id === change.id);
    if (JSON.stringify(remaining) === JSON.stringify(change)) continue;
    if (change.isRecovery) ledger.unrecoveredKeys.add(formatRecordKey(change));
    else ledger.recordEdit(change).isReported = true;
  }
}

async function resolveChanges(world: World, replica: Replica): Promise<void> {
  const { random, trace } = world;
  const { database, engine } = replica.device;
  const changes = await selectChanges(
    database,
    random.isChosen(0.1) ? 'true' : `state != 'queued'`,
  );
  const ids = random.pickItems(changes, 3).map(({ id }) => id);
  const isRetry = random.isChosen(0.7);
  trace.push(`${replica.name} ${isRetry ? 'retries' : 'discards'} ${ids.join(' ')}`);
  await world.ledger.scanDevice(database);
  await (isRetry ? engine.retryChanges(ids) : discardChanges(world, replica, ids));
}

async function runStep(world: World): Promise<void> {
  const { random, trace } = world;
  const [replica] = random.pickItems(world.replicas, 1);
  if (!replica) return;
  const { device, name } = replica;
  const percentile = random.getInteger(100);
  if (percentile < 55) await makeUserEdit(world, replica).catch(ignoreFullDisk);
  else if (percentile < 76) await syncReplica(world, replica);
  else if (percentile < 82) await resolveChanges(world, replica).catch(ignoreFullDisk);
  else if (percentile < 87) await makeDesktopEdit(world);
  else if (percentile < 92) {
    replica.isOnline = random.isChosen(0.6);
    trace.push(`${name} is ${replica.isOnline ? 'online' : 'offline'}`);
  } else if (percentile < 95) {
    device.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
    trace.push(`${name} has a clock skew of ${device.clockSkewMs} ms`);
  } else if (replica.isSyncing) return;
  else if (percentile < 97) await syncWithFullDisk(world, replica);
  else {
    trace.push(`${name} restarts`);
    replica.lastResult = null;
    await device.restart();
  }
  await world.ledger.scanDevice(device.database);
}

/** The user sees this error, and the command has changed nothing. */
function ignoreFullDisk(error: unknown): void {
  if (!String(error).includes('disk is full')) throw error;
}

async function runSteps(world: World, stepCount: number): Promise<void> {
  for (let index = 0; index < stepCount; index++) await runStep(world);
}

async function runStepsWithRestore(world: World, server: TestServer): Promise<void> {
  const { entries } = world.ledger;
  await runSteps(world, STEP_COUNT / 3);
  const backupDirectory = await server.createBackup();
  const savedEntries = new Set([...entries.values()].filter((entry) => entry.isAcknowledged));
  world.trace.push('server is backed up');
  await runSteps(world, STEP_COUNT / 3);
  await server.restoreBackup(backupDirectory);
  world.trace.push('server is restored');
  world.ledger.isAfterRestore = true;
  for (const entry of entries.values())
    entry.isRolledBack = entry.isAcknowledged && !savedEntries.has(entry);
  await runSteps(world, STEP_COUNT / 3);
}

/** Ends the faults and syncs until no replica has anything left to push or to report. */
async function settleReplicas(world: World): Promise<void> {
  world.hasFaults = false;
  world.trace.push('faults end');
  let previousToken: string | null = null;
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round++) {
    let changeCount = 0;
    for (const replica of world.replicas) {
      replica.isOnline = true;
      await syncReplica(world, replica);
      const changes = await selectChanges(replica.device.database, `state != 'queued'`);
      await discardChanges(
        world,
        replica,
        changes.map(({ id }) => id),
      );
      changeCount += changes.length;
    }
    const { token } = await world.api.pullChanges({ token: null });
    if (changeCount === 0 && token === previousToken) return;
    previousToken = token;
  }
  throw new Error(`The replicas did not settle in ${MAX_SETTLING_ROUND_COUNT} rounds`);
}

async function addReplica(world: World, name: string): Promise<void> {
  const api = createFaultyApi(
    world,
    () => replica,
    () => runStep(world),
  );
  const device = await createTestDevice(api, world.random.createId);
  const replica: Replica = { name, device, isOnline: true, isSyncing: false, lastResult: null };
  device.clockSkewMs = world.random.pickItem(CLOCK_SKEWS_MS);
  world.replicas.push(replica);
}

/** Runs the scenario of `seed` in a new account, and checks its outcome. */
export async function runSimulation(
  server: TestServer,
  images: World['images'],
  seed: number,
): Promise<RunResult> {
  const world: World = {
    random: createRandom(seed),
    api: createApiClient(await createTestSession(server)),
    images,
    replicas: [],
    ledger: new Ledger(),
    hasFaults: true,
    trace: [],
  };
  const problems: string[] = [];
  try {
    await createInitialLibrary(world);
    for (const name of REPLICA_NAMES) await addReplica(world, name);
    for (const replica of world.replicas) await syncReplica(world, replica);
    if (world.random.isChosen(RESTORE_PROBABILITY)) await runStepsWithRestore(world, server);
    else await runSteps(world, STEP_COUNT);
    await settleReplicas(world);

    const library = await readServerLibrary(world.api);
    for (const replica of world.replicas)
      problems.push(...(await findDifferences(replica, library)));
    problems.push(...findLostEdits(world.ledger, library));
  } catch (error) {
    problems.push(error instanceof Error ? String(error.stack) : String(error));
  }
  for (const { device } of world.replicas) await device.close();
  return { problems, trace: world.trace, editCount: world.ledger.entries.size };
}
