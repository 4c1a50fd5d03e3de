import type { SecureStorageService, Services } from '@/services/types';

import { createBrowserClipboard } from './clipboard';
import { createBrowserConnectivity } from './connectivity';
import { createBrowserDatabases } from './databases';
import { createBrowserFiles } from './files';
import { browserImageDecoder } from './imageDecoder';
import { createBrowserIncomingShares } from './incomingShares';
import { browserImagePicker, browserLinking, browserSharing } from './otherApps';

const browserSecureStorage: SecureStorageService = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

/** Returns the services of a simulated device, and exposes its controls as `window.device`. */
export async function createBrowserServices(): Promise<Services> {
  const { clipboard, controls: clipboardControls } = createBrowserClipboard();
  const { incomingShares, controls: shareControls } = createBrowserIncomingShares();
  const { connectivity, controls: connectivityControls } = createBrowserConnectivity();

  window.device = {
    ...clipboardControls,
    ...shareControls,
    ...connectivityControls,
    installedSchemes: [],
    openedUrls: [],
    sharedFiles: [],
    sharedTexts: [],
  };

  return {
    databases: createBrowserDatabases(),
    files: await createBrowserFiles(),
    secureStorage: browserSecureStorage,
    clipboard,
    sharing: browserSharing,
    incomingShares,
    imagePicker: browserImagePicker,
    imageDecoder: browserImageDecoder,
    linking: browserLinking,
    connectivity,
  };
}
