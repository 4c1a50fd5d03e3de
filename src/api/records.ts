import type { components } from './generated';

export type Schemas = components['schemas'];

export type PaletteColor = Schemas['PaletteColor'];
export type Capture = Schemas['Capture'];
export type Board = Schemas['Board'];
export type CanvasItem = Schemas['CanvasItem'];
export type Tag = Schemas['Tag'];
export type SavedSearch = Schemas['SavedSearch'];

export interface RecordByEntity {
  capture: Capture;
  board: Board;
  canvasItem: CanvasItem;
  tag: Tag;
  savedSearch: SavedSearch;
}

export type EntityName = Schemas['Change']['entity'];
export type LibraryRecord = RecordByEntity[EntityName];

/** Every entity, each after the entities that it can refer to. */
export const ENTITY_NAMES = [
  'board',
  'tag',
  'savedSearch',
  'capture',
  'canvasItem',
] as const satisfies readonly EntityName[];
