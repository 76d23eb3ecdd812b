import type { RecordStore } from '@/services/record-store';

import type { PreviewDatabase } from './preview-database';

export function createRecordStore(database: PreviewDatabase, storeName: 'jobs' | 'editSessions'): RecordStore {
  return {
    listRecords: () => database.getAll(storeName),
    async putRecord(record) {
      await database.put(storeName, record);
    },
    deleteRecord: (id) => database.delete(storeName, id),
  };
}
