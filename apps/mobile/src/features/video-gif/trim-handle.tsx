import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { useFormatters } from '@/i18n/use-formatters';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES } from '@/theme/tokens';

export const HANDLE_WIDTH = 16;
/** The part of the touch target that lies inside the range, which leaves a short range's two targets apart. */
const TARGET_INSET = 12;
const ACCESSIBILITY_STEP_MS = 500;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrimHandleProps {
  edge: 'start' | 'end';
  timeMs: number;
  durationMs: number;
  /** The distance in points from the start of the filmstrip to this edge of the range. */
  offset: number;
  gesture: PanGesture;
  onStep: (deltaMs: number) => void;
}

/** The grip on one side of the range's outline: dragged, or adjusted in steps through a screen reader. */
export function TrimHandle({ edge, timeMs, durationMs, offset, gesture, onStep }: TrimHandleProps): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const styles = useStyles();
  const isStart = edge === 'start';
  const translateX = offset - (isStart ? SIZES.touchTarget - TARGET_INSET : TARGET_INSET);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={isStart ? t('gif.start') : t('gif.end')}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={timeMs}
        aria-valuetext={formatSeconds(timeMs)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_MS : -ACCESSIBILITY_STEP_MS)
        }
        style={[styles.target, { alignItems: isStart ? 'flex-end' : 'flex-start', transform: [{ translateX }] }]}
      >
        <View style={styles.handle}>
          <View style={styles.grip} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { position: 'absolute', height: '100%', width: SIZES.touchTarget, paddingHorizontal: TARGET_INSET },
  handle: {
    flex: 1,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 3, height: 20, borderRadius: RADII.capsule, backgroundColor: colors.surface },
}));
