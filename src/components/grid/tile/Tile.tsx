import type { TFunction } from 'i18next';
import { createContext, memo, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { playHaptic } from '@/components/ui/haptics';
import { Touchable } from '@/components/ui/Touchable';
import { getCaptureTitle } from '@/components/viewer/captureTitle';
import type { CaptureQuery } from '@/library/collections';
import { isVideoUrl } from '@/links/videoSites';
import { createStylesHook, radius } from '@/theme';

import type { PositionedTile } from '../layout/gridLayout';
import type { GridTile } from '../paging/pages';
import type { Selection } from '../selection/selection';
import type { TileParts } from '../tileParts';
import { TileImage } from './TileImage';
import { TileMarks } from './TileMarks';

/** What all tiles of a grid share. A new value renders every one of them. */
export interface TileEnvironment extends TileParts {
  query: CaptureQuery;
  selection: Selection;
  isSelectable: boolean;
  captionHeight: number;
  openCapture: (captureId: string) => void;
}

export const TileContext = createContext<TileEnvironment | null>(null);

function describeTile(tile: GridTile, t: TFunction): string {
  const linkKey = isVideoUrl(tile.sourceUrl) ? 'grid.tile.video' : 'grid.tile.link';
  return [
    getCaptureTitle(tile),
    tile.kind === 'link' && t(linkKey, { domain: tile.siteDomain ?? '' }),
    tile.isFavorite && t('grid.tile.favorite'),
    tile.isWaitingToUpload && t('grid.tile.waitingToUpload'),
    tile.match &&
      t('search.sourceLabel', {
        source: t(`search.sources.${tile.match.source}`),
        text: tile.match.snippet,
      }),
  ]
    .filter(Boolean)
    .join(', ');
}

export const Tile = memo(function Tile({
  tile,
  x,
  y,
  width,
  height,
}: PositionedTile): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const environment = use(TileContext) as TileEnvironment;
  const { query, selection, captionHeight, openCapture, TileCaption } = environment;
  const TileContent = environment.TileContent ?? TileImage;
  const isSelected = useStore(selection, ({ isActive, ids }) =>
    isActive ? ids.has(tile.id) : null,
  );
  const partProps = { tile, width, height, query };

  function handlePress(): void {
    if (isSelected === null) return openCapture(tile.id);
    playHaptic('selection');
    selection.toggle(tile.id);
  }

  return (
    <Touchable
      testID="capture-tile"
      accessibilityState={{ selected: isSelected === true }}
      aria-label={describeTile(tile, t)}
      onPress={handlePress}
      // A screen reader's long press arrives here, and not at the grid's drag gesture.
      onLongPress={() => environment.isSelectable && !isSelected && selection.toggle(tile.id)}
      style={[styles.tile, { left: x, top: y, width }]}
    >
      <View aria-hidden style={[styles.image, { height }]}>
        <TileContent {...partProps} />
        <TileMarks tile={tile} height={height} isSelected={isSelected} />
      </View>
      {TileCaption && (
        <View style={[styles.caption, { height: captionHeight }]}>
          <TileCaption {...partProps} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook((palette) => ({
  tile: { position: 'absolute', borderRadius: radius.tile },
  image: { overflow: 'hidden', borderRadius: radius.tile, backgroundColor: palette.surfaceRaised },
  caption: { justifyContent: 'center' },
}));
