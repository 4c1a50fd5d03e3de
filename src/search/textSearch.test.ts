import fc from 'fast-check';

import type { Capture } from '@/api/records';
import { getTextMatches } from '@/library/queries/captures';
import { loadRecords } from '@/library/loadRecords';

import { openTestLibrary } from '../../dev/fixtures/library';
import { buildCapture, buildTag } from '../../dev/fixtures/records';

async function search(fields: Partial<Capture>, text: string) {
  const library = await openTestLibrary({
    tag: [buildTag('tag', { name: 'dark' })],
    capture: [buildCapture('match', fields), buildCapture('other', { title: 'zzz' })],
  });
  return library.listIds({ text });
}

describe('recognized text', () => {
  test.each([
    ['D\u00e9coration', 'DECO'],
    ['De\u0301coration', 'DECO'],
    ['D\u00e9coration', 'de\u0301co'],
    ['De\u0301coration', 'd\u00e9co'],
    ['Straße in København, Łódź', 'strasse'],
    ['Straße in København, Łódź', 'kobenh'],
    ['Straße in København, Łódź', 'lodz'],
    ['İstanbul ﬁlter ＡＢＣ', 'istanbul'],
    ['İstanbul ﬁlter ＡＢＣ', 'filter'],
    ['İstanbul ﬁlter ＡＢＣ', 'abc'],
    ['Сегодня', 'сего'],
    ['ΟΔΟΣ', 'οδός'],
    ['東京の天気予報', '天気'],
    ['東京の天気予報', '報'],
    ['東京の天気予報', '天気予報'],
    ['東京 の 天 気 予 報', '天気'],
    ['東京 の 天 気 予 報', '報'],
    ['東京 の 天 気 予 報', '天気予報'],
    ['東京の天気予報', '予報 東京'],
    ['新しいiPhoneケース', 'iphone ケース'],
    ['ﾃﾞｻﾞｲﾝ', 'デザイン'],
    ['오늘의 날씨예보', '예보'],
    ['Form W-4, rev. b7.2', 'w-4'],
    ['Form W-4, rev. b7.2', 'b7.2 - rev'],
    ["Qualité de l'air", 'air'],
    ["Qualité de l'air", 'l’air'],
    ['Launch🚀day', '🚀'],
    ['Launch🚀day', 'day'],
    ['this or that', 'this OR that'],
  ])('%s is found by %s', async (ocrText, text) => {
    expect(await search({ ocrText }, text)).toEqual(['match']);
  });

  test.each([
    ['checkout', 'out'],
    ['this or that', 'this OR other'],
    ['this or that', 'NOT this'],
    ['東京の天気予報', '気天'],
    ['anything', '🙂'],
    ['anything', 'a:b'],
  ])('%s is not found by %s', async (ocrText, text) => {
    expect(await search({ ocrText }, text)).toEqual([]);
  });

  test.each(['"', '*', '(', '%', '   '])('a query of %j filters nothing', async (text) => {
    expect(await search({ ocrText: 'anything' }, text)).toHaveLength(2);
  });
});

describe('other fields', () => {
  test.each([
    [{ siteDomain: 'player.vimeo.com' }, 'vimeo'],
    [{ siteDomain: 'player.vimeo.com' }, 'vimeo.com'],
    [{ title: 'Pricing', tagIds: ['tag'] }, 'dark pric'],
    [{ descriptors: ['golden hour'] }, 'hour'],
  ])('%j is found by %s', async (fields, text) => {
    expect(await search(fields, text)).toEqual(['match']);
  });
});

test.each([32, 33, 40])('a prefix of %i different words finds them all', async (wordCount) => {
  const { listIds } = await openTestLibrary({
    capture: Array.from({ length: wordCount }, (_, index) =>
      buildCapture(`${index}`, { title: `invoice${index}` }),
    ),
  });
  expect(await listIds({ text: 'invo' })).toHaveLength(wordCount);
});

describe('tag changes', () => {
  const capture = buildCapture('a', { tagIds: ['tag'] });

  test('a tag that arrives after its capture becomes searchable', async () => {
    const { database, listIds } = await openTestLibrary({ capture: [capture] });
    await loadRecords(database, { tag: [buildTag('tag', { name: 'serif' })] });
    expect(await listIds({ text: 'serif' })).toEqual(['a']);
  });

  test.each([{ name: 'sans' }, { name: 'serif', deleted: true }])(
    'the old name stops matching after %j',
    async (fields) => {
      const { database, listIds } = await openTestLibrary({
        capture: [capture],
        tag: [buildTag('tag', { name: 'serif' })],
      });
      await loadRecords(database, { tag: [buildTag('tag', fields)] });
      expect(await listIds({ text: 'serif' })).toEqual([]);
    },
  );
});

describe('fuzzing', () => {
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'aß İ\u0301\0"*^:天 気\nｶﾞ😀\ud800.-') }),
  );

  test('any text finds the capture that contains it', async () => {
    const { database, listIds } = await openTestLibrary();
    await fc.assert(
      fc.asyncProperty(anyText, async (text) => {
        await loadRecords(database, { capture: [buildCapture('a', { ocrText: text })] });
        expect(await listIds({ text })).toEqual(['a']);
      }),
      { seed: 1, numRuns: 400 },
    );
  });

  test('highlighted ranges lie inside the snippet', async () => {
    const { database } = await openTestLibrary();
    await fc.assert(
      fc.asyncProperty(anyText, anyText, async (prefix, text) => {
        await loadRecords(database, {
          capture: [buildCapture('a', { ocrText: `${prefix} ${text} x` })],
        });
        const match = (await getTextMatches(database, `${text} x`, ['a'])).a!;
        for (const { start, end } of match.ranges) {
          expect(match.snippet.slice(start, end)).toHaveLength(end - start);
        }
        expect(match.ranges.length).toBeGreaterThan(0);
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});
