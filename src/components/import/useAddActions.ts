import { useTranslation } from 'react-i18next';

import { guardEdit } from '@/components/status/runEdit';
import { getCollectionBoardId, type Collection } from '@/library/collections';
import { extractUrls } from '@/links/extractUrls';
import type { IncomingContent } from '@/services/types';
import { useServices } from '@/stores/ServicesContext';
import { useOpenLibrary } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import { saveContent } from './importActions';

export interface AddActions {
  addFromPhotos(): void;
  pasteClipboard(): void;
  addLink(url: string): void;
}

/** New captures go to `collection` if it is a board, and otherwise to Inbox. */
export function useAddActions(collection: Collection): AddActions {
  const { t } = useTranslation();
  const { files, clipboard, imagePicker } = useServices();
  const library = useOpenLibrary();
  const destination = { boardId: getCollectionBoardId(collection), tagNames: [] };

  const addContent = (content: IncomingContent): Promise<void> =>
    saveContent({ files, library, destination }, content);

  async function addPickedImages(): Promise<void> {
    const images = await imagePicker.pickImages();
    if (images.length > 0) await addContent({ images, text: null });
  }

  async function addClipboardContent(): Promise<void> {
    const content = await clipboard.readContent();
    if (content.images.length > 0 || extractUrls(content.text ?? '').length > 0) {
      await addContent(content);
    } else {
      showToast({ message: t('imports.add.emptyClipboard') });
    }
  }

  const showFailure = (): void =>
    showToast({ message: t('imports.add.unavailable'), tone: 'error' });

  return {
    addFromPhotos: guardEdit(() => void addPickedImages().catch(showFailure)),
    pasteClipboard: guardEdit(() => void addClipboardContent().catch(showFailure)),
    addLink: (url) => void addContent({ images: [], text: url }),
  };
}
