import { joinUnspacedWords, selectWords } from './words';

function buildWord(text: string, confidence: number, left = 0) {
  return { text, confidence, left, right: left + text.length * 10, top: 0, bottom: 20 };
}

function selectTexts(...readings: Parameters<typeof selectWords>[0]) {
  return selectWords(readings)
    .sort((first, second) => first.left - second.left)
    .map((word) => word.text);
}

test('a whole word wins over a confident part of it', () => {
  expect(selectTexts([buildWord('raphics', 96, 10)], [buildWord('Graphics', 92)])).toEqual([
    'Graphics',
  ]);
});

test('separate words win over a less confident reading without the space', () => {
  const separate = [buildWord('Just', 96), buildWord('now', 96, 45)];

  expect(selectTexts([buildWord('Justnow', 88)], separate)).toEqual(['Just', 'now']);
});

test('a low-confidence word is kept beside a confident one', () => {
  expect(selectTexts([buildWord('Visit', 95), buildWord('kelp.example', 12, 60)])).toEqual([
    'Visit',
    'kelp.example',
  ]);
});

test('short or low-confidence words alone are noise', () => {
  expect(selectTexts([buildWord('ee', 90)], [buildWord('wore', 60, 100)])).toEqual([]);
});

test('an icon read as a symbol is dropped from the start of a line', () => {
  expect(selectTexts([buildWord('@', 92), buildWord('Pressure', 96, 20)])).toEqual(['Pressure']);
});

test('pieces of Japanese are joined, and Latin words stay apart', () => {
  const words = ['Debian', '天気', '予', '報'].map((text, index) =>
    buildWord(text, 90, index * 70),
  );

  expect(joinUnspacedWords(words).map((word) => word.text)).toEqual(['Debian', '天気予報']);
});
