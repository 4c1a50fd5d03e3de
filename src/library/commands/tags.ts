import type { Edit } from '@/api/edits';
import type { SqlReader } from '@/db/database';

import { deriveTagId, normalizeTagName } from '../derivedIds';
import { tagNameSchema } from '../inputRules';
import { listTags } from '../queries/facets';

/** Returns the id of the tag for each distinct name, and the edits that create the missing tags. */
export async function planTags(
  reader: SqlReader,
  names: readonly string[],
): Promise<{ tagIds: string[]; tagEdits: Edit[] }> {
  // A tag from another client may have an id that is not derived from its current name.
  const tags = await listTags(reader);
  const idsByName = new Map(tags.map((tag) => [normalizeTagName(tag.name), tag.id]));
  const tagIds = new Set<string>();
  const tagEdits: Edit[] = [];
  for (const name of names.map((input) => tagNameSchema.parse(input))) {
    const existingId = idsByName.get(normalizeTagName(name));
    const tagId = existingId ?? deriveTagId(name);
    if (!existingId && !tagIds.has(tagId)) {
      tagEdits.push({ entity: 'tag', entityId: tagId, op: 'create', payload: { name } });
    }
    tagIds.add(tagId);
  }
  return { tagIds: [...tagIds], tagEdits };
}
