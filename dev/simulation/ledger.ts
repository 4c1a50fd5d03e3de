import type { Change } from '@/api/edits';
import type { SqlReader } from '@/db/database';
import { formatRecordKey } from '@/records/edits/editOperations';
import { selectChanges } from '@/records/edits/localChanges';
import { APPLIED_STATUS } from '@/sync/results';

/** An edit that someone made, and what became of it. */
export interface LedgerEntry {
  change: Change;
  /** Ascends with the moment at which the edit was made. */
  order: number;
  /** The timestamp by which the server ranks it: its own, or the server's time if that is earlier. */
  effectiveTime: string;
  isAcknowledged: boolean;
  /** Whether the server's first answer was 200. */
  isApplied: boolean;
  /** Whether its user saw it in the failed or replaced list, or discarded it. */
  isReported: boolean;
  /** Whether a restore of the server undid it after it was acknowledged. */
  isRolledBack: boolean;
}

/** Every edit of a run, recorded apart from the engines that are to deliver it. */
export class Ledger {
  readonly entries = new Map<string, LedgerEntry>();
  /** Records whose recovery after a restore failed, which their user saw. */
  readonly unrecoveredKeys = new Set<string>();
  isAfterRestore = false;

  recordEdit(change: Change): LedgerEntry {
    const entry = this.entries.get(change.id) ?? {
      change,
      order: this.entries.size,
      effectiveTime: change.modifiedAt,
      isAcknowledged: false,
      isApplied: false,
      isReported: false,
      isRolledBack: false,
    };
    this.entries.set(change.id, entry);
    return entry;
  }

  /** Records that the server has answered `change`, at the time of the call. */
  recordPush(change: Change, status: number | undefined): void {
    const { id, modifiedAt } = change;
    // Recovery puts a lost version back whole, which makes it an edit of each field that differs.
    if (this.isAfterRestore && !this.entries.has(id)) this.recordEdit(change).isReported = true;
    const entry = this.entries.get(id);
    if (!entry || entry.isAcknowledged) return;
    const now = new Date().toISOString();
    entry.isAcknowledged = true;
    entry.isApplied = status === APPLIED_STATUS;
    entry.change = { ...entry.change, modifiedAt };
    entry.effectiveTime = modifiedAt < now ? modifiedAt : now;
  }

  /** Records the new changes of a device and those that it lists as rejected. Returns all ids. */
  async scanDevice(reader: SqlReader): Promise<string[]> {
    const changes = await selectChanges(reader, 'true');
    for (const change of changes) {
      const isRejected = change.state !== 'queued';
      if (!change.isRecovery) this.recordEdit(change).isReported ||= isRejected;
      else if (isRejected) this.unrecoveredKeys.add(formatRecordKey(change));
    }
    return changes.map(({ id }) => id);
  }
}
