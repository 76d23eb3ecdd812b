import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, type View } from 'react-native';

import { addEditorJob } from '@/features/jobs/add-editor-job';
import { StorageFullError } from '@/services/file-service';
import type { EncodedFormat } from '@/services/image-manipulation-service';
import { useServices } from '@/services/services-context';

import { markExported } from '../model/edit-session';
import { getSessionDirectory } from '../session/session-storage';
import { useEditorStore } from '../state/editor-context';
import { updateSession } from '../state/editor-store';
import { exportImage, type SurfaceContent } from './export-image';
import type { ExportSurfaceProps } from './export-surface';

const TILE_LOAD_TIMEOUT_MS = 60_000;

interface ExportControls {
  isExporting: boolean;
  /** Why the last export failed. */
  errorMessage: string | undefined;
  /** Present while an `<ExportSurface>` must be mounted. */
  surfaceProps: ExportSurfaceProps | undefined;
  /** Adds the result to History and opens it. Never rejects. */
  startExport: () => Promise<void>;
  clearError: () => void;
}

function waitForFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}

export function useExport(): ExportControls {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const store = useEditorStore();
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [surfaceProps, setSurfaceProps] = useState<ExportSurfaceProps>();
  // State would let a second press in the same frame through.
  const isRunningRef = useRef(false);

  async function captureSurface(
    content: SurfaceContent,
    destinationPath: string,
    format: EncodedFormat,
  ): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      const view = await new Promise<View>((onLoad, onError) => {
        timer = setTimeout(
          () => onError(new Error(`The tiles did not load in ${TILE_LOAD_TIMEOUT_MS} ms`)),
          TILE_LOAD_TIMEOUT_MS,
        );
        setSurfaceProps({ ...content, orientation: store.getState().composition.orientation, onLoad, onError });
      });
      // An image view reports its load before it has drawn.
      await waitForFrame();
      await waitForFrame();
      await services.viewCapture.captureView(view, destinationPath, format);
    } finally {
      clearTimeout(timer);
      setSurfaceProps(undefined);
    }
  }

  async function startExport(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsExporting(true);
    setErrorMessage(undefined);
    store.setState({ selectedMarkId: undefined });
    const { session, textMeasurements } = store.getState();
    // A new directory each time, because image views cache by URI.
    const outputDirectory = `${getSessionDirectory(session.id)}/export-${services.device.createId()}`;
    let jobId: string | undefined;
    try {
      const image = await exportImage({
        services,
        session,
        textMeasurements,
        pixelRatio: PixelRatio.get(),
        outputDirectory,
        captureSurface,
      });
      jobId = await addEditorJob(services, session.source, image);
      updateSession(store, (current) => (current === session ? markExported(current) : current));
    } catch (error) {
      setErrorMessage(error instanceof StorageFullError ? t('errors.STORAGE_FULL') : t('editor.exportFailed'));
    }
    // The session's directory is deleted later in any case.
    await services.files.deletePath(outputDirectory).catch(() => undefined);
    isRunningRef.current = false;
    setIsExporting(false);
    services.device.playHaptic(jobId === undefined ? 'warning' : 'success');
    if (jobId !== undefined && navigation.isFocused()) navigation.navigate('Result', { jobId });
  }

  return { isExporting, errorMessage, surfaceProps, startExport, clearError: () => setErrorMessage(undefined) };
}
