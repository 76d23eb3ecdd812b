import type { FileService } from '@/services/file-service';
import type { MediaService, VideoInfo } from '@/services/media-service';

export interface FakeMediaService extends MediaService {
  /** What the device reports for every video; undefined if it cannot decode one. */
  videoInfo: VideoInfo | undefined;
}

/** Jest draws nothing, so a thumbnail is a copy of its source. */
export function createFakeMediaService(files: FileService): FakeMediaService {
  const media: FakeMediaService = {
    videoInfo: { width: 1280, height: 720, durationMs: 6000 },
    async getVideoInfo(path) {
      if (!media.videoInfo) throw new Error(`Cannot decode path ${path}`);
      return media.videoInfo;
    },
    getVideoFrames: async (path, timesMs) => timesMs.map((timeMs) => ({ uri: `${files.getUri(path)}#${timeMs}` })),
    createThumbnail: ({ sourcePath, destinationPath }) => files.copyFile(sourcePath, destinationPath),
  };
  return media;
}
