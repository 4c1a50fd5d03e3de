import PQueue from 'p-queue';

import { explainFailure } from '@/components/status/runEdit';
import { playHaptic } from '@/components/ui/haptics';
import { i18n } from '@/i18n';
import type { ImportOutcome } from '@/import/items';
import type { PendingShare } from '@/import/shareQueue';
import type { CaptureDestination } from '@/library/commands/importCommands';
import { CommandError } from '@/library/commands/runner';
import { getBoard } from '@/library/queries/boards';
import type { FileService, IncomingContent, Services, Unsubscribe } from '@/services/types';
import type { OpenLibrary } from '@/session/openLibrary';
import { useConnectivityStore } from '@/stores/connectivityStore';
import {
  addToReceivingCount,
  getShareQueue,
  hideShare,
  showShare,
  useImportStore,
} from '@/stores/importStore';
import { showToast } from '@/stores/toastStore';

import { describeOutcomes } from './describeOutcomes';

export interface ImportTarget {
  files: FileService;
  library: OpenLibrary;
  destination: CaptureDestination;
}

/** Pastes and picks take turns, because they share one progress indicator. */
const directImports = new PQueue({ concurrency: 1 });

const savingShareIds = new Set<string>();

/** Offers the shares that an earlier launch left unanswered, and then each new one. */
export function receiveShares({ files, incomingShares }: Services): Unsubscribe {
  const shareQueue = getShareQueue(files);
  shareQueue.deleteUnusedFiles().catch(explainFailure);
  shareQueue.list().then((shares) => useImportStore.setState({ shares }), explainFailure);
  return incomingShares.subscribe((content) => {
    addToReceivingCount(1);
    void shareQueue
      .add(content)
      .then(showShare, explainFailure)
      .finally(() => addToReceivingCount(-1));
  });
}

/** A sheet is easy to dismiss by accident, so this offers Undo. A save in progress continues. */
export function discardShare(files: FileService, share: PendingShare): void {
  const shareQueue = getShareQueue(files);
  hideShare(share.id);
  if (savingShareIds.has(share.id)) return;
  shareQueue.remove(share.id).catch(explainFailure);
  if (share.items.every(({ kind }) => kind === 'rejected')) return;
  const restoreShare = (): void =>
    void shareQueue.restore(share).then(() => showShare(share), explainFailure);
  showToast({
    message: i18n.t('imports.discarded'),
    action: { label: i18n.t('common.undo'), onPress: restoreShare },
  });
}

async function reportOutcomes(
  { library, destination: { boardId, tagNames } }: ImportTarget,
  outcomes: ImportOutcome[],
): Promise<void> {
  const board = boardId === null ? null : await getBoard(library.database, boardId);
  const message = describeOutcomes(outcomes, {
    boardName: board?.name ?? null,
    hasTags: tagNames.length > 0,
    isOffline: !useConnectivityStore.getState().isConnected,
  });
  const rejectedFiles = outcomes.filter((outcome) => outcome.kind === 'rejected');
  playHaptic(rejectedFiles.length > 0 ? 'refusal' : 'confirmation');
  if (message !== null) showToast({ message });
  useImportStore.setState((state) => ({
    rejectedFiles: [...state.rejectedFiles, ...rejectedFiles],
  }));
}

/** Saves a share and tells the user how that ended. After a failure the sheet offers it again. */
export async function saveShare(
  target: ImportTarget,
  share: PendingShare,
  onProgress: (completedCount: number) => void,
): Promise<boolean> {
  const shareQueue = getShareQueue(target.files);
  savingShareIds.add(share.id);
  try {
    const importer = target.library.connection?.importer;
    if (!importer) throw new CommandError('sample', 'The sample library has no importer');
    const outcomes = await importer.importItems(share.items, target.destination, onProgress);
    await shareQueue.remove(share.id);
    await reportOutcomes(target, outcomes);
    hideShare(share.id);
    shareQueue.deleteUnusedFiles().catch(explainFailure);
    return true;
  } catch (error) {
    explainFailure(error);
    showShare(share);
    return false;
  } finally {
    savingShareIds.delete(share.id);
  }
}

/**
 * Saves pasted or picked content without asking. It is stored as a share first, so if saving fails
 * or the app is killed, the share sheet offers it again.
 */
export function saveContent(target: ImportTarget, content: IncomingContent): Promise<void> {
  const showProgress = (completedCount: number, totalCount: number): void =>
    useImportStore.setState({ progress: { completedCount, totalCount } });

  return directImports.add(async () => {
    try {
      showProgress(0, Math.max(1, content.images.length));
      const share = await getShareQueue(target.files).add(content);
      await saveShare(target, share, (count) => showProgress(count, share.items.length));
    } catch (error) {
      explainFailure(error);
    } finally {
      useImportStore.setState({ progress: null });
    }
  });
}
