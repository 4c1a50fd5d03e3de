import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayMark } from '@/components/images/PlayMark';
import { useUploadProgress } from '@/components/images/useAssetUri';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { isVideoUrl } from '@/links/videoSites';
import { createStylesHook, imageOverlayColors, radius, spacing } from '@/theme';
import { tileColors } from '@/theme/tileColors';

import type { TilePartProps } from '../tileParts';

const MARK_SIZE = 22;
const MARK_INSET = 6;
/** A lower tile has no room for a play mark above its domain, so the domain's icon plays that part. */
const MIN_HEIGHT_FOR_PLAY_MARK = 92;

interface TileMarksProps extends Pick<TilePartProps, 'tile' | 'height'> {
  /** Null outside selection mode. */
  isSelected: boolean | null;
}

/** The signs on top of a tile's image. The tile's accessibility label says the same in words. */
export function TileMarks({ tile, height, isSelected }: TileMarksProps): ReactElement {
  const styles = useStyles();
  const isVideo = tile.kind === 'link' && isVideoUrl(tile.sourceUrl);
  const hasCover = tile.kind === 'link' && tile.thumbRef !== null;
  const hasPlayMark = isVideo && hasCover && height >= MIN_HEIGHT_FOR_PLAY_MARK;
  return (
    <View style={[styles.frame, isSelected && styles.selectedFrame]}>
      {hasPlayMark && <PlayMark size={32} />}
      <View style={styles.topRow}>
        {tile.isWaitingToUpload && <UploadMark assetRef={tile.assetRef} />}
        <View style={styles.spacer} />
        {tile.isFavorite && (
          <View style={styles.mark}>
            <Icon name="heart" size={12} color="onImage" />
          </View>
        )}
        {isSelected !== null && (
          <View
            testID={isSelected ? 'selected-mark' : undefined}
            style={[styles.mark, isSelected ? styles.checked : styles.unchecked]}
          >
            {isSelected && <Icon name="checkmark" size={15} color="onAccent" />}
          </View>
        )}
      </View>
      {hasCover && tile.siteDomain && (
        <View style={[styles.mark, styles.pill, styles.domain]}>
          <Icon name={isVideo && !hasPlayMark ? 'play' : 'link'} size={12} color="onImage" />
          <Text variant="label" numberOfLines={1} allowFontScaling={false} style={styles.text}>
            {tile.siteDomain}
          </Text>
        </View>
      )}
    </View>
  );
}

function UploadMark({ assetRef }: { assetRef: string | null }): ReactElement {
  const styles = useStyles();
  const progress = useUploadProgress(assetRef);
  return (
    <View style={[styles.mark, progress !== null && styles.pill]}>
      <Icon name="cloud-upload-outline" size={13} color="onImage" />
      {progress !== null && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${progress * 100}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  // The hairline separates an image from a background of the same color.
  frame: {
    position: 'absolute',
    inset: 0,
    padding: MARK_INSET - StyleSheet.hairlineWidth,
    justifyContent: 'space-between',
    borderRadius: radius.tile,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  selectedFrame: { padding: MARK_INSET - 3, borderWidth: 3, borderColor: palette.accent },
  topRow: { flexDirection: 'row', gap: spacing.xs },
  spacer: { flex: 1 },
  mark: {
    minWidth: MARK_SIZE,
    height: MARK_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: imageOverlayColors.background,
  },
  checked: { backgroundColor: palette.accent },
  unchecked: {
    borderWidth: 1.5,
    borderColor: imageOverlayColors.foreground,
    backgroundColor: tileColors.unselectedFill,
  },
  pill: { gap: spacing.xs, paddingHorizontal: 7 },
  domain: { alignSelf: 'flex-start', maxWidth: '100%', height: 20 },
  text: { flexShrink: 1, fontSize: 11, color: imageOverlayColors.foreground },
  track: { width: 20, height: 3, borderRadius: 2, backgroundColor: tileColors.unselectedFill },
  fill: { height: 3, borderRadius: 2, backgroundColor: imageOverlayColors.foreground },
}));
