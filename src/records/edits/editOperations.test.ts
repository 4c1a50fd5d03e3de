import fc from 'fast-check';

import type { Change, UpdatePayload } from '@/api/edits';
import type { Capture } from '@/api/records';

import { buildCapture } from '../../../dev/fixtures/records';
import { applyChange, diffRecords, subtractEdit } from './editOperations';

const ids = fc.subarray(['a', 'b', 'c']);
const scalars = { title: fc.constantFrom(null, 'One', 'Two'), isFavorite: fc.boolean() };
const captures = fc
  .record({ ...scalars, tagIds: ids, boardIds: ids })
  .map((fields) => buildCapture('id', fields));
const updates = fc
  .record({ ...scalars, addTagIds: ids, removeTagIds: ids }, { requiredKeys: [] })
  .map(buildUpdate);

function buildUpdate(payload: UpdatePayload<'capture'>): Change {
  const { modifiedAt } = buildCapture('id');
  return { id: 'change', entity: 'capture', entityId: 'id', op: 'update', modifiedAt, payload };
}

function applyChanges(capture: Capture, ...changes: (Change | null)[]) {
  const result = changes.reduce(
    (record, change) => (change ? (applyChange(record, change) as Capture) : record),
    capture,
  );
  return { ...result, tagIds: [...result.tagIds].sort(), boardIds: [...result.boardIds].sort() };
}

test('applying the difference of two records turns the first into the second', () => {
  fc.assert(
    fc.property(captures, captures, (source, target) => {
      expect(applyChanges(source, buildUpdate(diffRecords(source, target)))).toEqual(target);
    }),
    { seed: 1 },
  );
});

test('the remainder of an earlier edit, applied last, gives the result of the original order', () => {
  fc.assert(
    fc.property(captures, updates, updates, (capture, earlier, later) => {
      expect(applyChanges(capture, later, subtractEdit(earlier, later))).toEqual(
        applyChanges(capture, earlier, later),
      );
    }),
    { seed: 1 },
  );
});
