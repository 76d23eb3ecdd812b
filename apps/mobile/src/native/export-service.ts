import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { ExportedFile, ExportService } from '@/services/export-service';

import { encodeFileName, numberFileName } from './export-names';
import { hasNativeErrorCode, mapWriteError } from './native-errors';
import { deleteIfPresent, resolveExportDirectory, resolveFile } from './storage-paths';

const CANCELLATION_ERROR_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
/** From Android 11, an app adds to the media store without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

/** Every receiver names its copy after the source file, so the source is a copy with the user's `name`. */
async function createNamedCopy(path: string, name: string): Promise<File> {
  const directory = new Directory(resolveExportDirectory(), randomUUID());
  const copy = new File(`${directory.uri.replace(/\/$/, '')}/${encodeFileName(name)}`);
  try {
    directory.create({ intermediates: true });
    await resolveFile(path).copy(copy);
    return copy;
  } catch (error) {
    const mappedError = mapWriteError(error, Paths.availableDiskSpace);
    deleteIfPresent(directory);
    throw mappedError;
  }
}

async function exportNamedCopy(path: string, name: string, write: (copy: File) => Promise<unknown>): Promise<void> {
  const copy = await createNamedCopy(path, name);
  try {
    await write(copy);
  } finally {
    deleteIfPresent(copy.parentDirectory);
  }
}

async function requestSavePermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly, [])).granted;
}

/** Copies `file` into `directory` under the first free name. A copy never overwrites. */
async function saveToDirectory(file: ExportedFile, directory: Directory, copyNumber = 1): Promise<void> {
  const name = numberFileName(file.name, copyNumber);
  // An Android directory is a content URI, in which a child has no predictable URI; there the copy reports the conflict.
  if (directory.uri.startsWith('file:') && new File(directory, name).exists) {
    return saveToDirectory(file, directory, copyNumber + 1);
  }
  try {
    await exportNamedCopy(file.path, name, (copy) => copy.copy(directory));
  } catch (error) {
    if (!hasNativeErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) throw error;
    await saveToDirectory(file, directory, copyNumber + 1);
  }
}

async function pickDirectory(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasNativeErrorCode(error, ...CANCELLATION_ERROR_CODES)) return undefined;
    throw error;
  }
}

export const exportService: ExportService = {
  async saveToPhotos(files) {
    if (!(await requestSavePermission())) return 'denied';
    for (const { path, name } of files) await exportNamedCopy(path, name, (copy) => Asset.create(copy.uri));
    return 'saved';
  },
  async saveToFiles(files) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    for (const file of files) await saveToDirectory(file, directory);
    return 'saved';
  },
  async shareFile({ path, name, mimeType }) {
    // The copy stays in the cache: on Android the receiver can read it after the share sheet has closed.
    await shareAsync((await createNamedCopy(path, name)).uri, { mimeType });
  },
};
