import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ExternalFile, PickerService, PickerSource } from '@/services/picker-service';

export interface FakePickerService extends PickerService {
  deniedSources: PickerSource[];
  /** Sets what the user selects in the next picker. Without it, the user cancels. */
  selectNext(filePaths: string[]): void;
}

export function createExternalFile(filePath: string): ExternalFile {
  return { uri: pathToFileURL(filePath).href, name: basename(filePath) };
}

export function createFakePickerService(): FakePickerService {
  const selections: string[][] = [];
  const picker: FakePickerService = {
    deniedSources: [],
    selectNext: (filePaths) => void selections.push(filePaths),
    async pickFiles({ source }) {
      if (picker.deniedSources.includes(source)) return { status: 'denied' };
      const filePaths = selections.shift();
      return filePaths ? { status: 'picked', files: filePaths.map(createExternalFile) } : { status: 'cancelled' };
    },
  };
  return picker;
}
