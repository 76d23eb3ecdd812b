import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { getFileErrorMessage } from '@/features/jobs/error-message';
import type { JobOutput } from '@/features/jobs/job';
import type { ExportedFile } from '@/services/export-service';
import { useServices } from '@/services/services-context';

export interface OutputExport {
  isSaving: boolean;
  /** True if the system refused the last attempt to save to Photos. */
  isPhotosDenied: boolean;
  saveToPhotos: (outputs: JobOutput[]) => void;
  saveToFiles: (outputs: JobOutput[]) => void;
  shareOutput: (output: JobOutput) => void;
}

function toExportedFile({ path, name, mimeType }: JobOutput): ExportedFile {
  return { path, name, mimeType };
}

/** Hands outputs to Photos, Files or another app, and reports the outcome in a toast. */
export function useOutputExport(): OutputExport {
  const { t } = useTranslation();
  const { exporter } = useServices();
  const [isSaving, setIsSaving] = useState(false);
  const [isPhotosDenied, setIsPhotosDenied] = useState(false);
  // A double tap must not save twice.
  const isSavingRef = useRef(false);

  function reportError(error: unknown): void {
    showToast(getFileErrorMessage(t, error), 'error');
  }

  function runSave(save: () => Promise<void>): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setIsSaving(true);
    void save()
      .catch(reportError)
      .finally(() => {
        isSavingRef.current = false;
        setIsSaving(false);
      });
  }

  return {
    isSaving,
    isPhotosDenied,
    saveToPhotos: (outputs) =>
      runSave(async () => {
        const outcome = await exporter.saveToPhotos(outputs.map(toExportedFile));
        setIsPhotosDenied(outcome === 'denied');
        if (outcome === 'saved') showToast(t('result.savedToPhotos'));
      }),
    saveToFiles: (outputs) =>
      runSave(async () => {
        if ((await exporter.saveToFiles(outputs.map(toExportedFile))) === 'saved') showToast(t('result.savedToFiles'));
      }),
    shareOutput: (output) => void exporter.shareFile(toExportedFile(output)).catch(reportError),
  };
}
