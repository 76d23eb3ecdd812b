import type { RecordStore } from '@/services/record-store';

export function createMemoryRecordStore(): RecordStore {
  const values = new Map<string, string>();
  return {
    listRecords: async () => [...values].map(([id, value]) => ({ id, value })),
    async putRecord({ id, value }) {
      values.set(id, value);
    },
    async deleteRecord(id) {
      values.delete(id);
    },
  };
}
