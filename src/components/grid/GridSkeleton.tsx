import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, radius } from '@/theme';

import { layOutMasonry, type GridMetrics } from './layout/masonry';

const TILE_RATIOS = [0.7, 1.7, 1, 1.3, 0.65, 1.5, 0.8];
const TILES_PER_COLUMN = 8;

export function GridSkeleton({ metrics }: { metrics: GridMetrics }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sizes = Array.from({ length: metrics.columnCount * TILES_PER_COLUMN }, (_, index) => ({
    width: 1,
    height: TILE_RATIOS[index % TILE_RATIOS.length] ?? 1,
  }));
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {layOutMasonry(sizes, metrics).frames.map(({ x, y, width, height }, index) => (
        <View key={index} style={[styles.tile, { left: x, top: y, width, height }]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flexGrow: 1, overflow: 'hidden' },
  tile: { position: 'absolute', borderRadius: radius.tile, backgroundColor: palette.surfaceRaised },
}));
