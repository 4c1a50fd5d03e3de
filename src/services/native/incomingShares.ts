import * as Linking from 'expo-linking';
import { getShareExtensionKey, ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import type { IncomingContent, IncomingShareService } from '../types';
import { isShareExtensionUrl } from './shareExtensionUrl';

/** What the native module sends: as JSON text on iOS, as an object on Android. */
interface SharePayload {
  text?: string | null;
  weburls?: { url: string }[];
  files?: ({ path?: string; contentUri?: string; fileName?: string | null } | null)[];
}

const EMPTY_SHARE: IncomingContent = { images: [], text: null };

/**
 * The library's `parseShareIntent` loses content: it prefers Android's `filePath`, a copy that files
 * with the same name overwrite, and keeps only the first URL.
 */
function parsePayload(value: string | SharePayload): IncomingContent {
  const payload: SharePayload = typeof value === 'string' ? JSON.parse(value) : value;
  return {
    text: payload.text ?? payload.weburls?.map(({ url }) => url).join('\n') ?? null,
    images: (payload.files ?? []).flatMap((file) => {
      const uri = file?.contentUri ?? file?.path;
      return uri ? [{ uri, fileName: file?.fileName ?? null }] : [];
    }),
  };
}

export const nativeIncomingShares: IncomingShareService = {
  subscribe(listener) {
    const shareIntents = ShareIntentModule;
    if (!shareIntents) throw new Error('expo-share-intent needs a development or release build');

    /** Makes the module emit the share that it holds, if any. */
    async function requestShare(url: string | null): Promise<void> {
      if (Platform.OS === 'ios' && !(url && isShareExtensionUrl(url))) return;
      try {
        await shareIntents?.getShareIntent(url ?? '');
      } catch {
        listener(EMPTY_SHARE);
      }
    }

    const subscriptions = [
      shareIntents.addListener('onChange', ({ value }) => {
        void shareIntents.clearShareIntent(getShareExtensionKey());
        listener(parsePayload(value));
      }),
      shareIntents.addListener('onError', ({ value }) => {
        // The other errors are about `filePath`, and the share still arrives.
        if (value.startsWith('empty uri')) listener(EMPTY_SHARE);
      }),
      // On Android a share to the running app has no URL, and the module emits it by itself.
      Linking.addEventListener('url', ({ url }) => void requestShare(url)),
    ];
    void requestShare(Linking.getLinkingURL());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
