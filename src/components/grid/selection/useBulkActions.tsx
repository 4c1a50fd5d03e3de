import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BoardPickerSheet } from '@/components/boards/BoardPickerSheet';
import { guardEdit, runEdit } from '@/components/status/runEdit';
import type { IconName } from '@/components/ui/Icon';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { getCollectionBoardId } from '@/library/collections';
import type { CommandResult } from '@/library/commands/runner';
import { useOpenLibrary } from '@/stores/sessionStore';

import { listPageTiles } from '../paging/pages';
import type { TileWindow } from '../paging/readWindow';
import { BulkTagSheet } from './BulkTagSheet';
import type { Selection } from './selection';

export interface BulkAction {
  label: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
}

interface BulkActions {
  actions: Record<'move' | 'add' | 'favorite' | 'tag' | 'delete', BulkAction>;
  /** Leaves the board or Inbox that is shown. Other collections have no such action. */
  removeAction: BulkAction | null;
  isBusy: boolean;
  /** Render this once. */
  sheets: ReactElement;
}

/** Each action edits the selected captures, offers Undo, and ends the selection. */
export function useBulkActions(selection: Selection, { query, pages }: TileWindow): BulkActions {
  const { t } = useTranslation();
  const { commands } = useOpenLibrary();
  const selectedIds = useStore(selection, (state) => state.ids);
  const [isBusy, setIsBusy] = useState(false);
  const movePicker = useDisclosure();
  const addPicker = useDisclosure();
  const tagSheet = useDisclosure();

  const { collection } = query;
  const boardId = getCollectionBoardId(collection);
  const count = selectedIds.size;
  const selectedFavorites = listPageTiles(pages).filter(
    (tile) => tile.isFavorite && selectedIds.has(tile.id),
  );
  const areFavorites =
    collection === 'favorites' || (count > 0 && selectedFavorites.length === count);

  function edit(command: (ids: string[]) => Promise<CommandResult>, message: string): void {
    setIsBusy(true);
    void runEdit(command([...selectedIds]), message).then((result) => {
      setIsBusy(false);
      if (result) selection.end();
    });
  }

  function getRemoveAction(): BulkAction | null {
    if (boardId === null && collection !== 'inbox') return null;
    const key = boardId === null ? 'removeFromInbox' : 'removeFromBoard';
    return {
      label: t(`grid.actions.${key}`),
      description: t('grid.actions.removeDescription'),
      icon: 'remove-circle-outline',
      onPress: () =>
        edit(
          (ids) =>
            boardId === null
              ? commands.removeFromInbox(ids)
              : commands.removeFromBoard(ids, boardId),
          t(`grid.done.${key}`, { count }),
        ),
    };
  }

  const favoriteKey = areFavorites ? 'unfavorite' : 'favorite';
  const actions: BulkActions['actions'] = {
    move: {
      label: t('grid.actions.move'),
      icon: 'albums-outline',
      onPress: guardEdit(movePicker.open),
    },
    add: {
      label: t('grid.actions.add'),
      description: t('grid.actions.addDescription'),
      icon: 'duplicate-outline',
      onPress: guardEdit(addPicker.open),
    },
    favorite: {
      label: t(`grid.actions.${favoriteKey}`),
      icon: areFavorites ? 'heart-dislike-outline' : 'heart-outline',
      onPress: () =>
        edit(
          (ids) => commands.setFavorite(ids, !areFavorites),
          t(`grid.done.${favoriteKey}`, { count }),
        ),
    },
    tag: {
      label: t('grid.actions.tag'),
      icon: 'pricetag-outline',
      onPress: guardEdit(tagSheet.open),
    },
    delete: {
      label: t('common.delete'),
      icon: 'trash-outline',
      onPress: () => edit((ids) => commands.deleteCaptures(ids), t('grid.done.delete', { count })),
    },
  };

  const excludedBoardIds = boardId === null ? [] : [boardId];
  const sheets = (
    <>
      <BoardPickerSheet
        {...movePicker.control}
        title={actions.move.label}
        excludedBoardIds={excludedBoardIds}
        onPick={({ id, name }) =>
          edit(
            (ids) => commands.moveToBoard(ids, id, collection),
            t('grid.done.move', { count, name }),
          )
        }
      />
      <BoardPickerSheet
        {...addPicker.control}
        title={actions.add.label}
        excludedBoardIds={excludedBoardIds}
        onPick={({ id, name }) =>
          edit((ids) => commands.addToBoard(ids, id), t('grid.done.add', { count, name }))
        }
      />
      <BulkTagSheet
        {...tagSheet.control}
        title={t('grid.actions.tagTitle', { count })}
        onSubmit={(names) =>
          edit((ids) => commands.addTags(ids, names), t('grid.done.tag', { count }))
        }
      />
    </>
  );
  return { actions, removeAction: getRemoveAction(), isBusy, sheets };
}
