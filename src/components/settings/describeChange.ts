import { i18n } from '@/i18n';
import { settings } from '@/i18n/en/settings';
import type { ChangeSummary } from '@/sync/types';

type Action = Exclude<keyof typeof settings.changes.actions, 'renamed'>;
type Cause = keyof typeof settings.changes.causes;

const ACTION_BY_FIELD: Record<string, Action> = {
  addTagIds: 'tagged',
  removeTagIds: 'tagged',
  addBoardIds: 'filed',
  removeBoardIds: 'filed',
  inInbox: 'filed',
  sortIndex: 'arranged',
  x: 'arranged',
  y: 'arranged',
  w: 'arranged',
  z: 'arranged',
};

function getAction({ op, changedFields }: ChangeSummary): Action {
  if (op === 'create') return 'created';
  if (op === 'delete') return 'deleted';
  if (changedFields.deleted === false) return 'restored';
  if ('isFavorite' in changedFields) return changedFields.isFavorite ? 'favorited' : 'unfavorited';
  return Object.keys(changedFields).flatMap((field) => ACTION_BY_FIELD[field] ?? [])[0] ?? 'edited';
}

/** Returns what the user did, such as "Added to Favorites". */
export function describeAction(change: ChangeSummary): string {
  const name = change.changedFields.title ?? change.changedFields.name;
  return typeof name === 'string'
    ? i18n.t('settings.changes.actions.renamed', { name })
    : i18n.t(`settings.changes.actions.${getAction(change)}`);
}

export function describeRecord({ recordLabel, entity }: ChangeSummary): string {
  return recordLabel || i18n.t(`settings.changes.entities.${entity}`);
}

export function describeCause(cause: ChangeSummary['cause']): string {
  const isKnown = cause !== null && cause in settings.changes.causes;
  return i18n.t(`settings.changes.causes.${isKnown ? (cause as Cause) : 'other'}`);
}
