import PQueue from 'p-queue';

import type { FileService, IncomingContent } from '@/services/types';

import type { ImportItem } from './items';
import { stageContent } from './stageContent';

const DIRECTORY = 'incoming';
const MANIFEST_PATH = `${DIRECTORY}/shares.json`;

/** Content that has reached the app and has been neither saved nor discarded. */
export interface PendingShare {
  id: string;
  items: ImportItem[];
}

/** Pending shares survive a restart, and belong to no account, so that one can wait for sign-in. */
export interface ShareQueue {
  /** Returns the shares, oldest first. */
  list(): Promise<PendingShare[]>;
  add(content: IncomingContent): Promise<PendingShare>;
  /** Keeps the share's files, so that `restore` can undo this. */
  remove(shareId: string): Promise<void>;
  restore(share: PendingShare): Promise<void>;
  /** Deletes the files of removed shares, once no share is pending. */
  deleteUnusedFiles(): Promise<void>;
}

export function createShareQueue(files: FileService, createId: () => string): ShareQueue {
  const operations = new PQueue({ concurrency: 1 });
  const enqueue = <Result>(task: () => Promise<Result>): Promise<Result> =>
    operations.add(task, { throwOnTimeout: true });

  async function readShares(): Promise<PendingShare[]> {
    if (!(await files.getByteSize(MANIFEST_PATH))) return [];
    return JSON.parse(new TextDecoder().decode(await files.readBytes(MANIFEST_PATH)));
  }

  async function writeShares(shares: PendingShare[]): Promise<void> {
    const partialPath = `${MANIFEST_PATH}.partial`;
    await files.writeBytes(partialPath, new TextEncoder().encode(JSON.stringify(shares)));
    await files.move(partialPath, MANIFEST_PATH);
  }

  const appendShare = async (share: PendingShare): Promise<void> =>
    writeShares([...(await readShares()), share]);

  return {
    list: () => enqueue(readShares),

    add: (content) =>
      enqueue(async () => {
        const id = createId();
        const share = { id, items: await stageContent(files, content, `${DIRECTORY}/${id}`) };
        await appendShare(share);
        return share;
      }),

    remove: (shareId) =>
      enqueue(async () => writeShares((await readShares()).filter(({ id }) => id !== shareId))),

    restore: (share) => enqueue(() => appendShare(share)),

    deleteUnusedFiles: () =>
      enqueue(async () => {
        if ((await readShares()).length === 0) await files.delete(DIRECTORY);
      }),
  };
}
