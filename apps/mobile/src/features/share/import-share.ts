import { isVideoFormat } from '@pixmill/contract/formats';
import { MAX_BATCH_SIZE } from '@pixmill/contract/limits';

import { importInputs, type Rejection } from '@/features/picker/import-inputs';
import type { InputFile } from '@/features/picker/input-file';
import type { ExternalFile } from '@/services/picker-service';
import type { Services } from '@/services/services';

export interface ImportedShare {
  /** Up to 20 images, or one video. */
  inputs: InputFile[];
  rejections: Rejection[];
  /** Why usable videos were left out. */
  videoNotice?: 'mixed' | 'extraVideos';
}

/** Copies what one job can take into the app's storage: the usable images, or else the first usable video. */
export async function importShare(
  services: Pick<Services, 'files' | 'media' | 'device'>,
  files: readonly ExternalFile[],
): Promise<ImportedShare> {
  const images: InputFile[] = [];
  const videos: InputFile[] = [];
  const rejections: Rejection[] = [];
  // One file at a time, so that a video does not count towards the limit of images.
  for (const file of files) {
    const imported = await importInputs(services, [file], { maxCount: MAX_BATCH_SIZE - images.length });
    rejections.push(...imported.rejections);
    for (const input of imported.inputs) (isVideoFormat(input.format) ? videos : images).push(input);
  }

  const inputs = images.length > 0 ? images : videos.splice(0, 1);
  if (videos.length === 0) return { inputs, rejections };
  await Promise.all(videos.map(({ path }) => services.files.deletePath(path)));
  return { inputs, rejections, videoNotice: images.length > 0 ? 'mixed' : 'extraVideos' };
}
