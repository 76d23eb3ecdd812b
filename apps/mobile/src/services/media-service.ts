import type { Dimensions } from '@pixmill/contract/resize';
import type { ImageProps } from 'expo-image';

export interface VideoInfo extends Dimensions {
  durationMs: number;
}

/** The device's decoders. Each method rejects if the device cannot decode the file. Paths are storage paths. */
export interface MediaService {
  getVideoInfo(path: string): Promise<VideoInfo>;
  /** Returns one frame for each of `timesMs`, as sources for expo-image. */
  getVideoFrames(path: string, timesMs: number[], maxSide: number): Promise<ImageProps['source'][]>;
  /** Writes an upright copy of an image, or of a video's first frame, with a long side of at most `maxSide` px. */
  createThumbnail(request: {
    sourcePath: string;
    mediaKind: 'image' | 'video';
    destinationPath: string;
    format: 'jpg' | 'png';
    maxSide: number;
  }): Promise<void>;
}
