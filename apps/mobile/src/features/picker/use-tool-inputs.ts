import type { ToolId } from '@pixmill/contract/tools';
import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { TOOL_CATALOG } from '@/features/tool-screen/tool-catalog';
import type { RootRoutes } from '@/navigation/routes';
import type { MediaKind, PickerSource } from '@/services/picker-service';
import { useServices } from '@/services/services-context';

import { importInputs, type Rejection } from './import-inputs';
import type { InputFile } from './input-file';

export interface ToolInputs {
  mediaKind: MediaKind;
  maxCount: number;
  files: InputFile[];
  /** The file in the preview; undefined only while `files` is empty. */
  selectedFile: InputFile | undefined;
  isImporting: boolean;
  /** The source whose permission the system denied on the last attempt. */
  deniedSource: 'library' | 'camera' | undefined;
  /** The files that the last attempt left out. */
  rejections: Rejection[];
  /** Adds files to a batch, or replaces the file of a single-input tool. */
  pickFiles: (source: PickerSource) => Promise<void>;
  selectFile: (id: string) => void;
  removeFile: (id: string) => void;
  setFiles: (files: InputFile[]) => void;
}

/** Holds the input files of a tool's screen, starting with the route's `inputs`. */
export function useToolInputs(toolId: ToolId): ToolInputs {
  const { t } = useTranslation();
  const services = useServices();
  const { params } = useRoute<RouteProp<RootRoutes, ToolId>>();
  const { mediaKind, maxInputCount: maxCount } = TOOL_CATALOG[toolId];
  const [files, setFiles] = useState(params?.inputs ?? []);
  const [selectedId, selectFile] = useState<string>();
  const [isImporting, setIsImporting] = useState(false);
  const [deniedSource, setDeniedSource] = useState<ToolInputs['deniedSource']>();
  const [rejections, setRejections] = useState<Rejection[]>([]);

  async function pickFiles(source: PickerSource): Promise<void> {
    const freeCount = maxCount === 1 ? 1 : maxCount - files.length;
    setIsImporting(true);
    try {
      const result = await services.picker.pickFiles({ source, mediaKind, maxCount: freeCount });
      setDeniedSource(result.status === 'denied' && source !== 'files' ? source : undefined);
      if (result.status !== 'picked') return;
      const imported = await importInputs(services, result.files, { mediaKind, maxCount: freeCount });
      setRejections(imported.rejections);
      if (imported.inputs.length === 0) return;
      setFiles((current) => (maxCount === 1 ? imported.inputs : [...current, ...imported.inputs]));
      selectFile(imported.inputs[0]?.id);
    } catch {
      showToast(t('picker.openFailed'), 'error');
    } finally {
      setIsImporting(false);
    }
  }

  return {
    mediaKind,
    maxCount,
    files,
    selectedFile: files.find(({ id }) => id === selectedId) ?? files[0],
    isImporting,
    deniedSource,
    rejections,
    pickFiles,
    selectFile,
    removeFile: (id) => setFiles((current) => current.filter((file) => file.id !== id)),
    setFiles,
  };
}
