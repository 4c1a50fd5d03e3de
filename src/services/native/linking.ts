import { canOpenURL, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { LinkingService } from '../types';

export const nativeLinking: LinkingService = {
  async openInApp(url) {
    try {
      return (await canOpenURL(url)) && (await openURL(url));
    } catch {
      // iOS rejects when the user declines to open the other app.
      return false;
    }
  },

  async openInBrowser(url) {
    await openBrowserAsync(url);
  },
};
