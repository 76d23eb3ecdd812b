import type { ExternalFile, PickerService } from '@/services/picker-service';

const ACCEPTED_TYPES = { image: 'image/*,.heic,.heif,.hif', video: 'video/*,.mov' };

export function createExternalFile(file: File): ExternalFile {
  return { uri: URL.createObjectURL(file), name: file.name };
}

export const pickerService: PickerService = {
  async pickFiles({ source, mediaKind, maxCount }) {
    if (source !== 'files' && window.pixmillPreview.deniedPermissions.includes(source)) return { status: 'denied' };

    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_TYPES[mediaKind];
    input.multiple = source !== 'camera' && maxCount > 1;
    input.hidden = true;
    document.body.append(input);
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();

    // A phone's photo picker enforces `maxCount`; its document picker does not.
    const selection = Array.from(input.files ?? []).slice(0, source === 'files' ? undefined : maxCount);
    if (selection.length === 0) return { status: 'cancelled' };
    return { status: 'picked', files: selection.map(createExternalFile) };
  },
};
