import { areOverlapping, findFreeFrame, getBounds } from './geometry';

const REGION = { x: 0, y: 0, w: 1000, h: 800 };
const SIZE = { w: 200, h: 100 };

test('bounds span frames at negative positions', () => {
  const frames = [
    { x: -50, y: 10, w: 20, h: 20 },
    { x: 100, y: -30, w: 50, h: 10 },
  ];
  expect(getBounds(frames)).toEqual({ x: -50, y: -30, w: 200, h: 60 });
});

test('a new item goes beside what occupies the center', () => {
  const occupiedFrame = { x: 200, y: 200, w: 600, h: 400 };
  const frame = findFreeFrame(SIZE, REGION, [occupiedFrame]);
  expect(areOverlapping(frame, occupiedFrame)).toBe(false);
  expect(getBounds([frame, REGION])).toEqual(REGION);
});

test('a new item goes to the center of a full region', () => {
  expect(findFreeFrame(SIZE, REGION, [REGION])).toEqual({ x: 400, y: 350, ...SIZE });
});
