import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { Text } from './text';

/** A short label over a picture. A long file name loses its middle, so that its extension stays visible. */
export function MediaBadge({ label, style }: { label: string; style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="500"
        color="onScrim"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.capsule,
    backgroundColor: colors.scrim,
  },
}));
