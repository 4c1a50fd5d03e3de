import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ImageItem } from '@/import/items';
import { useServices } from '@/stores/ServicesContext';
import { createStylesHook, imageOverlayColors, radius, spacing } from '@/theme';

import { usePreviewHeight } from './usePreviewHeight';

const MAX_PREVIEW_COUNT = 4;

/** One image whole, or the first few of several side by side. */
export function ImagePreviews({ images }: { images: readonly ImageItem[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  const isSingle = images.length === 1;
  const height = usePreviewHeight(isSingle ? 220 : 140);
  const hiddenCount = images.length - MAX_PREVIEW_COUNT;

  return (
    <View style={[styles.row, { height }]}>
      {images.slice(0, MAX_PREVIEW_COUNT).map(({ path, fileName }, index) => (
        <View key={path} style={[styles.frame, isSingle && styles.singleFrame]}>
          <Image
            accessibilityLabel={fileName ?? t('imports.unnamedImage')}
            source={files.getUri(path)}
            cachePolicy="none"
            contentFit={isSingle ? 'contain' : 'cover'}
            contentPosition={isSingle ? 'center' : 'top'}
            style={isSingle ? styles.wholeImage : StyleSheet.absoluteFill}
          />
          {hiddenCount > 0 && index === MAX_PREVIEW_COUNT - 1 && (
            <View style={styles.overflow}>
              <Text variant="heading" style={styles.overflowCount}>
                +{hiddenCount + 1}
              </Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: palette.surfaceRaised,
  },
  singleFrame: { borderRadius: radius.card },
  wholeImage: { flex: 1, margin: spacing.md },
  overflow: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: imageOverlayColors.background,
  },
  overflowCount: { color: imageOverlayColors.foreground },
}));
