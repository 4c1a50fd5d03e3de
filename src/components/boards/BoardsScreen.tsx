import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { runEdit } from '@/components/status/runEdit';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import type { BoardSummary } from '@/library/queries/boards';
import { goBack, openCollection } from '@/navigation/routes';
import { filterByName } from '@/search/suggestions';
import { useOpenLibrary } from '@/stores/sessionStore';
import { spacing } from '@/theme';

import { BoardRow } from './BoardRow';
import { NewBoardButton } from './NewBoardButton';
import { ReorderableRow } from './ReorderableRow';
import { useBoardMenu } from './useBoardMenu';
import { useBoardSummaries } from './useBoardSummaries';
import { useRowDrag } from './useRowDrag';

const MIN_FILTERABLE_COUNT = 9;

/** Lists every board, to open, reorder, rename or delete it. */
export function BoardsScreen(): ReactElement {
  const { t } = useTranslation();
  const { commands } = useOpenLibrary();
  const loadedBoards = useBoardSummaries();
  const boards = loadedBoards ?? [];
  const [filterText, setFilterText] = useState('');
  const { openMenu, sheets } = useBoardMenu();
  const drag = useRowDrag(boards.map(({ id }) => id).join());
  const matchingBoards = filterByName(boards, filterText);

  async function moveBoard(fromIndex: number, toIndex: number): Promise<void> {
    const boardIds = boards.map(({ id }) => id);
    boardIds.splice(toIndex, 0, ...boardIds.splice(fromIndex, 1));
    const result = await runEdit(commands.reorderBoards(boardIds));
    if (!result || fromIndex === toIndex) drag.reset();
  }

  function listMoveItems(board: BoardSummary): MenuItem[] {
    const index = boards.indexOf(board);
    const moves = [
      {
        label: t('boards.moveToTop'),
        icon: 'arrow-up-circle-outline',
        toIndex: 0,
        isPossible: index > 1,
      },
      { label: t('boards.moveUp'), icon: 'arrow-up', toIndex: index - 1, isPossible: index > 0 },
      {
        label: t('boards.moveDown'),
        icon: 'arrow-down',
        toIndex: index + 1,
        isPossible: index < boards.length - 1,
      },
    ] as const;
    return moves
      .filter(({ isPossible }) => isPossible)
      .map(({ label, icon, toIndex }) => ({
        label,
        icon,
        onPress: () => void moveBoard(index, toIndex),
      }));
  }

  return (
    <ScrollScreen
      title={t('boards.title')}
      subtitle={t('boards.count', { count: boards.length })}
      onBack={goBack}
      headerActions={<NewBoardButton />}
    >
      {loadedBoards?.length === 0 && (
        <EmptyState
          icon="albums-outline"
          title={t('boards.empty.title')}
          message={t('boards.empty.message')}
        >
          <NewBoardButton hasLabel />
        </EmptyState>
      )}
      <View style={styles.content}>
        {(boards.length >= MIN_FILTERABLE_COUNT || filterText !== '') && (
          <SearchField label={t('boards.search')} value={filterText} onChangeText={setFilterText} />
        )}
        {matchingBoards.length > 0 && (
          <Card>
            {matchingBoards.map((board, index) => (
              <ReorderableRow
                key={board.id}
                drag={drag}
                index={index}
                rowCount={boards.length}
                isEnabled={filterText === '' && boards.length > 1}
                onDrop={(toIndex) => void moveBoard(index, toIndex)}
              >
                <View style={styles.board}>
                  <BoardRow board={board} onPress={() => openCollection(`board:${board.id}`)} />
                </View>
                <IconButton
                  icon="ellipsis-horizontal"
                  color="textMuted"
                  label={t('boards.options', { name: board.name })}
                  onPress={() => openMenu(board, listMoveItems(board))}
                />
              </ReorderableRow>
            ))}
          </Card>
        )}
        {boards.length > 0 && matchingBoards.length === 0 && (
          <Text color="textMuted">{t('boards.noMatch')}</Text>
        )}
      </View>
      {sheets}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  board: { flex: 1 },
});
