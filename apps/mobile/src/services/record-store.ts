export interface StoredRecord {
  id: string;
  /** JSON text. The caller parses and validates it, so that one unreadable record does not affect the others. */
  value: string;
}

/** A table of records in the device's database. */
export interface RecordStore {
  listRecords(): Promise<StoredRecord[]>;
  putRecord(record: StoredRecord): Promise<void>;
  deleteRecord(id: string): Promise<void>;
}
