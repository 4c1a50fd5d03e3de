import type { ClipboardService, IncomingContent } from '@/services/types';

import { completeContent, convertDataTransfer } from './content';
import type { DeviceControls } from './controls';

/** The simulated device has its own clipboard. Pasting into the page (Ctrl-V) fills it. */
export function createBrowserClipboard(): {
  clipboard: ClipboardService;
  controls: Pick<DeviceControls, 'setClipboard' | 'getClipboard' | 'clipboardReadCount'>;
} {
  const listeners = new Set<() => void>();
  let content = completeContent({});

  function setClipboard(nextContent: Partial<IncomingContent>): void {
    content = completeContent(nextContent);
    listeners.forEach((listener) => listener());
  }

  window.addEventListener('paste', ({ clipboardData }) => {
    if (clipboardData) setClipboard(convertDataTransfer(clipboardData));
  });

  return {
    controls: { setClipboard, getClipboard: () => content, clipboardReadCount: 0 },
    clipboard: {
      async getContentKind() {
        if (content.images.length > 0) return 'image';
        return /^https?:\/\/\S+$/.test(content.text ?? '') ? 'url' : null;
      },
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
      async readContent() {
        window.device.clipboardReadCount++;
        return content;
      },
      writeImage: async (uri) => setClipboard({ images: [{ uri, fileName: null }] }),
      writeText: async (text) => setClipboard({ text }),
    },
  };
}
