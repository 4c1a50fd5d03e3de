import type { ComponentType } from 'react';

import type { CaptureQuery } from '@/library/collections';

import type { GridTile } from './paging/pages';

export interface TilePartProps {
  tile: GridTile;
  /** The size of the tile's image. */
  width: number;
  height: number;
  /** The query that `tile` is a result of. It lags behind the grid's while a new one loads. */
  query: CaptureQuery;
}

/** The list recycles these components, so they keep no state about one tile. */
export interface TileParts {
  /** Replaces `TileImage`. */
  TileContent?: ComponentType<TilePartProps>;
  /** One line of `label` text below the image. */
  TileCaption?: ComponentType<TilePartProps>;
}
