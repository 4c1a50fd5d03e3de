import * as Clipboard from 'expo-clipboard';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { nativeClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({
  hasImageAsync: jest.fn(),
  hasUrlAsync: jest.fn(),
  getImageAsync: jest.fn(),
  getUrlAsync: jest.fn(),
  getStringAsync: jest.fn(),
}));

const clipboard = jest.mocked(Clipboard);

beforeEach(() => {
  Object.values(clipboard).forEach((method) => jest.isMockFunction(method) && method.mockReset());
  // The module has no URL methods on Android.
  clipboard.hasUrlAsync.mockImplementation(async () => {
    if (Platform.OS === 'android') throw new Error('Clipboard.hasUrlAsync is not available');
    return true;
  });
});

test('checking the clipboard reads nothing, so no prompt appears', async () => {
  clipboard.hasImageAsync.mockResolvedValue(false);

  expect(await nativeClipboard.getContentKind()).toBe(Platform.OS === 'ios' ? 'url' : null);

  for (const readMethod of [
    clipboard.getImageAsync,
    clipboard.getUrlAsync,
    clipboard.getStringAsync,
  ]) {
    expect(readMethod).not.toHaveBeenCalled();
  }
});

test('a pasted image is decoded from its data URL into a file', async () => {
  clipboard.hasImageAsync.mockResolvedValue(true);
  clipboard.getImageAsync.mockResolvedValue({
    data: 'data:image/png;base64,AQID',
    size: { width: 1, height: 1 },
  });

  const { images } = await nativeClipboard.readContent();

  expect([...(await new File(images[0]!.uri).bytes())]).toEqual([1, 2, 3]);
});

test('a declined prompt gives empty content and no second prompt', async () => {
  clipboard.hasImageAsync.mockResolvedValue(true);
  clipboard.getImageAsync.mockResolvedValue(null);

  expect(await nativeClipboard.readContent()).toEqual({ images: [], text: null });
  expect(clipboard.getStringAsync).not.toHaveBeenCalled();
});

test('a copied URL is read as text', async () => {
  clipboard.getUrlAsync.mockResolvedValue('https://example.test/');
  clipboard.getStringAsync.mockResolvedValue('https://example.test/');

  expect((await nativeClipboard.readContent()).text).toBe('https://example.test/');
});
