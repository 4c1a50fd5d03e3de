import type { Box, RgbImage } from './raster';

/** A straight edge longer than this, in pixels, is a border or an underline and not a stroke. */
const MAX_STROKE_LENGTH = 56;

/**
 * Returns the bounds of each connected outline: a glyph, several touching glyphs, or an icon.
 * Outlines are found the same way for dark on light, light on dark and color on color.
 */
export function findGlyphBoxes(image: RgbImage, edgeThreshold: number): Box[] {
  const edges = markEdges(image, edgeThreshold);
  const boxes: Box[] = [];
  for (let index = 0; index < edges.length; index++) {
    if (edges[index] !== 0) boxes.push(extractComponent(edges, image.width, index));
  }
  return boxes;
}

/** The outermost pixels stay unmarked, so every marked pixel has eight neighbors. */
function markEdges({ width, height, data }: RgbImage, edgeThreshold: number): Uint8Array {
  const edges = new Uint8Array(width * height);
  const isEdge = (first: number, second: number): boolean =>
    Math.abs(data[first]! - data[second]!) > edgeThreshold ||
    Math.abs(data[first + 1]! - data[second + 1]!) > edgeThreshold ||
    Math.abs(data[first + 2]! - data[second + 2]!) > edgeThreshold;
  const markRun = (end: number, length: number, stride: number): void => {
    if (length > MAX_STROKE_LENGTH) return;
    for (let step = 1; step <= length; step++) edges[end - step * stride] = 1;
  };

  const columnRuns = new Uint32Array(width);
  for (let y = 1; y < height; y++) {
    let rowRun = 0;
    for (let x = 1; x < width; x++) {
      const index = y * width + x;
      const isInside = x < width - 1 && y < height - 1;
      if (isInside && isEdge(index * 3, (index - width) * 3)) rowRun++;
      else if (rowRun > 0) {
        markRun(index, rowRun, 1);
        rowRun = 0;
      }
      if (isInside && isEdge(index * 3, (index - 1) * 3)) columnRuns[x]!++;
      else if (columnRuns[x]! > 0) {
        markRun(index, columnRuns[x]!, width);
        columnRuns[x] = 0;
      }
    }
  }
  return edges;
}

/** Clears the component that contains `startIndex` from `edges` and returns its bounds. */
function extractComponent(edges: Uint8Array, width: number, startIndex: number): Box {
  const box = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  const stack = [startIndex];
  edges[startIndex] = 0;
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const x = index % width;
    const y = (index - x) / width;
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
    for (let row = index - width; row <= index + width; row += width) {
      for (let neighbor = row - 1; neighbor <= row + 1; neighbor++) {
        if (edges[neighbor] === 0) continue;
        edges[neighbor] = 0;
        stack.push(neighbor);
      }
    }
  }
  return box;
}
