import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Board } from '@/api/records';
import { useMeasuredSize } from '@/components/grid/useMeasuredSize';
import { useHasLasted } from '@/components/status/useHasLasted';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { usePalette } from '@/theme';

import { CanvasBoard } from './CanvasBoard';
import { CanvasHeader } from './CanvasHeader';
import { useCanvasFonts } from './drawing/useCanvasFonts';
import { useCanvasEntries } from './useCanvasEntries';

const SPINNER_DELAY_MS = 400;

interface CanvasScreenProps {
  board: Board;
  onShowGrid: () => void;
}

export function CanvasScreen({ board, onShowGrid }: CanvasScreenProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [size, handleLayout] = useMeasuredSize();
  const { content, isError, retry } = useCanvasEntries(board.id);
  const fonts = useCanvasFonts();
  const isReady = content !== null && fonts.data !== undefined && size.width > 0;
  const isSlow = useHasLasted(!isReady, SPINNER_DELAY_MS);

  function retryLoading(): void {
    retry();
    if (fonts.isError) void fonts.refetch();
  }

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      {isReady ? (
        <CanvasBoard
          board={board}
          content={content}
          fontProvider={fonts.data}
          size={size}
          onShowGrid={onShowGrid}
        />
      ) : (
        <>
          {isError || fonts.isError ? (
            <EmptyState
              icon="warning-outline"
              title={t('canvas.failed')}
              message={t('grid.failed.message')}
            >
              <Button label={t('common.retry')} onPress={retryLoading} />
              <Button variant="plain" label={t('canvas.showGrid')} onPress={onShowGrid} />
            </EmptyState>
          ) : (
            isSlow && (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={palette.accent}
                style={styles.screen}
              />
            )
          )}
          <CanvasHeader title={board.name} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
