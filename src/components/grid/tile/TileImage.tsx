import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DomainPlaceholder } from '@/components/images/DomainPlaceholder';
import { useAssetUri } from '@/components/images/useAssetUri';
import { useBlurPlaceholder } from '@/components/images/useBlurPlaceholder';
import { Icon } from '@/components/ui/Icon';
import { imageOverlayColors, motion, radius } from '@/theme';
import { tileColors } from '@/theme/tileColors';

import type { TilePartProps } from '../tileParts';

/** Fills a tile with the top of its thumbnail, or with the blur until that is on the device. */
export function TileImage({ tile }: Pick<TilePartProps, 'tile'>): ReactElement {
  const { state, uri } = useAssetUri(tile.thumbRef);
  const blur = useBlurPlaceholder(tile, uri);
  if (tile.thumbRef === null) return <DomainPlaceholder domain={tile.siteDomain ?? ''} />;

  const backgroundColor = uri ? tileColors.transparencyBackdrop : (tile.dominantColor ?? undefined);
  return (
    <>
      <Image
        testID={`image-${state}`}
        alt=""
        source={uri}
        recyclingKey={tile.id}
        cachePolicy="memory"
        placeholder={blur}
        placeholderContentFit="cover"
        contentPosition="top"
        transition={blur ? motion.feedback.duration : 0}
        style={[StyleSheet.absoluteFill, { backgroundColor }]}
      />
      {state === 'unavailable' && (
        <View style={styles.unavailable}>
          <View style={styles.circle}>
            <Icon name="cloud-offline-outline" size={18} color="onImage" />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unavailable: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: imageOverlayColors.background,
  },
});
