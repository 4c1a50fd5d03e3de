import { z } from 'zod';

export const MAX_BOARD_NAME_LENGTH = 80;
export const MAX_TAG_NAME_LENGTH = 40;
export const MAX_SAVED_SEARCH_NAME_LENGTH = 200;
export const MAX_SEARCH_TEXT_LENGTH = 2000;
export const MAX_TITLE_LENGTH = 2000;
export const MAX_CANVAS_TEXT_LENGTH = 20_000;
export const MAX_SEARCH_COLOR_COUNT = 3;

/** The message of each issue that these schemas report. Forms translate it. */
export type InputErrorCode = 'required' | 'tooLong';

/** Counts in code points, like the server: an emoji is one character, not two. */
function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.refine(
    (text) => Array.from(text).length <= maxLength,
    'tooLong' satisfies InputErrorCode,
  );
}

function createNameSchema(maxLength: number): z.ZodString {
  return limitLength(
    z
      .string()
      .trim()
      .normalize('NFC')
      .min(1, 'required' satisfies InputErrorCode),
    maxLength,
  );
}

export const boardNameSchema = createNameSchema(MAX_BOARD_NAME_LENGTH);
export const tagNameSchema = createNameSchema(MAX_TAG_NAME_LENGTH);
export const savedSearchNameSchema = createNameSchema(MAX_SAVED_SEARCH_NAME_LENGTH);
export const searchTextSchema = limitLength(z.string().trim(), MAX_SEARCH_TEXT_LENGTH);
export const searchColorsSchema = z
  .array(z.string().regex(/^#[\da-f]{6}$/i))
  .max(MAX_SEARCH_COLOR_COUNT, 'tooLong' satisfies InputErrorCode);
/** An empty title is valid, and removes the title. */
export const titleSchema = limitLength(z.string().trim(), MAX_TITLE_LENGTH);

export const canvasItemSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number().nonnegative(),
  h: z.number().nonnegative(),
  z: z.int(),
  text: limitLength(z.string(), MAX_CANVAS_TEXT_LENGTH),
});

/** Shortens a title that the user did not type, such as a file name, to the allowed length. */
export function truncateTitle(title: string | null): string | null {
  return (
    Array.from(title?.trim() ?? '')
      .slice(0, MAX_TITLE_LENGTH)
      .join('') || null
  );
}
