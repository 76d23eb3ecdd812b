import { isVideoFormat } from '@pixmill/contract/formats';
import { MAX_IMAGE_BYTES, MAX_PIXEL_COUNT, MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_MS } from '@pixmill/contract/limits';

import { StorageFullError } from '@/services/file-service';
import type { ExternalFile, MediaKind } from '@/services/picker-service';
import type { Services } from '@/services/services';

import type { InputFile } from './input-file';
import { inspectInput } from './inspect-input';

/** Holds the copies of picked files until the next app start. A job or an edit copies what it needs. */
export const INPUTS_DIRECTORY = 'inputs';

type RejectionReason =
  | 'unreadable'
  | 'unsupported'
  | 'imageTooLarge'
  | 'tooManyPixels'
  | 'videoTooLarge'
  | 'videoTooLong'
  | 'tooMany'
  | 'storageFull';

export interface Rejection {
  name: string;
  reason: RejectionReason;
}

interface ImportLimits {
  /** Any kind is accepted if absent. */
  mediaKind?: MediaKind;
  maxCount: number;
}

type ImportServices = Pick<Services, 'files' | 'media' | 'device'>;

function findRejectionReason(input: InputFile, mediaKind: MediaKind | undefined): RejectionReason | undefined {
  const isVideo = isVideoFormat(input.format);
  if (mediaKind && isVideo !== (mediaKind === 'video')) return 'unsupported';
  if (isVideo) {
    if (input.sizeBytes > MAX_VIDEO_BYTES) return 'videoTooLarge';
    return (input.durationMs ?? 0) > MAX_VIDEO_DURATION_MS ? 'videoTooLong' : undefined;
  }
  if (input.sizeBytes > MAX_IMAGE_BYTES) return 'imageTooLarge';
  return (input.width ?? 0) * (input.height ?? 0) > MAX_PIXEL_COUNT ? 'tooManyPixels' : undefined;
}

async function copyAndInspect(
  services: ImportServices,
  file: ExternalFile,
  id: string,
): Promise<InputFile | undefined> {
  // Decoders choose by extension, and the user's name can be wrong or unsafe in a path, so the copy gets the detected one.
  const extension = /\.[a-z0-9]{1,5}$/i.exec(file.name)?.[0].toLowerCase() ?? '';
  const copyPath = `${INPUTS_DIRECTORY}/${id}/received${extension}`;
  await services.files.importFile(file.uri, copyPath);
  const header = await inspectInput(services, copyPath);
  if (!header) return undefined;
  const path = `${INPUTS_DIRECTORY}/${id}/input.${header.format}`;
  await services.files.moveFile(copyPath, path);
  return { id, path, name: file.name, ...header };
}

async function importInput(
  services: ImportServices,
  file: ExternalFile,
  mediaKind: MediaKind | undefined,
): Promise<InputFile | Rejection> {
  const id = services.device.createId();
  let reason: RejectionReason;
  try {
    const input = await copyAndInspect(services, file, id);
    const inputReason = input && findRejectionReason(input, mediaKind);
    if (input && !inputReason) return input;
    reason = inputReason ?? 'unsupported';
  } catch (error) {
    reason = error instanceof StorageFullError ? 'storageFull' : 'unreadable';
  }
  await services.files.deletePath(`${INPUTS_DIRECTORY}/${id}`);
  return { name: file.name, reason };
}

/** Copies `files` into the app's storage. A file that cannot be used is rejected without affecting the others. */
export async function importInputs(
  services: ImportServices,
  files: readonly ExternalFile[],
  { mediaKind, maxCount }: ImportLimits,
): Promise<{ inputs: InputFile[]; rejections: Rejection[] }> {
  const inputs: InputFile[] = [];
  const rejections: Rejection[] = [];
  for (const file of files) {
    const outcome =
      inputs.length < maxCount
        ? await importInput(services, file, mediaKind)
        : ({ name: file.name, reason: 'tooMany' } as const);
    if ('reason' in outcome) rejections.push(outcome);
    else inputs.push(outcome);
  }
  return { inputs, rejections };
}
