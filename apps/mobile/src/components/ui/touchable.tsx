import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button that scales down while it is pressed. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const pressedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      aria-disabled={disabled ?? undefined}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, { duration: DURATIONS_MS.short }))}
      onPressOut={() => scale.set(withTiming(1, { duration: DURATIONS_MS.short }))}
      style={[style, pressedStyle]}
      {...props}
    />
  );
}
