import type { Dimensions } from '@pixmill/contract/resize';
import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/tokens';

/** Returns the largest size with the aspect ratio of `shape` that fits inside `bounds`. */
export function fitDimensions(shape: Dimensions, bounds: Dimensions): Dimensions {
  const scale = Math.min(bounds.width / shape.width, bounds.height / shape.height);
  return { width: shape.width * scale, height: shape.height * scale };
}

/** Returns a style that follows `dimensions` with a transition. */
export function useAnimatedDimensions({ width, height }: Dimensions): ReturnType<typeof useAnimatedStyle<Dimensions>> {
  return useAnimatedStyle(() => ({
    width: withTiming(width, { duration: DURATIONS_MS.long }),
    height: withTiming(height, { duration: DURATIONS_MS.long }),
  }));
}
