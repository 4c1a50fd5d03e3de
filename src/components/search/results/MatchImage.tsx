import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TileImage } from '@/components/grid/tile/TileImage';
import type { TilePartProps } from '@/components/grid/tileParts';
import { LineOutlines } from '@/components/images/LineOutlines';
import { useAssetUri } from '@/components/images/useAssetUri';
import { getThumbCropHeight, listSegments } from '@/images/renditions';

import { getMatchFrame, getTopFrame, isStripVisible } from './matchFrame';

/** One letter can match every line of a page, and more outlines than this point at nothing. */
const MAX_OUTLINE_COUNT = 8;

/**
 * Shows the part of a capture that holds its first matching line, and outlines the matching lines.
 * Below the thumbnail's end that takes a tall image's segments; until they load, the top shows.
 */
export function MatchImage({ tile, width, height }: TilePartProps): ReactElement {
  const boxes = tile.match?.lineBoxes ?? [];
  const [firstBox] = boxes;
  const matchFrame = firstBox && getMatchFrame(tile, { width, height }, firstBox);

  // A tile is no taller than a segment, so it shows at most two.
  const segments =
    matchFrame && tile.assetRef
      ? listSegments(tile.assetRef, tile)
          .slice(1)
          .filter((segment) =>
            isStripVisible(
              { y: segment.top / tile.height, height: segment.height / tile.height },
              matchFrame,
              height,
            ),
          )
      : [];
  const segmentUris = [
    useAssetUri(segments[0]?.ref ?? null).uri,
    useAssetUri(segments[1]?.ref ?? null).uri,
  ];
  const hasThumbnail = useAssetUri(firstBox ? tile.thumbRef : null).state === 'ready';
  const hasSegments = segments.every((_, index) => segmentUris[index]);

  const frame = matchFrame && (hasSegments ? matchFrame : getTopFrame(tile, { width, height }));
  const scale = frame ? frame.height / tile.height : 0;
  const thumbSize = frame
    ? { width: frame.width, height: getThumbCropHeight(tile) * scale }
    : { width, height };

  // The tree is the same with and without a match, so that the thumbnail never reloads.
  return (
    <View aria-hidden style={[styles.layer, frame ?? thumbSize]}>
      <View style={thumbSize}>
        <TileImage tile={tile} />
      </View>
      {hasSegments &&
        segments.map((segment, index) => (
          <Image
            key={segment.ref}
            testID="match-segment"
            alt=""
            source={segmentUris[index]}
            cachePolicy="memory"
            contentFit="fill"
            style={[
              styles.layer,
              { top: segment.top * scale, width: '100%', height: segment.height * scale },
            ]}
          />
        ))}
      {frame && hasThumbnail && (
        <LineOutlines
          boxes={boxes
            .filter((box) => isStripVisible(box, frame, height))
            .slice(0, MAX_OUTLINE_COUNT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
