import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

import type { ClipboardService, ExternalImage } from '../types';

/** Android has no URL type, and shows a notice when an app reads text to look for one. */
async function hasUrl(): Promise<boolean> {
  return Platform.OS === 'ios' && Clipboard.hasUrlAsync();
}

async function readImages(): Promise<ExternalImage[]> {
  const image = await Clipboard.getImageAsync({ format: 'png' });
  if (!image) return [];
  const file = new File(Paths.cache, `pasted-${randomUUID()}.png`);
  file.write(image.data.slice(image.data.indexOf(',') + 1), { encoding: 'base64' });
  return [{ uri: file.uri, fileName: null }];
}

export const nativeClipboard: ClipboardService = {
  async getContentKind() {
    if (await Clipboard.hasImageAsync()) return 'image';
    return (await hasUrl()) ? 'url' : null;
  },

  subscribe(listener) {
    const subscriptions = [
      Clipboard.addClipboardListener(listener),
      // Android hides the clipboard until the window has focus, which is later than `active`.
      AppState.addEventListener(Platform.OS === 'android' ? 'focus' : 'change', listener),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  // One read only, so that a user who declines the paste prompt is not asked again.
  async readContent() {
    if (await Clipboard.hasImageAsync()) return { images: await readImages(), text: null };
    const text = await ((await hasUrl()) ? Clipboard.getUrlAsync() : Clipboard.getStringAsync());
    return { images: [], text: text || null };
  },

  writeImage: async (uri) => Clipboard.setImageAsync(await new File(uri).base64()),

  async writeText(text) {
    await Clipboard.setStringAsync(text);
  },
};
