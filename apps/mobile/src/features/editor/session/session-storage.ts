import { type Dimensions, limitLongSide } from '@pixmill/contract/resize';

import type { InputFile } from '@/features/picker/input-file';
import type { DecodedImage } from '@/services/image-manipulation-service';
import type { Services } from '@/services/services';

import { type EditSession, editSessionSchema, hasUnsavedEdits } from '../model/edit-session';

const SESSIONS_DIRECTORY = 'edit-sessions';
const PREVIEW_MAX_SIDE = 2560;
const PREVIEW_QUALITY = 0.9;
const TRANSPARENCY_SAMPLE_SIDE = 256;

/** An export holds three copies of the pixels in memory. The system ends an app that takes much more than 1 GB. */
export const MAX_SOURCE_PIXEL_COUNT = 80_000_000;

export class SourceTooLargeError extends Error {}

export type SessionServices = Pick<Services, 'files' | 'editSessionRecords' | 'imageManipulation'>;

export function getSessionDirectory(sessionId: string): string {
  return `${SESSIONS_DIRECTORY}/${sessionId}`;
}

function checkPixelCount({ width = 0, height = 0 }: Partial<Dimensions>): void {
  if (width * height > MAX_SOURCE_PIXEL_COUNT) {
    throw new SourceTooLargeError(
      `pixelCount ${width * height} exceeds MAX_SOURCE_PIXEL_COUNT ${MAX_SOURCE_PIXEL_COUNT}`,
    );
  }
}

async function detectTransparency(image: DecodedImage): Promise<boolean> {
  const pixels = await image.samplePixels(limitLongSide(image, TRANSPARENCY_SAMPLE_SIDE));
  return pixels.some((value, index) => index % 4 === 3 && value < 255);
}

/** Copies `input` into the session's directory and writes its preview. Stores no record: there is no edit yet. */
export async function createSession(
  services: SessionServices,
  sessionId: string,
  input: InputFile,
): Promise<EditSession> {
  checkPixelCount(input);
  const directory = getSessionDirectory(sessionId);
  const sourcePath = `${directory}/source.${input.format}`;
  await services.files.copyFile(input.path, sourcePath);

  const image = await services.imageManipulation.decodeImage(sourcePath);
  let preview: DecodedImage | undefined;
  try {
    checkPixelCount(image);
    preview = await image.transform({ resize: limitLongSide(image, PREVIEW_MAX_SIDE) });
    const hasTransparency = input.format !== 'jpg' && (await detectTransparency(preview));
    const previewFormat = hasTransparency ? 'png' : 'jpg';
    const previewPath = `${directory}/preview.${previewFormat}`;
    await preview.save(previewPath, previewFormat, PREVIEW_QUALITY);
    const source = { ...input, path: sourcePath, width: image.width, height: image.height };
    return { version: 1, id: sessionId, source, previewPath, hasTransparency, operations: [], appliedCount: 0 };
  } finally {
    preview?.release();
    image.release();
  }
}

/** Keeps a record only while `session` has edits that would otherwise be lost. */
export function storeSession({ editSessionRecords }: SessionServices, session: EditSession): Promise<void> {
  if (!hasUnsavedEdits(session)) return editSessionRecords.deleteRecord(session.id);
  return editSessionRecords.putRecord({ id: session.id, value: JSON.stringify(session) });
}

export async function deleteSession({ editSessionRecords, files }: SessionServices, sessionId: string): Promise<void> {
  await editSessionRecords.deleteRecord(sessionId);
  await files.deletePath(getSessionDirectory(sessionId));
}

function parseSession(value: string): EditSession | undefined {
  try {
    return editSessionSchema.parse(JSON.parse(value));
  } catch {
    return undefined;
  }
}

/** Returns the stored sessions. An unreadable record is skipped and left in place. */
export async function listSessions({ editSessionRecords }: SessionServices): Promise<EditSession[]> {
  return (await editSessionRecords.listRecords()).flatMap(({ value }) => parseSession(value) ?? []);
}

/** Deletes the directories that a killed app left without a record. */
export async function deleteOrphanDirectories(
  services: SessionServices,
  getOpenSessionIds: () => string[],
): Promise<void> {
  // In this order, a session that closes during the reads is found either open or recorded.
  const directoryNames = await services.files.listDirectory(SESSIONS_DIRECTORY);
  const openIds = getOpenSessionIds();
  const recordedIds = (await services.editSessionRecords.listRecords()).map(({ id }) => id);
  const orphanIds = directoryNames.filter((name) => !openIds.includes(name) && !recordedIds.includes(name));
  await Promise.all(orphanIds.map((sessionId) => services.files.deletePath(getSessionDirectory(sessionId))));
}
