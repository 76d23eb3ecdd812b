import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme';
import { type ColorName, DURATIONS_MS } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  height?: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ progress, color = 'accent', height = 4 }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const width = `${Math.min(1, Math.max(0, progress)) * 100}%` as const;
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(width, { duration: DURATIONS_MS.long }) }));
  return (
    <View aria-hidden style={{ height, borderRadius: height, backgroundColor: colors.fill }}>
      <Animated.View style={[{ height, borderRadius: height, backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}
