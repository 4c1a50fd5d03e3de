import { i18n } from '@/i18n';
import type { ImportOutcome } from '@/import/items';

interface OutcomeContext {
  /** Null for Inbox. */
  boardName: string | null;
  hasTags: boolean;
  isOffline: boolean;
}

/** Returns the confirmation of an import, or null when nothing reached the library. */
export function describeOutcomes(
  outcomes: readonly ImportOutcome[],
  { boardName, hasTags, isOffline }: OutcomeContext,
): string | null {
  const savedCount = outcomes.filter(({ kind }) => kind === 'saved').length;
  const duplicateCount = outcomes.filter(({ kind }) => kind === 'duplicate').length;
  const destination = boardName ?? i18n.t('common.collections.inbox');

  if (savedCount > 0) {
    const summary = i18n.t('imports.saved', { count: savedCount, destination });
    if (duplicateCount > 0) {
      return i18n.t('imports.savedWithDuplicates', { summary, count: duplicateCount });
    }
    return isOffline ? i18n.t('imports.savedOffline', { summary }) : summary;
  }

  if (duplicateCount === 0) return null;
  const summary = i18n.t('imports.duplicate', { count: duplicateCount });
  if (boardName !== null) return i18n.t('imports.duplicateInBoard', { summary, destination });
  return hasTags ? i18n.t('imports.duplicateTagged', { summary }) : summary;
}
