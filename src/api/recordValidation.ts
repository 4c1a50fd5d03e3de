import { ENTITY_NAMES, type EntityName, type RecordByEntity } from './records';

type Fields = Record<string, unknown>;

const HEX_COLOR_PATTERN = /^#[\da-f]{6}$/i;

const isObject = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
const isString = (value: unknown): value is string => typeof value === 'string';
const isNumber = (value: unknown): boolean => typeof value === 'number';
const isOptionalString = (value: unknown): boolean => value === null || typeof value === 'string';
const isDatetime = (value: unknown): boolean => isString(value) && !isNaN(Date.parse(value));
const isHexColor = (value: unknown): boolean => isString(value) && HEX_COLOR_PATTERN.test(value);
const isArrayOf = (value: unknown, isItem: (item: unknown) => boolean): boolean =>
  Array.isArray(value) && value.every(isItem);
const isPaletteColor = (value: unknown): boolean =>
  isObject(value) && isHexColor(value.hex) && isNumber(value.weight);

// Plain predicates instead of zod: a first sync checks every record on an engine without a JIT.
const IS_READABLE: Record<EntityName, (record: Fields) => boolean> = {
  capture: (record) =>
    (record.kind === 'image' || record.kind === 'link') &&
    isDatetime(record.createdAt) &&
    isOptionalString(record.title) &&
    isOptionalString(record.sourceUrl) &&
    isOptionalString(record.siteDomain) &&
    isOptionalString(record.assetRef) &&
    isOptionalString(record.thumbRef) &&
    isOptionalString(record.blurhash) &&
    isOptionalString(record.ocrText) &&
    isNumber(record.width) &&
    isNumber(record.height) &&
    typeof record.isFavorite === 'boolean' &&
    typeof record.inInbox === 'boolean' &&
    isString(record.processingState) &&
    isArrayOf(record.boardIds, isString) &&
    isArrayOf(record.tagIds, isString) &&
    isArrayOf(record.descriptors, isString) &&
    isArrayOf(record.palette, isPaletteColor) &&
    isArrayOf(record.ocrLineBoxes ?? [], Array.isArray),
  board: (record) =>
    (record.type === 'grid' || record.type === 'canvas') &&
    isString(record.name) &&
    typeof record.syncEnabled === 'boolean' &&
    isNumber(record.sortIndex),
  canvasItem: (record) =>
    isString(record.boardId) &&
    ['image', 'title', 'text', 'note'].includes(record.kind as string) &&
    isOptionalString(record.captureId) &&
    isOptionalString(record.text) &&
    isArrayOf([record.x, record.y, record.w, record.h, record.z], isNumber),
  tag: (record) => isString(record.name),
  savedSearch: (record) =>
    isString(record.name) &&
    isString(record.query) &&
    isOptionalString(record.scope) &&
    isArrayOf(record.colors, isHexColor) &&
    isDatetime(record.createdAt),
};

export function isEntityName(name: unknown): name is EntityName {
  return ENTITY_NAMES.includes(name as EntityName);
}

/** Reports whether this release can read `value`. Fields that it does not know are allowed. */
export function isReadableRecord<Entity extends EntityName>(
  entity: Entity,
  value: unknown,
): value is RecordByEntity[Entity] {
  return (
    isObject(value) &&
    isString(value.id) &&
    isDatetime(value.modifiedAt) &&
    typeof value.deleted === 'boolean' &&
    IS_READABLE[entity](value)
  );
}
