import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAssetUri } from '@/components/images/useAssetUri';
import { createStylesHook } from '@/theme';
import { tileColors } from '@/theme/tileColors';

/** In dp, about one device pixel. More would visibly cut a line of text that crosses the seam. */
const SEAM_OVERLAP = 0.3;

interface ImagePartProps {
  imageRef: string;
  /** In dp, like `height`. */
  top: number;
  height: number;
  /** Hides the seam that rounding leaves between two parts. */
  overlapsNext: boolean;
  /** The thumbnail and blur that stand in for the top of the part while it loads. */
  placeholder: { ref: string | null; blurhash: string | null; height: number } | null;
  isCurrent: boolean;
  isZoomed: boolean;
}

export function ImagePart({
  imageRef,
  top,
  height,
  overlapsNext,
  placeholder,
  isCurrent,
  isZoomed,
}: ImagePartProps): ReactElement {
  const styles = useStyles();
  const [isDisplayed, setIsDisplayed] = useState(false);
  const { uri } = useAssetUri(imageRef, isCurrent ? 'visible' : 'nearby');
  const thumb = useAssetUri(isDisplayed ? null : (placeholder?.ref ?? null));
  const overlap = overlapsNext ? SEAM_OVERLAP : 0;

  return (
    <View
      testID={isDisplayed ? undefined : 'loading-image'}
      style={[styles.part, { top, height: height + overlap }]}
    >
      <View style={[styles.backing, !isDisplayed && styles.loading]} />
      {placeholder && !isDisplayed && (
        <Image
          alt=""
          source={thumb.uri}
          cachePolicy="memory"
          placeholder={placeholder.blurhash ? { blurhash: placeholder.blurhash } : null}
          placeholderContentFit="cover"
          style={{ height: placeholder.height }}
        />
      )}
      {uri !== null && (
        <Image
          alt=""
          source={uri}
          cachePolicy="memory"
          // A bitmap of the view's size is small and free of aliasing, but blurs when enlarged.
          allowDownscaling={!isZoomed}
          onDisplay={() => setIsDisplayed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  part: { position: 'absolute', left: 0, right: 0 },
  // Inset, so that it leaves no fringe along the edges of an opaque image.
  backing: { position: 'absolute', inset: 0.5, backgroundColor: tileColors.transparencyBackdrop },
  loading: { backgroundColor: palette.surfaceRaised },
}));
