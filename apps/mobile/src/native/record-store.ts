import { Paths } from 'expo-file-system';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { RecordStore, StoredRecord } from '@/services/record-store';

import { mapWriteError } from './native-errors';

export function createRecordStore(database: SQLiteDatabase, tableName: 'jobs' | 'edit_sessions'): RecordStore {
  database.execSync(`CREATE TABLE IF NOT EXISTS ${tableName} (id TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)`);

  // expo-sqlite runs a statement in several asynchronous steps, so concurrent writes could end out of order.
  let lastWrite: Promise<unknown> = Promise.resolve();
  async function runInOrder(statement: string, ...parameters: string[]): Promise<void> {
    const write = lastWrite.then(() => database.runAsync(statement, parameters));
    lastWrite = write.catch(() => undefined);
    await write.catch((error: unknown) => {
      throw mapWriteError(error, Paths.availableDiskSpace);
    });
  }

  return {
    listRecords: () => lastWrite.then(() => database.getAllAsync<StoredRecord>(`SELECT id, value FROM ${tableName}`)),
    putRecord: ({ id, value }) =>
      runInOrder(`INSERT OR REPLACE INTO ${tableName} (id, value) VALUES (?, ?)`, id, value),
    deleteRecord: (id) => runInOrder(`DELETE FROM ${tableName} WHERE id = ?`, id),
  };
}
