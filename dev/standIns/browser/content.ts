import type { ExternalImage, IncomingContent } from '@/services/types';

export function completeContent(content: Partial<IncomingContent>): IncomingContent {
  return { images: [], text: null, ...content };
}

export function convertFiles(files: FileList | null): ExternalImage[] {
  return Array.from(files ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    fileName: file.name,
  }));
}

/** Converts what was dropped on or pasted into the page. */
export function convertDataTransfer(transfer: DataTransfer): IncomingContent {
  return { images: convertFiles(transfer.files), text: transfer.getData('text/plain') || null };
}
