import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { BoardPickerSheet } from '@/components/boards/BoardPickerSheet';
import { useBoardSummaries } from '@/components/boards/useBoardSummaries';
import { Chip } from '@/components/ui/Chip';
import { playHaptic } from '@/components/ui/haptics';
import { Section } from '@/components/ui/Section';
import { useDisclosure } from '@/components/ui/useDisclosure';
import { useRecentBoardsStore } from '@/stores/recentBoardsStore';
import { layout, spacing } from '@/theme';

const MAX_BOARD_CHIP_COUNT = 8;

interface BoardSectionProps {
  /** Null is Inbox. */
  selectedBoardId: string | null;
  onSelect: (boardId: string | null) => void;
}

/** Inbox and a few boards, the recently used first. Picking another makes it the most recent. */
export function BoardSection({ selectedBoardId, onSelect }: BoardSectionProps): ReactElement {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const boards = useBoardSummaries() ?? [];
  const recentIds = useRecentBoardsStore((state) => state.boardIds);
  const recentBoards = recentIds.flatMap((id) => boards.filter((board) => board.id === id));
  const choices = [
    { id: null, name: t('common.collections.inbox') },
    ...[...new Set([...recentBoards, ...boards])].slice(0, MAX_BOARD_CHIP_COUNT),
  ];

  return (
    <Section
      title={t('imports.board')}
      action={{ label: t('imports.allBoards'), onPress: picker.open }}
    >
      <ScrollView
        // Scrolls back to the start, where a board from the picker appears.
        key={recentIds[0]}
        role="radiogroup"
        aria-label={t('imports.board')}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {choices.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            aria-label={name}
            aria-checked={id === selectedBoardId}
            variant={id === selectedBoardId ? 'selected' : 'filled'}
            icon={id === selectedBoardId ? 'checkmark' : undefined}
            label={name}
            onPress={() => {
              playHaptic('selection');
              onSelect(id);
            }}
          />
        ))}
      </ScrollView>
      <BoardPickerSheet
        {...picker.control}
        title={t('imports.chooseBoard')}
        onPick={({ id }) => onSelect(id)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -layout.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: layout.gutter },
});
