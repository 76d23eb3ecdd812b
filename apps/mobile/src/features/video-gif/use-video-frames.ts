import { useQuery } from '@tanstack/react-query';
import type { ImageProps } from 'expo-image';

import type { InputFile } from '@/features/picker/input-file';
import { useServices } from '@/services/services-context';

const FRAME_COUNT = 8;
const FRAME_MAX_SIDE = 240;

export type VideoFrames = ImageProps['source'][];

/** Returns evenly spaced frames; none while they load or if the device cannot extract them. Trimming needs none. */
export function useVideoFrames(video: InputFile | undefined): VideoFrames {
  const { media } = useServices();
  const { path = '', durationMs = 0 } = video ?? {};
  const { data = [] } = useQuery({
    queryKey: ['video-frames', path, durationMs],
    queryFn: () => {
      const timesMs = Array.from({ length: FRAME_COUNT }, (_, index) =>
        Math.floor((durationMs * (index + 0.5)) / FRAME_COUNT),
      );
      return media.getVideoFrames(path, timesMs, FRAME_MAX_SIDE);
    },
    enabled: durationMs > 0,
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    // The frames are native bitmaps, which are released with the screen.
    gcTime: 0,
    structuralSharing: false,
  });
  return data;
}
