import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Sheet, type SheetControl } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { BoardSummary } from '@/library/queries/boards';
import { filterByName } from '@/search/suggestions';
import { rememberBoard, useRecentBoardsStore } from '@/stores/recentBoardsStore';
import { spacing } from '@/theme';

import { BoardRow } from './BoardRow';
import { NewBoardForm, type BoardChoice } from './NewBoardSheet';
import { useBoardSummaries } from './useBoardSummaries';

interface BoardPickerProps {
  /** Boards that are not offered, such as the one that the captures are moved from. */
  excludedBoardIds?: readonly string[];
  onPick: (board: BoardChoice) => void;
}

/** Asks for an existing or a new board. It closes before it calls `onPick`. */
export function BoardPickerSheet({
  title,
  excludedBoardIds,
  onPick,
  ...control
}: SheetControl & BoardPickerProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} heightFraction={0.66} {...control}>
      <BoardPicker
        excludedBoardIds={excludedBoardIds}
        onPick={(board) => {
          control.onClose();
          rememberBoard(board.id);
          onPick(board);
        }}
      />
    </Sheet>
  );
}

/** With this many boards or fewer, a Recent section would only repeat the list. */
const SHORT_LIST_LENGTH = 4;

function BoardPicker({ excludedBoardIds = [], onPick }: BoardPickerProps): ReactElement {
  const { t } = useTranslation();
  const [filterText, setFilterText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const recentIds = useRecentBoardsStore((state) => state.boardIds);
  const boards = (useBoardSummaries() ?? []).filter(({ id }) => !excludedBoardIds.includes(id));

  if (isCreating) return <NewBoardForm initialName={filterText} onCreated={onPick} />;

  const matchingBoards = filterByName(boards, filterText);
  const hasRecentSection = filterText === '' && boards.length > SHORT_LIST_LENGTH;
  const recentBoards = hasRecentSection
    ? recentIds.flatMap((id) => boards.filter((board) => board.id === id))
    : [];
  const renderRow = (board: BoardSummary): ReactElement => (
    <BoardRow key={board.id} board={board} onPress={() => onPick(board)} />
  );

  return (
    <>
      <SearchField label={t('boards.search')} value={filterText} onChangeText={setFilterText} />
      <View style={styles.rows}>
        <Row
          variant="plain"
          icon="add"
          label={t('boards.new')}
          onPress={() => setIsCreating(true)}
        />
        {recentBoards.length > 0 && (
          <Section title={t('boards.recent')} titleInset={spacing.sm}>
            {recentBoards.map(renderRow)}
          </Section>
        )}
        {boards.length > 0 && (
          <Section title={t('boards.all')} titleInset={spacing.sm}>
            {matchingBoards.map(renderRow)}
            {matchingBoards.length === 0 && (
              <Text color="textMuted" style={styles.noMatch}>
                {t('boards.noMatch')}
              </Text>
            )}
          </Section>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: spacing.md, marginHorizontal: -spacing.sm },
  noMatch: { padding: spacing.sm },
});
