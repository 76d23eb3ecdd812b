import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/theme';
import { type ColorName, DURATIONS_MS } from '@/theme/tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color = 'accent',
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedProgress = useSharedValue(progress);
  useEffect(
    () => animatedProgress.set(withTiming(progress, { duration: DURATIONS_MS.long })),
    [animatedProgress, progress],
  );
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - animatedProgress.get()) }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.separator} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
