import type { Capture } from '@/api/records';

import { buildCapture } from '../../dev/fixtures/records';
import { filterByName } from './suggestions';
import { createTextMatcher, type TextMatch } from './textMatch';

function findMatch(text: string, fields: Partial<Capture>, tagNames: string[] = []) {
  return createTextMatcher(text)(buildCapture('a', fields), tagNames);
}

function formatSnippet({ snippet, ranges }: TextMatch) {
  return ranges.reduceRight(
    (text, { start, end }) =>
      `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`,
    snippet,
  );
}

test.each([
  ['muffin', 'Mit dem Teig die Muffinförmchen', '…Teig die [Muffin]förmchen'],
  ['deco', 'La De\u0301coration', 'La [De\u0301co]ration'],
  ['strasse kob', 'Straße, København', '[Straße], [Køb]enhavn'],
  ['filt', '😀 ﬁlter', '😀 [ﬁlt]er'],
  ['天気予報', '東京 の 天 気 予 報', '東京 の [天 気 予 報]'],
  ['out', 'checkout or out', '…or [out]'],
  ['dark mode', 'dark\n  Dark mode on', '[Dark] [mode] on'],
])('%s is emphasized in %j', (text, ocrText, expected) => {
  expect(formatSnippet(findMatch(text, { ocrText })!)).toBe(expected);
});

test.each([
  ['title', { title: 'Warm', ocrText: 'warm' }, []],
  ['recognizedText', { ocrText: 'warm' }, ['warm']],
  ['tag', { descriptors: ['warm'] }, ['warm']],
  ['site', { siteDomain: 'warm.example' }, []],
  ['descriptor', { descriptors: ['warm'] }, []],
])('reports the source %s', (source, fields, tagNames) => {
  expect(findMatch('warm', fields, tagNames)?.source).toBe(source);
});

test('lists the boxes of the matching lines from the top', () => {
  const ocrLineBoxes = [
    [0, 0.8, 1, 0.1],
    [0, 0.5, 1, 0.1],
    [0.2, 0.1, 0.5, 0.05],
  ];
  expect(
    findMatch('pol', { ocrText: 'Pollen\nWind\npollen count', ocrLineBoxes })?.lineBoxes,
  ).toEqual([
    { x: 0.2, y: 0.1, width: 0.5, height: 0.05 },
    { x: 0, y: 0.8, width: 1, height: 0.1 },
  ]);
});

test('outlines both lines of a Japanese word that wraps', () => {
  const ocrLineBoxes = [
    [0, 0, 1, 0.1],
    [0, 0.1, 1, 0.1],
  ];
  expect(findMatch('天気', { ocrText: '東京の天\n気予報', ocrLineBoxes })?.lineBoxes).toHaveLength(
    2,
  );
});

test('gives null when no field matches', () => {
  expect(findMatch('cold', { title: 'Warm' })).toBeNull();
});

test('suggestions match the start of any word, ignoring accents', () => {
  const entries = [{ name: 'Art Déco' }, { name: 'video codec' }, { name: 'decor.example' }];
  expect(filterByName(entries, 'deco')).toEqual([entries[0], entries[2]]);
});
