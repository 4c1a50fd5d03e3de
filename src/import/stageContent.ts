import { isDiskFull } from '@/images/cache/diskStore';
import { extractUrls } from '@/links/extractUrls';
import type { ExternalImage, FileService, IncomingContent } from '@/services/types';

import { checkImageFile } from './imageFile';
import type { ImportItem, RejectionReason } from './items';

async function copyImage(
  files: FileService,
  uri: string,
  path: string,
): Promise<RejectionReason | null> {
  try {
    await files.copyFromUri(uri, path);
  } catch {
    return (await isDiskFull(files)) ? 'storageFull' : 'unreadable';
  }
  return checkImageFile(files, path);
}

async function stageImage(
  files: FileService,
  { uri, fileName }: ExternalImage,
  path: string,
): Promise<ImportItem> {
  const reason = await copyImage(files, uri, path);
  if (reason === null) return { kind: 'image', fileName, path };
  await files.delete(path);
  return { kind: 'rejected', fileName, reason };
}

/**
 * Copies the images of `content` into `directory`, because the app that provides them may withdraw
 * them at any time. Text counts only when there is no image, since it is then a caption.
 */
export async function stageContent(
  files: FileService,
  { images, text }: IncomingContent,
  directory: string,
): Promise<ImportItem[]> {
  if (images.length === 0) return extractUrls(text ?? '').map((url) => ({ kind: 'link', url }));
  const items: ImportItem[] = [];
  for (const [index, image] of images.entries()) {
    items.push(await stageImage(files, image, `${directory}/${index}`));
  }
  return items;
}
