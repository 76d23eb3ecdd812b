import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RadioGroup, type SelectionProps } from './radio-group';
import { Text } from './text';
import { useChipStyles } from './use-chip-styles';

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** The chips in a row; all of them by default. A row wraps earlier if its labels need the width. */
  columnCount?: number;
}

export function ChipGroup<Value>({ columnCount, ...props }: ChipGroupProps<Value>): ReactElement {
  const styles = useChipStyles();
  const { fontScale } = useWindowDimensions();
  // Rounded down, so that a full row never wraps through rounding.
  const minWidth =
    `${Math.floor((100 * Math.max(1, fontScale * 0.8)) / (columnCount ?? props.options.length))}%` as const;
  return (
    <RadioGroup
      {...props}
      style={styles.group}
      targetStyle={[styles.target, { minWidth }]}
      renderOption={({ label }, isSelected) => (
        <View style={[styles.chip, isSelected && styles.selectedChip]}>
          <Text variant="label" weight="500" color={isSelected ? 'surface' : 'text'} isCentered>
            {label}
          </Text>
        </View>
      )}
    />
  );
}
