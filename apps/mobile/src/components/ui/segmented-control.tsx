import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { RadioGroup, type SelectionProps } from './radio-group';
import { Text } from './text';

export function SegmentedControl<Value>(props: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  const minWidth = `${Math.floor(80 / props.options.length)}%` as const;
  return (
    <RadioGroup
      {...props}
      style={styles.track}
      targetStyle={[styles.target, { minWidth }]}
      renderOption={({ label }, isSelected) => (
        <View style={[styles.segment, isSelected && styles.selectedSegment]}>
          <Text variant="label" weight="500" color={isSelected ? 'text' : 'textSecondary'} isCentered>
            {label}
          </Text>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.field, backgroundColor: colors.fill },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: SIZES.touchTarget, padding: SPACING.xs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADII.thumbnail },
  selectedSegment: { backgroundColor: colors.raised },
}));
