import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_RECENT_BOARD_COUNT = 3;

/** The boards that the user picked last, most recent first. */
export const useRecentBoardsStore = create<{ boardIds: string[] }>()(
  persist(() => ({ boardIds: [] as string[] }), {
    name: 'recentBoards',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function rememberBoard(boardId: string): void {
  useRecentBoardsStore.setState(({ boardIds }) => ({
    boardIds: [...new Set([boardId, ...boardIds])].slice(0, MAX_RECENT_BOARD_COUNT),
  }));
}
