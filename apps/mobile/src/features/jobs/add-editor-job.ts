import { type ConvertFormat, MIME_TYPES } from '@pixmill/contract/formats';
import type { Dimensions } from '@pixmill/contract/resize';

import type { InputFile } from '@/features/picker/input-file';
import type { Services } from '@/services/services';

import type { Job } from './job';
import { updateJobPreviews } from './job-previews';
import { addJob, getJobDirectory } from './job-repository';
import { assignOutputNames } from './output-name';
import { recordToolUse } from './tool-usage-store';

interface EditorExport extends Dimensions {
  /** A storage path. The file is moved into the job's directory. */
  path: string;
  format: ConvertFormat;
}

/** Adds an Editor export to History and returns the job id. `input` stays where it is. Makes no network request. */
export async function addEditorJob(
  services: Pick<Services, 'device' | 'files' | 'jobRecords' | 'media'>,
  input: InputFile,
  { path: exportPath, format, width, height }: EditorExport,
): Promise<string> {
  const { device, files } = services;
  const sizeBytes = await files.getSize(exportPath);
  if (sizeBytes === undefined) throw new Error(`export path ${exportPath} does not exist`);

  const jobId = device.createId();
  const itemId = device.createId();
  const path = `${getJobDirectory(jobId)}/${itemId}.${format}`;
  const inputPath = `${getJobDirectory(jobId)}/${itemId}-input.${input.format}`;
  const output = { path, name: '', format, mimeType: MIME_TYPES[format], sizeBytes, width, height, notices: [] };
  const createdAt = Date.now();
  const job: Job = {
    id: jobId,
    tool: 'editor',
    state: 'completed',
    createdAt,
    finishedAt: createdAt,
    quotaUnits: 0,
    items: [{ id: itemId, state: 'done', input: { ...input, path: inputPath }, hasInputFile: true, output }],
  };
  await addJob(services, assignOutputNames(job), async () => {
    await files.copyFile(input.path, inputPath);
    await files.moveFile(exportPath, path);
  });
  recordToolUse('editor');
  await updateJobPreviews(services, jobId);
  return jobId;
}
