import type { Edit } from '@/api/edits';
import type { Database, Transaction } from '@/db/database';
import { applyEdits } from '@/records/edits';

import { resolveEdits } from './inverseEdits';

export type ReadOnlyReason = 'signedOut' | 'sample';

/** A command that was refused and changed nothing. Invalid input throws a `ZodError` instead. */
export class CommandError extends Error {
  constructor(
    readonly code: ReadOnlyReason | 'boardNotFound',
    message: string,
  ) {
    super(message);
    this.name = 'CommandError';
  }
}

export interface CommandResult {
  /** How many records changed; zero when everything was already as requested. */
  changedCount: number;
  /** Reverts exactly those changes. The `undo` of its result redoes them. */
  undo(): Promise<CommandResult>;
}

export interface CreationResult extends CommandResult {
  id: string;
}

export interface CommandDependencies {
  database: Database;
  createId: () => string;
  /** Returns the device's time in milliseconds since the epoch. */
  now: () => number;
  getReadOnlyReason: () => ReadOnlyReason | null;
}

/** Applies the edits that `planEdits` returns, and queues them, in one transaction. */
export async function runCommand(
  dependencies: CommandDependencies,
  planEdits: (transaction: Transaction) => Edit[] | Promise<Edit[]>,
): Promise<CommandResult> {
  const { database, createId, now, getReadOnlyReason } = dependencies;
  const readOnlyReason = getReadOnlyReason();
  if (readOnlyReason) {
    throw new CommandError(readOnlyReason, `The library is read-only: ${readOnlyReason}`);
  }
  return database.transact(async (transaction) => {
    const resolvedEdits = await resolveEdits(transaction, await planEdits(transaction));
    await applyEdits(
      transaction,
      resolvedEdits.map(({ edit }) => edit),
      { createId, now },
    );
    // Undo keeps a new tag, because another device may have derived the same id and be using it.
    const inverseEdits = resolvedEdits
      .map(({ inverse }) => inverse)
      .filter(({ entity }) => entity !== 'tag');
    return {
      changedCount: inverseEdits.length,
      undo: () => runCommand(dependencies, () => inverseEdits),
    };
  });
}
