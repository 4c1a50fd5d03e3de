import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { explainFailure } from '@/components/status/runEdit';
import type { CaptureQuery } from '@/library/collections';
import { listCaptureIds } from '@/library/queries/captureLists';
import { useOpenLibrary } from '@/stores/sessionStore';

import type { Selection } from './selection';

/** Returns the action that selects every result, loaded or not, or none once all are selected. */
export function useSelectAll(
  selection: Selection,
  query: CaptureQuery,
  resultCount: number,
): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const { database } = useOpenLibrary();
  const isAllSelected = useStore(selection, ({ ids }) => ids.size >= resultCount);

  async function selectAll(): Promise<void> {
    const ids = await listCaptureIds(database, query);
    if (selection.getState().isActive) selection.select(ids);
  }

  return isAllSelected
    ? { label: t('grid.selection.deselectAll'), onPress: () => selection.select() }
    : {
        label: t('grid.selection.selectAll'),
        onPress: () => void selectAll().catch(explainFailure),
      };
}
