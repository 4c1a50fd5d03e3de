import type { ImagePickerService, LinkingService, SharingService } from '@/services/types';

import { convertFiles } from './content';

/** Opens the browser's file dialog, which Playwright reports as a `filechooser` event. */
export const browserImagePicker: ImagePickerService = {
  pickImages() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      input.onchange = () => resolve(convertFiles(input.files));
      input.oncancel = () => resolve([]);
      input.click();
    });
  },
};

/** A shared file arrives as a download. */
export const browserSharing: SharingService = {
  async shareFile(file) {
    window.device.sharedFiles.push(file);
    const anchor = document.createElement('a');
    anchor.href = file.uri;
    anchor.download = file.fileName;
    anchor.click();
  },
  async shareText(text) {
    window.device.sharedTexts.push(text);
    console.info('Shared text:', text);
  },
};

export const browserLinking: LinkingService = {
  async openInApp(url) {
    const isInstalled = window.device.installedSchemes.some((scheme) =>
      url.startsWith(`${scheme}:`),
    );
    if (isInstalled) window.device.openedUrls.push({ url, target: 'app' });
    return isInstalled;
  },
  async openInBrowser(url) {
    window.device.openedUrls.push({ url, target: 'browser' });
    // An automated run must not contact the sites that its links name.
    if (!navigator.webdriver) window.open(url, '_blank', 'noopener');
  },
};
