import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { guardEdit, runEdit } from '@/components/status/runEdit';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { NameForm } from '@/components/ui/NameForm';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { boardNameSchema, MAX_BOARD_NAME_LENGTH } from '@/library/inputRules';
import { useOpenLibrary } from '@/stores/sessionStore';

import type { BoardChoice } from './NewBoardSheet';

interface BoardMenu {
  /** Opens Rename and Delete for `board`, below `extraItems`. */
  openMenu: (board: BoardChoice, extraItems?: MenuItem[]) => void;
  /** Render this once. */
  sheets: ReactElement | null;
}

export function useBoardMenu({ onDeleted }: { onDeleted?: () => void } = {}): BoardMenu {
  const { t } = useTranslation();
  const { commands } = useOpenLibrary();
  const [target, setTarget] = useState<{ board: BoardChoice; extraItems: MenuItem[] } | null>(null);
  const menu = useDisclosure();
  const renameSheet = useDisclosure();

  function openMenu(board: BoardChoice, extraItems: MenuItem[] = []): void {
    setTarget({ board, extraItems });
    menu.open();
  }

  if (!target) return { openMenu, sheets: null };
  const { board, extraItems } = target;

  async function renameBoard(name: string): Promise<void> {
    if (await runEdit(commands.renameBoard(board.id, name))) renameSheet.control.onClose();
  }

  async function deleteBoard(): Promise<void> {
    const message = t('boards.deleted', { name: board.name });
    if (await runEdit(commands.deleteBoard(board.id), message)) onDeleted?.();
  }

  const items: MenuItem[] = [
    ...extraItems,
    { label: t('boards.rename'), icon: 'pencil', onPress: guardEdit(renameSheet.open) },
    {
      label: t('boards.delete'),
      description: t('boards.deleteDescription'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => void deleteBoard(),
    },
  ];
  const sheets = (
    <>
      <MenuSheet title={board.name} items={items} {...menu.control} />
      <Sheet title={t('boards.rename')} {...renameSheet.control}>
        <NameForm
          label={t('boards.name')}
          initialName={board.name}
          schema={boardNameSchema}
          maxLength={MAX_BOARD_NAME_LENGTH}
          submitLabel={t('common.save')}
          onSubmit={renameBoard}
        />
      </Sheet>
    </>
  );
  return { openMenu, sheets };
}
