import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Capture } from '@/api/records';
import { createStylesHook } from '@/theme';

import { useAssetUri } from './useAssetUri';
import { useBlurPlaceholder } from './useBlurPlaceholder';

interface ThumbnailProps {
  capture: Pick<Capture, 'id' | 'thumbRef' | 'blurhash'> | undefined;
  style?: StyleProp<ViewStyle>;
}

/** A decorative thumbnail that fills its frame, with the blur while it loads. */
export function Thumbnail({ capture, style }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const { uri } = useAssetUri(capture?.thumbRef ?? null, 'visible');
  const blur = useBlurPlaceholder(capture, uri);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {capture && (
        <Image
          alt=""
          source={uri}
          recyclingKey={capture.id}
          placeholder={blur}
          placeholderContentFit="cover"
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { overflow: 'hidden', backgroundColor: palette.surfaceRaised },
}));
