import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Capture } from '@/api/records';
import { BoardPickerSheet } from '@/components/boards/BoardPickerSheet';
import { guardEdit, runEdit } from '@/components/status/runEdit';
import { playHaptic } from '@/components/ui/haptics';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { getCollectionBoardId, type Collection } from '@/library/collections';
import { useOpenLibrary, useReadOnlyReason } from '@/stores/sessionStore';

import { useCaptureDetails } from '@/components/details/useCaptureDetails';
import type { ViewerAction } from './ActionBar';
import { getCaptureTitle } from './captureTitle';

interface OrganizeActions {
  actions: ViewerAction[];
  openMenu: () => void;
  sheets: ReactElement;
}

/** Favorite, Move and the menu. `collection` is the list that the capture was opened from. */
export function useOrganizeActions(
  capture: Capture,
  collection: Collection,
  onDelete: () => void,
): OrganizeActions {
  const { t } = useTranslation();
  const { commands } = useOpenLibrary();
  const isSubdued = useReadOnlyReason() !== null;
  const boards = useCaptureDetails(capture.id)?.boards ?? [];
  const menu = useDisclosure();
  const movePicker = useDisclosure();
  const addPicker = useDisclosure();
  const ids = [capture.id];
  const sourceBoardId = getCollectionBoardId(collection);
  const isInSourceBoard = sourceBoardId !== null && capture.boardIds.includes(sourceBoardId);

  const actions: ViewerAction[] = [
    {
      label: t('viewer.favorite'),
      accessibilityLabel: t(capture.isFavorite ? 'viewer.unfavorite' : 'viewer.favorite'),
      icon: capture.isFavorite ? 'heart' : 'heart-outline',
      isActive: capture.isFavorite,
      isSubdued,
      onPress: guardEdit(() => {
        playHaptic('selection');
        void runEdit(commands.setFavorite(ids, !capture.isFavorite));
      }),
    },
    {
      label: t('viewer.move'),
      accessibilityLabel: t('viewer.moveToBoard'),
      icon: 'albums-outline',
      isSubdued,
      onPress: guardEdit(movePicker.open),
    },
  ];

  const menuItems: MenuItem[] = [
    {
      label: t('viewer.addToBoard'),
      icon: 'duplicate-outline',
      onPress: guardEdit(addPicker.open),
    },
    ...boards.map(({ id, name }): MenuItem => ({
      label: t('viewer.removeFromBoard', { name }),
      icon: 'remove-circle-outline',
      onPress: () => void runEdit(commands.removeFromBoard(ids, id), t('viewer.removed', { name })),
    })),
    {
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: guardEdit(onDelete),
    },
  ];

  const sheets = (
    <>
      <MenuSheet title={getCaptureTitle(capture)} items={menuItems} {...menu.control} />
      <BoardPickerSheet
        title={t('viewer.moveToBoard')}
        excludedBoardIds={isInSourceBoard ? [sourceBoardId] : []}
        onPick={({ id, name }) =>
          void runEdit(commands.moveToBoard(ids, id, collection), t('viewer.moved', { name }))
        }
        {...movePicker.control}
      />
      <BoardPickerSheet
        title={t('viewer.addToBoard')}
        excludedBoardIds={capture.boardIds}
        onPick={({ id, name }) =>
          void runEdit(commands.addToBoard(ids, id), t('viewer.added', { name }))
        }
        {...addPicker.control}
      />
    </>
  );

  return { actions, openMenu: menu.open, sheets };
}
