import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { FileService } from '@/services/file-service';
import type { MediaService } from '@/services/media-service';

import { deleteIfPresent } from './storage-paths';

const VIDEO_LOAD_TIMEOUT_MS = 15_000;
const THUMBNAIL_QUALITY = 0.85;

type ManipulatorSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** Loads `uri` into a temporary player and passes it to `read`, with the duration in seconds. */
async function readVideo<Result>(
  uri: string,
  read: (player: VideoPlayer, durationSeconds: number) => Promise<Result>,
): Promise<Result> {
  const player = createVideoPlayer(null);
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const durationSeconds = await new Promise<number>((resolve, reject) => {
      timer = setTimeout(() => reject(new Error(`Loading uri ${uri} timed out`)), VIDEO_LOAD_TIMEOUT_MS);
      player.addListener('sourceLoad', ({ videoSource, duration }) => videoSource && resolve(duration));
      player.addListener('statusChange', ({ error }) => error && reject(new Error(error.message)));
      player.replaceAsync(uri).catch(reject);
    });
    return await read(player, durationSeconds);
  } finally {
    clearTimeout(timer);
    player.release();
  }
}

async function readFirstFrame(player: VideoPlayer): Promise<VideoThumbnail> {
  const [frame] = await player.generateThumbnailsAsync([0]);
  if (!frame) throw new Error('The video has no frame at time 0');
  return frame;
}

/** Returns an upright bitmap of `source` with a long side of at most `maxSide` px. */
async function renderScaled(source: ManipulatorSource, maxSide: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) <= maxSide) return image;
    image.release();
    const scale = maxSide / Math.max(width, height);
    return await context.resize({ width: Math.ceil(width * scale), height: Math.ceil(height * scale) }).renderAsync();
  } finally {
    context.release();
  }
}

async function renderImage(uri: string, maxSide: number): Promise<ImageRef> {
  // expo-image decodes at a reduced size; the manipulator alone needs 800 MB for a 200 megapixel photo.
  const image = await Image.loadAsync(uri, { maxWidth: maxSide, maxHeight: maxSide });
  try {
    return await renderScaled(image, maxSide);
  } catch {
    // On Android an animation is not a bitmap, so the manipulator decodes its first frame itself.
    return await renderScaled(uri, maxSide);
  } finally {
    image.release();
  }
}

async function renderFirstFrame(uri: string, maxSide: number): Promise<ImageRef> {
  const frame = await readVideo(uri, readFirstFrame);
  return renderScaled(frame, maxSide).finally(() => frame.release());
}

export function createMediaService(files: FileService): MediaService {
  return {
    getVideoInfo: (path) =>
      readVideo(files.getUri(path), async (player, durationSeconds) => {
        // A track's size ignores its rotation, and a frame's does not.
        const frame = await readFirstFrame(player);
        const info = { width: frame.width, height: frame.height, durationMs: Math.round(durationSeconds * 1000) };
        frame.release();
        return info;
      }),
    getVideoFrames: (path, timesMs, maxSide) =>
      readVideo(files.getUri(path), (player) =>
        player.generateThumbnailsAsync(
          timesMs.map((timeMs) => timeMs / 1000),
          { maxWidth: maxSide, maxHeight: maxSide },
        ),
      ),
    async createThumbnail({ sourcePath, mediaKind, destinationPath, format, maxSide }) {
      const render = mediaKind === 'video' ? renderFirstFrame : renderImage;
      const image = await render(files.getUri(sourcePath), maxSide);
      const { uri } = await image
        .saveAsync({ format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: THUMBNAIL_QUALITY })
        .finally(() => image.release());
      await files.importFile(uri, destinationPath).finally(() => deleteIfPresent(new File(uri)));
    },
  };
}
