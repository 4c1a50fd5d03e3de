import type { IncomingContent } from '@/services/types';

/**
 * The other apps of the simulated device, as `window.device`: what they send to Tearsheet and what
 * they have received from it. An image's `uri` is any URL that the page can fetch, such as `data:`.
 */
export interface DeviceControls {
  /** Shares content with the running app. */
  share(content: Partial<IncomingContent>): void;
  /** Shares content at the next page load, as when a share starts the app. */
  shareOnNextLaunch(content: Partial<IncomingContent>): void;
  setClipboard(content: Partial<IncomingContent>): void;
  /** Reading through this method does not count as a read by the app. */
  getClipboard(): IncomingContent;
  /** Switches between Wi-Fi (true, the default) and a cellular connection. */
  setUnmetered(isUnmetered: boolean): void;
  /** URL schemes that an installed app handles, such as `vimeo`. None by default. */
  installedSchemes: string[];
  /** How often the app has read the clipboard, which shows a prompt on a phone. */
  clipboardReadCount: number;
  openedUrls: { url: string; target: 'app' | 'browser' }[];
  sharedFiles: { uri: string; fileName: string; mimeType: string }[];
  sharedTexts: string[];
}

declare global {
  interface Window {
    device: DeviceControls;
  }
}
