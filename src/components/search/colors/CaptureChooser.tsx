import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptureGrid } from '@/components/grid/CaptureGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Text } from '@/components/ui/Text';
import { openEyedropper } from '@/components/viewer/eyedropper/colorRequest';
import { createCaptureQuery } from '@/library/collections';
import { spacing } from '@/theme';

import { addSearchColor } from './searchColors';

const ALL_CAPTURES = createCaptureQuery();

/** The first step of the eyedropper in Search. Cancelling the second step returns here. */
export function CaptureChooser({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  function pickColorFrom(captureId: string): void {
    openEyedropper(captureId, (color) => {
      addSearchColor(color);
      onClose();
    });
  }

  return (
    <View style={styles.screen}>
      <HeaderBar title={t('search.colors.chooseCapture')} onBack={onClose} />
      <CaptureGrid
        query={ALL_CAPTURES}
        header={
          <Text color="textMuted" style={styles.hint}>
            {t('search.colors.chooseCaptureHint')}
          </Text>
        }
        emptyState={
          <EmptyState
            icon="eyedrop-outline"
            title={t('search.noResults.title')}
            message={t('search.noResults.empty')}
          />
        }
        isSelectable={false}
        onOpenCapture={pickColorFrom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hint: { paddingBottom: spacing.md },
});
