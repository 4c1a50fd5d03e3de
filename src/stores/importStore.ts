import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { RejectedFile } from '@/import/items';
import { createShareQueue, type PendingShare, type ShareQueue } from '@/import/shareQueue';
import type { FileService } from '@/services/types';

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

interface ImportState {
  /** The shares that wait for the user's decision, oldest first. */
  shares: PendingShare[];
  /** How many shares are being copied into the app's storage. */
  receivingCount: number;
  /** The user left the share sheet to sign in. It returns once the library can be written. */
  isPostponed: boolean;
  /** Of a paste or a pick, which has no sheet. */
  progress: ImportProgress | null;
  /** The files that finished imports could not save, until the user has seen them. */
  rejectedFiles: RejectedFile[];
}

export const useImportStore = create<ImportState>(() => ({
  shares: [],
  receivingCount: 0,
  isPostponed: false,
  progress: null,
  rejectedFiles: [],
}));

const shareQueues = new WeakMap<FileService, ShareQueue>();

/** One queue serializes all access to the shares on a device. */
export function getShareQueue(files: FileService): ShareQueue {
  const shareQueue = shareQueues.get(files) ?? createShareQueue(files, randomUUID);
  shareQueues.set(files, shareQueue);
  return shareQueue;
}

export function showShare(share: PendingShare): void {
  useImportStore.setState(({ shares }) => ({
    shares: [...shares.filter(({ id }) => id !== share.id), share],
    isPostponed: false,
  }));
}

export function hideShare(shareId: string): void {
  useImportStore.setState(({ shares }) => ({ shares: shares.filter(({ id }) => id !== shareId) }));
}

export function addToReceivingCount(delta: number): void {
  useImportStore.setState(({ receivingCount }) => ({ receivingCount: receivingCount + delta }));
}
