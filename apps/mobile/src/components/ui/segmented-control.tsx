import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import type { Option } from './option';
import { Text } from './text';
import { Touchable } from './touchable';
import { useSelectionHandler } from './use-selection-handler';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectValue = useSelectionHandler(onChange);
  const minWidth = `${Math.floor(80 / options.length)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.target, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="label" weight="500" color={isSelected ? 'text' : 'textSecondary'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.field, backgroundColor: colors.fill },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: SIZES.touchTarget, padding: SPACING.xs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADII.thumbnail },
  selectedSegment: { backgroundColor: colors.raised },
}));
