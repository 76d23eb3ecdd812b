import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, useTheme } from '@/theme/theme';
import { type ColorName, DURATIONS_MS, RADII } from '@/theme/tokens';

import { ListRow } from './list-row';
import { useSelectionHandler } from './use-selection-handler';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  description?: string;
  descriptionColor?: ColorName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ title, description, descriptionColor, value, onChange }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { isRtl } = useTheme();
  const selectValue = useSelectionHandler(onChange);
  const offset = value ? THUMB_TRAVEL * (isRtl ? -1 : 1) : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: DURATIONS_MS.short }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={description}
      title={title}
      description={description}
      descriptionColor={descriptionColor}
      onPress={() => selectValue(!value)}
      accessory={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 31 + THUMB_TRAVEL, padding: 2, borderRadius: RADII.capsule, backgroundColor: colors.track },
  checkedTrack: { backgroundColor: colors.text },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: RADII.capsule,
    backgroundColor: colors.onScrim,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
  checkedThumb: { backgroundColor: colors.surface },
}));
