import { buildStripes } from '../../dev/fixtures/pixels';
import { getColorName } from './colorNames';
import { computeDescriptors } from './descriptors';
import { convertHexToLab } from './lab';

function describeColors(colors: string) {
  return computeDescriptors(
    buildStripes(...colors.split(' ').map((hex): [string, number] => [hex, 10])),
  );
}

test.each([
  ['dark', '#101418 #202830', '#8090a0'],
  ['bright', '#fff8e8 #e8f0ff', '#606060'],
  ['warm', '#d9772b #a63d1f', '#2b77d9'],
  ['cool', '#2b77d9 #1f8fa6', '#d9772b'],
  ['vivid', '#ff0050 #00c040', '#a08890'],
  ['muted', '#8a9a8b #a0908a', '#00c040'],
  ['pastel', '#ffd6e0 #c8f0dc', '#ffffff'],
  ['monochrome', '#202020 #c0c0c0', '#202020 #c04040'],
  ['high contrast', '#000000 #ffffff', '#707070 #909090'],
  ['moody', '#10202c #2c4050 #506070', '#121212'],
])('"%s" describes %s and not %s', (word, matchingColors, otherColors) => {
  expect(describeColors(matchingColors)).toContain(word);
  expect(describeColors(otherColors)).not.toContain(word);
});

test('names the main colors, the largest first, and not a small one', () => {
  const descriptors = computeDescriptors(
    buildStripes(['#ffd400', 15], ['#1e50c8', 33], ['#e01020', 2]),
  );

  expect(descriptors.slice(-2)).toEqual(['blue', 'yellow']);
});

test('a fully transparent image has no descriptors', () => {
  expect(describeColors('#00000000')).toEqual([]);
});

test.each([
  ['#000000', 'black'],
  ['#808080', 'gray'],
  ['#ffffff', 'white'],
  ['#e01020', 'red'],
  ['#ff8c1a', 'orange'],
  ['#ffd400', 'yellow'],
  ['#2e9e44', 'green'],
  ['#12a5a5', 'teal'],
  ['#0000ff', 'blue'],
  ['#7b2fbe', 'purple'],
  ['#ff8fb8', 'pink'],
  ['#6b4423', 'brown'],
  ['#e3d3b4', 'beige'],
])('%s is called %s', (hex, name) => {
  expect(getColorName(convertHexToLab(hex))).toBe(name);
});
