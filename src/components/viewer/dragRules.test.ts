import {
  chooseDragMode,
  chooseEyedropperDragMode,
  chooseTargetSlot,
  dampOverscroll,
} from './dragRules';

const bounds = { x: 0, y: 100, width: 400, height: 600 };
const rects = {
  fitted: { x: 0, y: 250, width: 400, height: 300 },
  zoomedAtLeftEdge: { x: 0, y: 100, width: 1200, height: 900 },
  tallAtTop: { x: 0, y: 100, width: 400, height: 5000 },
  tallScrolled: { x: 0, y: -900, width: 400, height: 5000 },
  tallAtBottom: { x: 0, y: -4300, width: 400, height: 5000 },
};
const directions = {
  left: { x: -10, y: 2 },
  right: { x: 10, y: 2 },
  up: { x: 2, y: -10 },
  down: { x: 2, y: 10 },
};

test.each([
  ['fitted', 'left', 'page'],
  ['fitted', 'down', 'dismiss'],
  ['fitted', 'up', 'details'],
  ['zoomedAtLeftEdge', 'left', 'image'],
  ['zoomedAtLeftEdge', 'right', 'page'],
  ['zoomedAtLeftEdge', 'down', 'image'],
  ['tallAtTop', 'down', 'dismiss'],
  ['tallAtTop', 'up', 'image'],
  ['tallScrolled', 'down', 'image'],
  ['tallScrolled', 'left', 'page'],
  ['tallAtBottom', 'up', 'image'],
] as const)('on a %s image, a drag %s has the mode %s', (name, direction, expectedMode) => {
  const isZoomed = name === 'zoomedAtLeftEdge';
  expect(chooseDragMode(rects[name], bounds, directions[direction], isZoomed)).toBe(expectedMode);
});

test.each([
  ['fitted', 300, 'samplePoint'],
  ['tallScrolled', 300, 'image'],
  ['tallScrolled', 20, 'samplePoint'],
] as const)('on a %s image, a drag %d dp from the sample point moves the %s', (name, x, mode) => {
  expect(chooseEyedropperDragMode(rects[name], bounds, { x, y: 400 }, { x: 0, y: 400 })).toBe(mode);
});

const slots = { min: 3, current: 4, max: 5 };

test.each([
  ['a short, slow drag stays', 0.1, 0, 4],
  ['a long drag turns the page', 0.5, 0, 5],
  ['a short flick turns the page', -0.05, -2, 3],
  ['a drag flicked back stays', 0.4, -5, 4],
])('%s', (_, distance, velocity, expectedSlot) => {
  expect(chooseTargetSlot(distance, velocity, slots)).toBe(expectedSlot);
});

test('no drag turns past the last page', () => {
  expect(chooseTargetSlot(0.9, 5, { ...slots, max: 4 })).toBe(4);
});

test('only the part of a drag beyond the last page is slowed', () => {
  expect(dampOverscroll(4.5, slots)).toBe(4.5);
  expect(dampOverscroll(6, slots)).toBeCloseTo(5.3);
});
