import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import { CaptureGrid } from '@/components/grid/CaptureGrid';
import { createSelection, type Selection } from '@/components/grid/selection/selection';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { SearchField } from '@/components/ui/SearchField';
import { createCaptureQuery, type BuiltInCollection } from '@/library/collections';
import { createStylesHook, motion, spacing } from '@/theme';

interface ImagePickerProps {
  /** Resolves with false to keep the picker open. */
  onAdd: (captureIds: string[]) => Promise<boolean>;
  onClose: () => void;
}

const COLLECTIONS: BuiltInCollection[] = ['all', 'inbox', 'favorites'];
const SEARCH_DELAY_MS = 150;

/** A grid ends its selection when its query changes. This one lasts across searches. */
function createLastingSelection(): Selection {
  const selection = createSelection();
  selection.select();
  return { ...selection, end: () => undefined };
}

/** Covers the canvas with the library, to choose captures from. */
export function ImagePicker({ onAdd, onClose }: ImagePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selection] = useState(createLastingSelection);
  const selectedIds = useStore(selection, (state) => state.ids);
  const [collection, setCollection] = useState<BuiltInCollection>('all');
  const [text, setText] = useState('');
  const [searchedText] = useDebounce(text, SEARCH_DELAY_MS);

  async function addSelected(): Promise<void> {
    if (await onAdd([...selectedIds])) onClose();
  }

  const count = selectedIds.size;
  return (
    <Animated.View entering={FadeIn.duration(motion.feedback.duration)} style={styles.picker}>
      <View style={styles.header}>
        <HeaderBar title={t('canvas.picker.title')}>
          <Button variant="secondary" size="compact" label={t('common.cancel')} onPress={onClose} />
          <Button
            size="compact"
            label={count === 0 ? t('canvas.picker.add') : t('canvas.picker.addCount', { count })}
            disabled={count === 0}
            onPress={() => void addSelected()}
          />
        </HeaderBar>
      </View>
      <View style={styles.filters}>
        <View style={styles.search}>
          <SearchField label={t('canvas.picker.search')} value={text} onChangeText={setText} />
        </View>
        <View role="radiogroup" style={styles.collections}>
          {COLLECTIONS.map((name) => (
            <Chip
              key={name}
              role="radio"
              aria-checked={name === collection}
              variant={name === collection ? 'selected' : 'filled'}
              label={t(`common.collections.${name}`)}
              onPress={() => setCollection(name)}
            />
          ))}
        </View>
      </View>
      <CaptureGrid
        query={createCaptureQuery({ collection, text: searchedText })}
        selection={selection}
        isSelectable={false}
        emptyState={
          <EmptyState
            icon="images-outline"
            title={t('canvas.picker.empty.title')}
            message={t('canvas.picker.empty.message')}
          />
        }
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  picker: { position: 'absolute', inset: 0, backgroundColor: palette.background },
  header: { padding: spacing.sm },
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  search: { flexGrow: 1, flexBasis: 240 },
  collections: { flexDirection: 'row', gap: spacing.sm },
}));
