interface RecordBase {
  id: string;
  modifiedAt: string;
  deleted: boolean;
}

export interface PaletteColor {
  hex: string;
  weight: number;
}

export interface Capture extends RecordBase {
  kind: 'image' | 'link';
  title: string | null;
  createdAt: string;
  sourceUrl: string | null;
  siteDomain: string | null;
  width: number;
  height: number;
  byteSize: number | null;
  assetRef: string | null;
  thumbRef: string | null;
  blurhash: string | null;
  isFavorite: boolean;
  inInbox: boolean;
  boardIds: string[];
  tagIds: string[];
  ocrText: string | null;
  ocrLineBoxes: number[][] | null;
  descriptors: string[];
  palette: PaletteColor[];
  processingState: 'pending' | 'processed';
}

export interface Board extends RecordBase {
  name: string;
  type: 'grid' | 'canvas';
  syncEnabled: boolean;
  sortIndex: number;
}

export interface CanvasItem extends RecordBase {
  boardId: string;
  kind: 'image' | 'title' | 'text' | 'note';
  captureId: string | null;
  x: number;
  y: number;
  w: number;
  h: number;
  z: number;
  text: string | null;
}

export interface Tag extends RecordBase {
  name: string;
}

export interface SavedSearch extends RecordBase {
  name: string;
  query: string;
  colors: string[];
  scope: string | null;
  createdAt: string;
}

export interface RecordByEntity {
  capture: Capture;
  board: Board;
  canvasItem: CanvasItem;
  tag: Tag;
  savedSearch: SavedSearch;
}

export type EntityName = keyof RecordByEntity;
export type LibraryRecord = RecordByEntity[EntityName];

/** Every entity, each after the entities that it can refer to. */
export const ENTITY_NAMES = [
  'board',
  'tag',
  'savedSearch',
  'capture',
  'canvasItem',
] as const satisfies readonly EntityName[];
