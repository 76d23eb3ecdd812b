import type { Dimensions } from '@pixmill/contract/resize';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/icon';
import { ThemeProvider, useTheme } from '@/theme/theme';
import { COLORS, FLOATING_SHADOW, RADII, SIZES } from '@/theme/tokens';

const INITIAL_POSITION = 0.5;
const ACCESSIBILITY_STEP = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A drag must be this far sideways, in points, before it moves the divider instead of scrolling the page. */
const ACTIVATION_DISTANCE = 8;
const HANDLE_SIZE = 36;

interface CompareViewProps {
  size: Dimensions;
  before: ReactNode;
  after: ReactNode;
  onTap: () => void;
}

/** Shows `before` on the start side of a draggable divider and `after` on its end side. */
export function CompareView({ size, before, after, onTap }: CompareViewProps): ReactElement {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const { width } = size;
  /** The share of the width that shows `before`. */
  const position = useSharedValue(INITIAL_POSITION);
  const [settledPosition, setSettledPosition] = useState(INITIAL_POSITION);
  // Transforms ignore the layout direction.
  const signedWidth = isRtl ? -width : width;

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => position.set(clamp(isRtl ? 1 - x / width : x / width, 0, 1)))
    .onEnd(() => scheduleOnRN(setSettledPosition, position.get()));
  const tap = Gesture.Tap().maxDistance(ACTIVATION_DISTANCE).runOnJS(true).onStart(onTap);

  // Moving the clip and its content in opposite directions reveals the picture without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (position.get() - 1) * signedWidth }] }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - position.get()) * signedWidth }] }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (position.get() - 0.5) * signedWidth }] }));

  function stepPosition({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const nextPosition = clamp(settledPosition + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP, 0, 1);
    position.set(nextPosition);
    setSettledPosition(nextPosition);
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View collapsable={false} style={[styles.container, size]}>
        <View aria-hidden style={styles.clip}>
          {after}
          <Animated.View style={[styles.clip, clipStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{before}</Animated.View>
          </Animated.View>
        </View>
        <Animated.View
          accessible
          role="slider"
          aria-label={t('result.compare')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(settledPosition * 100)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepPosition}
          style={[styles.divider, dividerStyle]}
        >
          <View style={[styles.line, { height: size.height }]} />
          <View style={styles.handle}>
            <ThemeProvider scheme="light">
              <Icon icon={ChevronsLeftRight} size={18} />
            </ThemeProvider>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

// The divider lies on the picture, so it is white in both colour schemes.
const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  clip: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, overflow: 'hidden', pointerEvents: 'none' },
  divider: { width: SIZES.touchTarget, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  line: { width: 2, backgroundColor: COLORS.light.surface, boxShadow: '0 0 2px rgba(0, 0, 0, 0.3)' },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: COLORS.light.surface,
    boxShadow: FLOATING_SHADOW,
  },
});
