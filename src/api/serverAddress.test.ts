import { parseServerAddress } from './serverAddress';

test.each([
  ['example.test', 'https://example.test'],
  [' Example.TEST ', 'https://example.test'],
  ['example.test:8443/library', 'https://example.test:8443/library'],
  ['https://example.test/', 'https://example.test'],
  ['HTTPS://example.test/library/?page=1#top', 'https://example.test/library'],
  ['http://nas.local:5050', 'http://nas.local:5050'],
  ['http://[::1]:5050', 'http://[::1]:5050'],
])('%j is the server %s', (address, expectedUrl) => {
  expect(parseServerAddress(address)).toBe(expectedUrl);
});

test.each([
  '',
  'my server',
  'https://',
  'ftp://example.test',
  'ada@example.test',
  'example.test:port',
])('%j is not a server address', (address) => {
  expect(parseServerAddress(address)).toBeNull();
});
