import { createDiskStorage } from '@pixmill/server/storage/disk-storage';
import type { Storage } from '@pixmill/server/storage/storage';

/** Returns disk storage that fails to save a file, as a full disk would, whenever `isFull` returns true. */
export async function createFullDiskStorage(storageDirectory: string, isFull: () => boolean): Promise<Storage> {
  const storage = await createDiskStorage(storageDirectory);
  return {
    ...storage,
    async saveFile(key, localPath) {
      if (isFull()) throw Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });
      await storage.saveFile(key, localPath);
    },
  };
}
