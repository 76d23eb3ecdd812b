import { type FileFormat, isVideoFormat } from '@pixmill/contract/formats';
import { isAiTool } from '@pixmill/contract/tools';

import type { Services } from '@/services/services';

import { isCombinedPdf, isInputRequired, type Job, type JobItem } from './job';
import { getJobDirectory, patchItems, updateJob } from './job-repository';
import { getJob } from './job-store';
import { Semaphore } from './semaphore';

const THUMBNAIL_MAX_SIDE = 384;
const PREVIEW_MAX_SIDE = 1600;
const OPAQUE_FORMATS: FileFormat[] = ['jpg', 'heic', 'bmp', 'mp4', 'mov', 'webm'];

type PreviewServices = Pick<Services, 'files' | 'jobRecords' | 'media'>;

// A decoded camera photo takes 50 MB or more, so only one is decoded at a time.
const decoderLock = new Semaphore(1);

/** Returns the path of the reduced copy, or undefined if the device cannot decode `source` or store the copy. */
async function createReducedCopy(
  { media }: PreviewServices,
  source: { path: string; format: FileFormat },
  pathWithoutExtension: string,
  maxSide: number,
): Promise<string | undefined> {
  const format = OPAQUE_FORMATS.includes(source.format) ? 'jpg' : 'png';
  const mediaKind = isVideoFormat(source.format) ? 'video' : 'image';
  const destinationPath = `${pathWithoutExtension}.${format}`;
  try {
    await media.createThumbnail({ sourcePath: source.path, mediaKind, destinationPath, format, maxSide });
    return destinationPath;
  } catch {
    return undefined;
  }
}

async function createItemThumbnail(services: PreviewServices, job: Job, item: JobItem): Promise<string | undefined> {
  const { input, output, thumbnailPath } = item;
  const basePath = `${getJobDirectory(job.id)}/${item.id}`;
  const changesContent = isAiTool(job.tool) || job.tool === 'editor';
  if (output && (changesContent || !thumbnailPath)) {
    const outputThumbnailPath = `${basePath}-output-thumbnail`;
    if (thumbnailPath?.startsWith(outputThumbnailPath)) return thumbnailPath;
    const path = await createReducedCopy(services, output, outputThumbnailPath, THUMBNAIL_MAX_SIDE);
    if (path) return path;
  }
  if (thumbnailPath || !input || !item.hasInputFile) return thumbnailPath;
  return createReducedCopy(services, input, `${basePath}-thumbnail`, THUMBNAIL_MAX_SIDE);
}

export function hasObsoleteInput(job: Job, item: JobItem): boolean {
  return item.hasInputFile && !isInputRequired(job, item);
}

async function updateItemPreviews(services: PreviewServices, jobId: string, itemId: string): Promise<void> {
  const job = getJob(jobId);
  const item = job?.items.find(({ id }) => id === itemId);
  if (!job || !item) return;

  const obsoleteInput = hasObsoleteInput(job, item) ? item.input : undefined;
  const patch: Partial<JobItem> = { thumbnailPath: await createItemThumbnail(services, job, item) };
  if (obsoleteInput) {
    patch.hasInputFile = false;
    const isShownInResult = item.state === 'done' && (item.output !== undefined || !isCombinedPdf(job));
    const previewPath = `${getJobDirectory(jobId)}/${itemId}-preview`;
    if (isShownInResult) {
      patch.previewPath = await createReducedCopy(services, obsoleteInput, previewPath, PREVIEW_MAX_SIDE);
    }
  }

  // A job that was deleted during decoding has had its directory created again.
  if (!getJob(jobId)) return services.files.deletePath(getJobDirectory(jobId));
  if (!obsoleteInput && patch.thumbnailPath === item.thumbnailPath) return;
  await updateJob(services, jobId, (latestJob) => patchItems(latestJob, [itemId], patch));
  if (obsoleteInput) await services.files.deletePath(obsoleteInput.path);
}

/**
 * Creates the missing thumbnails of a job, and replaces each input that is no longer required by a preview. Never
 * rejects: a job is usable without previews, and the next start repeats the replacement.
 */
export async function updateJobPreviews(services: PreviewServices, jobId: string): Promise<void> {
  const items = getJob(jobId)?.items ?? [];
  await Promise.allSettled(items.map(({ id }) => decoderLock.run(() => updateItemPreviews(services, jobId, id))));
}
