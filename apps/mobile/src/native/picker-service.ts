import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { MAX_VIDEO_DURATION_MS } from '@pixmill/contract/limits';

import type { MediaKind, PickerService, PickResult } from '@/services/picker-service';

import { hasNativeErrorCode } from './native-errors';

const DENIAL_ERROR_CODES = ['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'];

/** With any other values the picker re-encodes the selection, or fails for a file that is only in iCloud. */
const ORIGINAL_BYTES_OPTIONS: ImagePicker.ImagePickerOptions = {
  quality: 1,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
  shouldDownloadFromNetwork: true,
};

function toPickResult({ assets }: ImagePicker.ImagePickerResult): PickResult {
  if (!assets) return { status: 'cancelled' };
  return {
    status: 'picked',
    files: assets.map(({ uri, fileName }) => ({ uri, name: fileName ?? Paths.basename(uri) })),
  };
}

/** The system's photo picker runs in its own process and needs no permission. */
async function pickFromLibrary(mediaKind: MediaKind, maxCount: number): Promise<PickResult> {
  return toPickResult(
    await ImagePicker.launchImageLibraryAsync({
      ...ORIGINAL_BYTES_OPTIONS,
      mediaTypes: `${mediaKind}s`,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    }),
  );
}

async function pickFromCamera(mediaKind: MediaKind): Promise<PickResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };
  return toPickResult(
    await ImagePicker.launchCameraAsync({
      ...ORIGINAL_BYTES_OPTIONS,
      mediaTypes: `${mediaKind}s`,
      // A recording runs a few frames past its limit.
      videoMaxDuration: MAX_VIDEO_DURATION_MS / 1000 - 1,
    }),
  );
}

async function pickFromFiles(mediaKind: MediaKind, maxCount: number): Promise<PickResult> {
  const { assets } = await getDocumentAsync({ type: `${mediaKind}/*`, multiple: maxCount > 1 });
  return assets ? { status: 'picked', files: assets.map(({ uri, name }) => ({ uri, name })) } : { status: 'cancelled' };
}

const PICKERS = { library: pickFromLibrary, camera: pickFromCamera, files: pickFromFiles };

export const pickerService: PickerService = {
  async pickFiles({ source, mediaKind, maxCount }) {
    try {
      return await PICKERS[source](mediaKind, maxCount);
    } catch (error) {
      if (hasNativeErrorCode(error, ...DENIAL_ERROR_CODES)) return { status: 'denied' };
      throw error;
    }
  },
};
