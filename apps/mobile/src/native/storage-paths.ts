import { Directory, File, Paths } from 'expo-file-system';

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

export function resolveDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

/** Holds the named copies that are handed to Photos, Files or another app. */
export function resolveExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
