import type { Board } from '@/api/records';

import { boardNameSchema } from '../inputRules';
import { listBoards } from '../queries/boards';
import {
  runCommand,
  type CommandDependencies,
  type CommandResult,
  type CreationResult,
} from './runner';

export interface BoardCommands {
  /** Adds a synced board at the end of the list. */
  createBoard(name: string, type: Board['type']): Promise<CreationResult>;
  renameBoard(boardId: string, name: string): Promise<CommandResult>;
  /** Takes the ids of all boards in their new order. */
  reorderBoards(boardIds: readonly string[]): Promise<CommandResult>;
  /** Keeps the board's captures. */
  deleteBoard(boardId: string): Promise<CommandResult>;
}

export function createBoardCommands(dependencies: CommandDependencies): BoardCommands {
  return {
    async createBoard(name, type) {
      const id = dependencies.createId();
      const result = await runCommand(dependencies, async (transaction) => {
        const lastBoard = (await listBoards(transaction)).at(-1);
        const sortIndex = lastBoard ? lastBoard.sortIndex + 1 : 0;
        const payload = { name: boardNameSchema.parse(name), type, syncEnabled: true, sortIndex };
        return [{ entity: 'board', entityId: id, op: 'create', payload }];
      });
      return { ...result, id };
    },

    renameBoard: (entityId, name) =>
      runCommand(dependencies, () => [
        { entity: 'board', entityId, op: 'update', payload: { name: boardNameSchema.parse(name) } },
      ]),

    reorderBoards: (boardIds) =>
      runCommand(dependencies, () =>
        boardIds.map((entityId, sortIndex) => ({
          entity: 'board',
          entityId,
          op: 'update',
          payload: { sortIndex },
        })),
      ),

    deleteBoard: (entityId) =>
      runCommand(dependencies, () => [{ entity: 'board', entityId, op: 'delete' }]),
  };
}
