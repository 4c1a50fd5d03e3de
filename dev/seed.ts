import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { createApiClient, type ApiClient } from '@/api/client';
import type { Change } from '@/api/edits';
import { ENTITY_NAMES, type EntityName, type RecordByEntity } from '@/api/records';
import { signIn } from '@/api/signIn';

import { computeAssetRef } from './sample/ids';
import { readLibrary, type SampleLibrary } from './sample/library';
import { SAMPLE_DIRECTORY } from './sample/paths';

interface SeedOptions {
  serverUrl: string;
  email: string;
  password: string;
}

function listCreateChanges(library: SampleLibrary): Change[] {
  const recordsByEntity: { [Entity in EntityName]: RecordByEntity[Entity][] } = {
    board: library.boards,
    tag: library.tags,
    savedSearch: library.savedSearches,
    capture: library.captures,
    canvasItem: library.canvasItems,
  };
  return ENTITY_NAMES.flatMap((entity) =>
    recordsByEntity[entity].map(
      ({ id, modifiedAt, deleted, ...payload }) =>
        ({ id: randomUUID(), entity, entityId: id, op: 'create', modifiedAt, payload }) as Change,
    ),
  );
}

/** Uploads the originals among the sample's files. The server derives its own renditions. */
async function uploadImages(api: ApiClient, { captures }: SampleLibrary): Promise<void> {
  const originalRefs = new Set(captures.map(({ assetRef }) => assetRef));
  for (const fileName of await readdir(SAMPLE_DIRECTORY)) {
    const bytes = await readFile(path.join(SAMPLE_DIRECTORY, fileName));
    const assetRef = computeAssetRef(bytes);
    if (originalRefs.has(assetRef)) await api.uploadAsset(assetRef, bytes);
  }
}

/**
 * Loads the sample library into an existing account. A second run changes nothing, because the
 * server ignores a `create` for a record that it has, even an edited or deleted one.
 */
export async function seedSampleLibrary({
  serverUrl,
  email,
  password,
}: SeedOptions): Promise<void> {
  const session = await signIn({
    serverAddress: serverUrl,
    email,
    password,
    deviceName: 'Seed script',
  });
  if (session.outcome !== 'signedIn') {
    throw new Error(`Sign-in as ${email} at ${serverUrl} failed with outcome ${session.outcome}.`);
  }
  const api = createApiClient(session);
  try {
    const library = await readLibrary();
    await uploadImages(api, library);
    const results = await api.pushChanges(listCreateChanges(library));
    const failure = results.find(({ status }) => status !== 200);
    if (failure) throw new Error(`The server refused a sample record: ${JSON.stringify(failure)}`);
  } finally {
    await api.signOut();
  }
}
