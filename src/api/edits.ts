import type { EntityName, RecordByEntity } from './records';

/** The whole record, without the fields that the change itself determines. */
export type CreatePayload<Entity extends EntityName> = Omit<
  RecordByEntity[Entity],
  'id' | 'modifiedAt' | 'deleted'
>;

/** An update changes a capture's sets by member, so it never drops one that it did not name. */
export interface SetChanges {
  addTagIds?: string[];
  removeTagIds?: string[];
  addBoardIds?: string[];
  removeBoardIds?: string[];
}

/** The changed fields only. `deleted: false` restores a deleted record. */
export type UpdatePayload<Entity extends EntityName> = Partial<
  Omit<CreatePayload<Entity>, 'tagIds' | 'boardIds'>
> & { deleted?: false } & (Entity extends 'capture' ? SetChanges : unknown);

type EditOf<Entity extends EntityName> = { entity: Entity; entityId: string } & (
  | { op: 'create'; payload: CreatePayload<Entity> }
  | { op: 'update'; payload: UpdatePayload<Entity>; isDerived?: boolean }
  | { op: 'delete' }
);

/** One modification of one record. */
export type Edit = { [Entity in EntityName]: EditOf<Entity> }[EntityName];

/** An edit as it is pushed. The server applies each `id` once. */
export type Change = Edit & {
  id: string;
  modifiedAt: string;
  /** Whether the change re-creates what a restore of the server lost. */
  isRecovery?: boolean;
};
