/** The largest image file that the server stores. */
export const MAX_IMAGE_BYTES = 50 * 1024 * 1024;

/** The largest `width * height` that the server decodes. */
export const MAX_IMAGE_PIXELS = 120_000_000;
