import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '../types';

export const nativeDatabases: DatabaseService = {
  async open(name) {
    const database = await openDatabaseAsync(name, {
      // By default expo-sqlite finalizes every open statement on close, including those that FTS5
      // owns and then finalizes again, which crashes the app.
      finalizeUnusedStatementsBeforeClosing: false,
      // A cached connection could still be in a transaction from before a reload.
      useNewConnection: true,
    });
    return {
      executeScript: (sql) => database.execAsync(sql),
      query: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
      close: () => database.closeAsync(),
    };
  },

  // `deleteDatabaseAsync` rejects for a missing database, and leaves a write-ahead log behind.
  async delete(name) {
    for (const suffix of ['-wal', '-shm', '']) {
      const file = new File(`file://${defaultDatabaseDirectory}`, name + suffix);
      if (file.exists) file.delete();
    }
  },
};
