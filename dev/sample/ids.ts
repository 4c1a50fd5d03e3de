import { createHash } from 'node:crypto';

import { v5 as createUuidV5 } from 'uuid';

import type { EntityName } from '@/api/records';

/** Returns the same id in every run, so that seeding an account twice adds nothing. */
export function getSampleId(entity: EntityName, name: string): string {
  return createUuidV5(`tearsheet:sample:${entity}:${name}`, createUuidV5.URL);
}

export function computeAssetRef(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}
