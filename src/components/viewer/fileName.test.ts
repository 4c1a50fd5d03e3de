import { createFileName } from './fileName';

const createdAt = new Date(2026, 2, 9, 14, 5).toISOString();

test.each([
  ['Fig in a bowl', 'jpeg', 'Fig in a bowl.jpg'],
  ['IMG_0042.JPG', 'heic', 'IMG_0042.heic'],
  ['../../notes: a\\b?\n', 'png', 'notes a b.png'],
  ['東京の天気', 'webp', '東京の天気.webp'],
  ['...', 'gif', 'Tearsheet 2026-03-09 14.05.gif'],
  [null, 'png', 'Tearsheet 2026-03-09 14.05.png'],
] as const)('the title %j of a %s gives %j', (title, imageFormat, expectedName) => {
  expect(createFileName({ title, createdAt }, imageFormat)).toBe(expectedName);
});

test('a long title is cut between characters, within 255 bytes', () => {
  expect(createFileName({ title: '🎨'.repeat(500), createdAt }, 'png')).toBe(
    `${'🎨'.repeat(60)}.png`,
  );
});
