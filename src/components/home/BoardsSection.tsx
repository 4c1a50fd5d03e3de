import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardCard } from '@/components/boards/BoardCard';
import { BoardRow } from '@/components/boards/BoardRow';
import { NewBoardButton } from '@/components/boards/NewBoardButton';
import { useBoardMenu } from '@/components/boards/useBoardMenu';
import { useBoardSummaries } from '@/components/boards/useBoardSummaries';
import { Rail } from '@/components/ui/Rail';
import { Section } from '@/components/ui/Section';
import { openCollection } from '@/navigation/routes';
import { spacing } from '@/theme';

import { getHomeRowProps, type HomeSectionProps } from './homeSection';

const MAX_SHOWN_BOARD_COUNT = 12;

export function BoardsSection(props: HomeSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const boards = useBoardSummaries();
  const { openMenu, sheets } = useBoardMenu();
  if (!boards) return null;

  const isSidebar = props.variant === 'sidebar';
  const shownBoards = boards.slice(0, MAX_SHOWN_BOARD_COUNT);
  const actionKey = boards.length > MAX_SHOWN_BOARD_COUNT ? 'showAll' : 'manage';
  const action = {
    label: t(`boards.${actionKey}`),
    accessibilityLabel: t(`boards.${actionKey}Label`),
    onPress: () => router.navigate('/boards'),
  };

  return (
    <Section
      title={t('boards.title')}
      titleInset={isSidebar ? spacing.sm : 0}
      action={boards.length > 0 ? action : undefined}
    >
      {boards.length === 0 && <NewBoardButton hasLabel />}
      {isSidebar ? (
        shownBoards.map((board) => (
          <BoardRow
            key={board.id}
            board={board}
            onPress={() => openCollection(`board:${board.id}`)}
            onLongPress={() => openMenu(board)}
            {...getHomeRowProps(props, `board:${board.id}`)}
          />
        ))
      ) : (
        <Rail>
          {shownBoards.map((board) => (
            <BoardCard key={board.id} board={board} onLongPress={() => openMenu(board)} />
          ))}
        </Rail>
      )}
      {sheets}
    </Section>
  );
}
