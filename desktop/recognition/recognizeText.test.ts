import sharp from 'sharp';

import { createBackground, renderTextImage } from '../benchmarks/textImage';
import { createRecognitionPool } from './pool';

const pool = createRecognitionPool(['eng'], 1);

afterAll(() => pool.terminate());

async function recognize(bytes: Uint8Array) {
  return (await pool.recognize(bytes)).lines;
}

async function recognizeLines(image: Parameters<typeof renderTextImage>[0]) {
  return (await recognize(await renderTextImage(image))).map((line) => line.text);
}

const LABEL = { text: 'Pollen forecast', left: 40, top: 30, fontSize: 24, color: '#000000' };
const WHITE = createBackground('#ffffff');
const TEXTURE = `<filter id="noise"><feTurbulence baseFrequency="0.08" numOctaves="3" seed="7"/></filter>
  ${createBackground('#30402c')}<rect width="100%" height="100%" filter="url(#noise)"/>`;

test.each([
  ['dark on light', WHITE, {}],
  ['light on dark', createBackground('#121212'), { color: '#e0e0e0' }],
  ['white on a color', createBackground('#1a73e8'), { color: '#ffffff' }],
  ['faint', WHITE, { color: '#dddddd' }],
  ['small', WHITE, { fontSize: 10 }],
  ['white on a texture', TEXTURE, { color: '#ffffff', fontSize: 36 }],
  ['white on transparency', '', { color: '#ffffff' }],
  ['black on transparency', '', {}],
])('reads type that is %s', async (_name, shapes, style) => {
  const lines = await recognizeLines({
    width: 400,
    height: 100,
    shapes,
    labels: [{ ...LABEL, ...style }],
  });

  expect(lines).toEqual(['Pollen forecast']);
});

test.each([60, 90, 300])('reads a %i px headline whole', async (fontSize) => {
  const labels = [{ ...LABEL, text: 'Harbour', fontSize }];

  expect(await recognizeLines({ width: 1300, height: 400, shapes: WHITE, labels })).toEqual([
    'Harbour',
  ]);
});

test('reads a label on a filled button next to dark text', async () => {
  const shapes = `${WHITE}<rect x="250" y="20" width="150" height="42" rx="10" fill="#c2185b"/>`;
  const labels = [LABEL, { ...LABEL, text: 'Continue', left: 272, top: 32, color: '#ffffff' }];

  const lines = await recognizeLines({ width: 440, height: 100, shapes, labels });

  expect(lines.join(' ')).toBe('Pollen forecast Continue');
});

test('reads the last line of a 36,000 px page', async () => {
  const footer = await renderTextImage({ width: 240, height: 80, shapes: WHITE, labels: [LABEL] });
  const page = await sharp(footer).extend({ top: 35_920, background: 'white' }).toBuffer();

  expect(await recognize(page)).toMatchObject([{ text: 'Pollen forecast' }]);
});

test('returns rows from top to bottom and a row from left to right', async () => {
  const labels = [
    { ...LABEL, text: 'Third', top: 80 },
    { ...LABEL, text: 'Second', left: 280, top: 28 },
    { ...LABEL, text: 'First' },
  ];

  expect(await recognizeLines({ width: 400, height: 140, shapes: WHITE, labels })).toEqual([
    'First',
    'Second',
    'Third',
  ]);
});

test('gives the box of a line as fractions of the upright image', async () => {
  const upright = await renderTextImage({
    width: 400,
    height: 200,
    shapes: WHITE,
    labels: [{ ...LABEL, left: 200, top: 150 }],
  });
  const rotated = await sharp(upright)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const [line] = await recognize(rotated);

  expect(line?.box).toEqual([0.5, 0.75, 0.42, 0.09].map((fraction) => expect.closeTo(fraction, 1)));
});

test('finds no words in a texture', async () => {
  expect(await recognizeLines({ width: 500, height: 400, shapes: TEXTURE, labels: [] })).toEqual(
    [],
  );
});

test('accepts an image of one pixel', async () => {
  expect(await recognizeLines({ width: 1, height: 1, labels: [] })).toEqual([]);
});

test('a file that cannot be decoded fails alone', async () => {
  await expect(recognize(Buffer.from('not an image'))).rejects.toThrow('unsupported image format');
  expect(await recognizeLines({ width: 400, height: 100, labels: [LABEL] })).toEqual([
    'Pollen forecast',
  ]);
});

test('starts new workers after it was terminated', async () => {
  await pool.terminate();

  expect(await recognizeLines({ width: 400, height: 100, labels: [LABEL] })).toEqual([
    'Pollen forecast',
  ]);
});
