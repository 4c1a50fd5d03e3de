import PQueue from 'p-queue';

import type { CaptureDestination } from '@/library/commands/importCommands';
import { findImageByAssetRef, findLinkBySourceUrl } from '@/library/queries/captures';
import { createLinkClient, type LinkClient } from '@/links/linkClient';
import { getSiteDomain } from '@/links/webUrl';

import {
  type CoverFetcher,
  type CoverFetcherDependencies,
  startCoverFetcher,
} from './coverFetcher';
import { analyzeImageFile, storeImageFile } from './imageFile';
import type { ImageItem, ImportItem, ImportOutcome, LinkItem } from './items';

/** A name that a system generated says nothing about the image: a number, or one with a UUID. */
const GENERATED_NAME_PATTERN = /^\d+$|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

export type ImporterOptions = Omit<CoverFetcherDependencies, 'linkClient'> & {
  linkClient?: LinkClient;
};

export interface Importer extends Pick<CoverFetcher, 'waitUntilIdle' | 'stop'> {
  /**
   * Saves each item as a capture, and returns one outcome for each. Rejects when the library cannot
   * be written; repeating the call is safe, because what was saved is then a duplicate.
   */
  importItems(
    items: readonly ImportItem[],
    destination: CaptureDestination,
    onProgress?: (completedCount: number) => void,
  ): Promise<ImportOutcome[]>;
}

function deriveTitle(fileName: string | null): string | null {
  const name = fileName?.replace(/\.(png|jpe?g|gif|webp|hei[cf])$/i, '');
  return name && !GENERATED_NAME_PATTERN.test(name) ? name : null;
}

/** Starts fetching the covers that earlier imports left pending. Call `stop` before closing. */
export function createImporter(options: ImporterOptions): Importer {
  const { database, commands, linkClient = createLinkClient() } = options;
  const coverFetcher = startCoverFetcher({ ...options, linkClient });

  // Two imports of the same image must not both find that it is new.
  const itemQueue = new PQueue({ concurrency: 1 });
  let isStopped = false;

  async function saveDuplicate(
    captureId: string,
    destination: CaptureDestination,
  ): Promise<{ kind: 'duplicate'; captureId: string }> {
    await commands.applyDestination(captureId, destination);
    return { kind: 'duplicate', captureId };
  }

  async function importImage(
    { path, fileName }: ImageItem,
    destination: CaptureDestination,
  ): Promise<ImportOutcome> {
    const image = await analyzeImageFile(options, path);
    if (typeof image === 'string') return { kind: 'rejected', fileName, reason: image };
    const existingImage = await findImageByAssetRef(database, image.assetRef);
    if (existingImage) {
      // After a restore of the server, this file may be the only original of that capture.
      return storeImageFile(options, { path, image }, () =>
        saveDuplicate(existingImage.id, destination),
      );
    }
    const { id } = await storeImageFile(options, { path, image }, () =>
      commands.createCapture(
        { kind: 'image', title: deriveTitle(fileName), sourceUrl: null, siteDomain: null, image },
        destination,
      ),
    );
    return { kind: 'saved', captureId: id };
  }

  async function importLink(
    { url }: LinkItem,
    destination: CaptureDestination,
  ): Promise<ImportOutcome> {
    const existingLink = await findLinkBySourceUrl(database, url);
    if (existingLink) {
      const outcome = await saveDuplicate(existingLink.id, destination);
      await coverFetcher.requestCover(existingLink.id);
      return outcome;
    }
    const siteDomain = getSiteDomain(new URL(url));
    const { id } = await commands.createCapture(
      { kind: 'link', title: null, sourceUrl: url, siteDomain, image: null },
      destination,
    );
    await coverFetcher.requestCover(id);
    return { kind: 'saved', captureId: id };
  }

  async function importItem(
    item: ImportItem,
    destination: CaptureDestination,
  ): Promise<ImportOutcome> {
    if (isStopped) throw new Error('The importer is stopped');
    if (item.kind === 'rejected') return item;
    return item.kind === 'image' ? importImage(item, destination) : importLink(item, destination);
  }

  return {
    async importItems(items, destination, onProgress) {
      const outcomes: ImportOutcome[] = [];
      for (const item of items) {
        outcomes.push(
          await itemQueue.add(() => importItem(item, destination), { throwOnTimeout: true }),
        );
        onProgress?.(outcomes.length);
      }
      return outcomes;
    },
    waitUntilIdle: coverFetcher.waitUntilIdle,
    async stop() {
      isStopped = true;
      await itemQueue.onIdle();
      await coverFetcher.stop();
    },
  };
}
