import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import PQueue from 'p-queue';

import type { Services } from '@/services/types';
import {
  openAccountLibrary,
  openSampleLibrary,
  type Account,
  type OpenLibrary,
} from '@/session/openLibrary';
import { getSampleContent } from '@/session/sampleContent';

import { loadModuleUri } from './bundledFiles';
import { getCacheSettings, observeLibrary } from './libraryObservers';
import { getReadOnlyReason, useSessionStore, type SessionState } from './sessionStore';

const TOKEN_KEY = 'sessionToken';

/** Transitions run one at a time, so a double tap cannot open a database twice. */
const transitions = new PQueue({ concurrency: 1 });
let stopObserving: (() => void) | undefined;

function computeSha256(bytes: Uint8Array): Promise<ArrayBuffer> {
  return digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
}

async function openSelectedLibrary(services: Services): Promise<OpenLibrary | null> {
  const { account, isSampleOpen } = useSessionStore.getState();
  const environment = { services, createId: randomUUID, computeSha256, getReadOnlyReason };
  if (isSampleOpen) return openSampleLibrary(environment, getSampleContent(loadModuleUri));
  if (!account) return null;
  // A device restored from a backup has the account but not the token; the server then answers 401.
  const token = (await services.secureStorage.getItem(TOKEN_KEY)) ?? '';
  return openAccountLibrary(environment, { account, token, cacheSettings: getCacheSettings() });
}

/** Closes the open library, applies the state that `prepare` returns, and opens what it selects. */
function switchLibrary(
  services: Services,
  prepare: (closedLibrary: OpenLibrary | null) => Promise<Partial<SessionState>>,
): Promise<void> {
  return transitions.add(async () => {
    const previousLibrary = useSessionStore.getState().library;
    stopObserving?.();
    useSessionStore.setState({ library: null, syncStatus: null, isBrowsingSignedOut: false });
    await previousLibrary?.close();
    if (previousLibrary?.connection === null) await previousLibrary.erase();

    useSessionStore.setState(await prepare(previousLibrary));
    const library = await openSelectedLibrary(services);
    const syncEngine = library?.connection?.syncEngine;
    useSessionStore.setState({ library, syncStatus: syncEngine?.getStatus() ?? null });
    stopObserving = library ? observeLibrary(library) : undefined;
    syncEngine?.start();
  });
}

export async function restoreSession(services: Services): Promise<void> {
  await useSessionStore.persist.rehydrate();
  await switchLibrary(services, async () => ({}));
}

/** A previous account keeps its cache and queue, which resume when it signs in again. */
export function startAccountSession(
  services: Services,
  account: Account,
  token: string,
): Promise<void> {
  return switchLibrary(services, async () => {
    // If the app is killed between these writes, no account is left paired with another's token.
    await useSessionStore.setState({ account: null });
    await services.secureStorage.setItem(TOKEN_KEY, token);
    return { account, refusal: null, isSampleOpen: false };
  });
}

/** Removes the account's token, cached library and unsynced changes from the device. */
export function signOut(services: Services): Promise<void> {
  return switchLibrary(services, async (library) => {
    // Signing out works offline too. The session then stays listed until it is revoked.
    library?.connection?.api.signOut().catch(() => undefined);
    await library?.erase();
    await services.secureStorage.deleteItem(TOKEN_KEY);
    return { account: null, refusal: null };
  });
}

export function setSampleOpen(services: Services, isSampleOpen: boolean): Promise<void> {
  return switchLibrary(services, async () => ({ isSampleOpen }));
}

export function browseSignedOut(): void {
  useSessionStore.setState({ isBrowsingSignedOut: true });
}

/** Resolves when the sync has ended, whatever its outcome. */
export async function syncNow(): Promise<void> {
  await useSessionStore.getState().library?.connection?.syncEngine.requestSync();
}
