import { getDraggedFrames, getTransitionFrames } from './transition';

const window = { x: 0, y: 0, width: 400, height: 800 };
const tile = { x: 20, y: 300, width: 100, height: 100 };
const noDrag = { x: 0, y: 0 };
const landscape = getDraggedFrames({ x: 0, y: 300, width: 400, height: 200 }, window, noDrag);

test('the transition starts with the image covering the tile and cropped to it', () => {
  expect(getTransitionFrames(tile, landscape, 0)).toEqual({
    image: { x: -30, y: 300, width: 200, height: 100 },
    clip: tile,
  });
});

test('the transition ends at the open frames', () => {
  expect(getTransitionFrames(tile, landscape, 1)).toEqual(landscape);
});

test('a scrolled tall image shrinks to the tile with its visible part', () => {
  const open = getDraggedFrames({ x: 0, y: -4000, width: 400, height: 8000 }, window, noDrag);
  expect(getTransitionFrames(tile, open, 0).image).toEqual({
    x: 20,
    y: -700,
    width: 100,
    height: 2000,
  });
});
