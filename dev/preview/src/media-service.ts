import type { Dimensions } from '@pixmill/contract/resize';

import type { MediaService } from '@/services/media-service';

import type { BlobStorage } from './blob-storage';

function waitForVideoEvent(video: HTMLVideoElement, eventName: 'loadeddata' | 'seeked'): Promise<void> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, () => resolve(), { once: true });
    video.onerror = () => reject(new Error(`Cannot decode the video: ${video.error?.message}`));
  });
}

async function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = document.createElement('video');
  video.muted = true;
  video.preload = 'auto';
  video.src = uri;
  await waitForVideoEvent(video, 'loadeddata');
  if (video.videoWidth === 0) throw new Error(`uri ${uri} has no video track that the browser can decode`);
  return video;
}

function encodeScaled(source: CanvasImageSource, size: Dimensions, maxSide: number, type: string): Promise<Blob> {
  const scale = Math.min(1, maxSide / Math.max(size.width, size.height));
  const canvas = new OffscreenCanvas(Math.ceil(size.width * scale), Math.ceil(size.height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2d canvas context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type, quality: 0.85 });
}

async function encodeFrame(video: HTMLVideoElement, timeMs: number, maxSide: number, type: string): Promise<Blob> {
  video.currentTime = timeMs / 1000;
  await waitForVideoEvent(video, 'seeked');
  return encodeScaled(video, { width: video.videoWidth, height: video.videoHeight }, maxSide, type);
}

async function encodeImage(uri: string, maxSide: number, type: string): Promise<Blob> {
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`Cannot decode the image at uri ${uri}`));
    image.src = uri;
  });
  return encodeScaled(image, { width: image.naturalWidth, height: image.naturalHeight }, maxSide, type);
}

export function createMediaService(storage: BlobStorage): MediaService {
  return {
    async getVideoInfo(path) {
      const video = await loadVideo(storage.getUri(path));
      return { width: video.videoWidth, height: video.videoHeight, durationMs: Math.round(video.duration * 1000) };
    },
    async getVideoFrames(path, timesMs, maxSide) {
      const video = await loadVideo(storage.getUri(path));
      const frames = [];
      for (const timeMs of timesMs) {
        frames.push({ uri: URL.createObjectURL(await encodeFrame(video, timeMs, maxSide, 'image/jpeg')) });
      }
      return frames;
    },
    async createThumbnail({ sourcePath, mediaKind, destinationPath, format, maxSide }) {
      const uri = storage.getUri(sourcePath);
      const type = format === 'png' ? 'image/png' : 'image/jpeg';
      const blob =
        mediaKind === 'video'
          ? await encodeFrame(await loadVideo(uri), 0, maxSide, type)
          : await encodeImage(uri, maxSide, type);
      await storage.writeBlob(destinationPath, blob);
    },
  };
}
