import PQueue from 'p-queue';
import { v5 as createUuidV5 } from 'uuid';

import type { Board } from '@/api/records';
import { MAX_BOARD_NAME_LENGTH } from '@/library/inputRules';

import type { RemoteLibrary } from './remoteLibrary';

/** macOS stores file names decomposed, and a directory name can be longer than a board's. */
function getBoardName(directoryName: string): string {
  return Array.from(directoryName.trim().normalize('NFC'))
    .slice(0, MAX_BOARD_NAME_LENGTH)
    .join('')
    .trim();
}

function getBoardKey(directoryName: string): string {
  return getBoardName(directoryName).toLowerCase();
}

/** The id depends on the name, so a board that was renamed in the app stays with its directory. */
function deriveBoardId(directoryName: string): string {
  return createUuidV5(`tearsheet:directory:${getBoardKey(directoryName)}`, createUuidV5.URL);
}

/** Maps first-level subdirectories to boards. */
export class DirectoryBoards {
  /** One creation at a time, so that each board gets its own `sortIndex`. */
  private readonly creations = new PQueue({ concurrency: 1 });
  private readonly unsyncedKeys = new Set<string>();

  constructor(private readonly library: RemoteLibrary) {}

  /** Returns the board for `directoryName`, new if necessary, or null if the user deleted it. */
  async getBoardId(directoryName: string): Promise<string | null> {
    if (getBoardName(directoryName) === '') return null;
    await this.creations.add(() => this.createIfMissing(directoryName));
    const board = this.findBoard(directoryName);
    return board && !board.deleted ? board.id : null;
  }

  /** Applies to the board called `name`, now or once it is created. Returns whether it exists. */
  async setSyncEnabled(name: string, syncEnabled: boolean): Promise<boolean> {
    if (syncEnabled) this.unsyncedKeys.delete(getBoardKey(name));
    else this.unsyncedKeys.add(getBoardKey(name));
    const board = this.findBoard(name);
    if (!board || board.deleted) return false;
    if (board.syncEnabled !== syncEnabled) {
      await this.library.push(
        { entity: 'board', entityId: board.id, op: 'update', payload: { syncEnabled } },
        board,
      );
    }
    return true;
  }

  private findBoard(name: string): Board | undefined {
    const derivedBoard = this.library.boards.get(deriveBoardId(name));
    if (derivedBoard && !derivedBoard.deleted) return derivedBoard;
    const boards = [...this.library.boards.values()];
    return (
      boards.find((board) => !board.deleted && getBoardKey(board.name) === getBoardKey(name)) ??
      derivedBoard
    );
  }

  private async createIfMissing(directoryName: string): Promise<void> {
    if (this.findBoard(directoryName)) return;
    const sortIndexes = [...this.library.boards.values()].map((board) => board.sortIndex);
    await this.library.push({
      entity: 'board',
      entityId: deriveBoardId(directoryName),
      op: 'create',
      payload: {
        name: getBoardName(directoryName),
        type: 'grid',
        syncEnabled: !this.unsyncedKeys.has(getBoardKey(directoryName)),
        sortIndex: Math.max(-1, ...sortIndexes) + 1,
      },
    });
  }
}
