import type { IncomingContent, IncomingShareService } from '@/services/types';

import { completeContent, convertDataTransfer } from './content';
import type { DeviceControls } from './controls';

const LAUNCH_SHARE_KEY = 'device.launchShare';

/** Dropping files or a link on the page shares them with the app. */
export function createBrowserIncomingShares(): {
  incomingShares: IncomingShareService;
  controls: Pick<DeviceControls, 'share' | 'shareOnNextLaunch'>;
} {
  const undeliveredShares: IncomingContent[] = [];
  let listener: ((content: IncomingContent) => void) | null = null;

  function share(content: Partial<IncomingContent>): void {
    if (listener) listener(completeContent(content));
    else undeliveredShares.push(completeContent(content));
  }

  const launchShare = sessionStorage.getItem(LAUNCH_SHARE_KEY);
  sessionStorage.removeItem(LAUNCH_SHARE_KEY);
  if (launchShare) share(JSON.parse(launchShare));

  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    if (event.dataTransfer) share(convertDataTransfer(event.dataTransfer));
  });

  return {
    controls: {
      share,
      shareOnNextLaunch: (content) =>
        sessionStorage.setItem(LAUNCH_SHARE_KEY, JSON.stringify(content)),
    },
    incomingShares: {
      subscribe(nextListener) {
        listener = nextListener;
        undeliveredShares.splice(0).forEach(share);
        return () => (listener = null);
      },
    },
  };
}
