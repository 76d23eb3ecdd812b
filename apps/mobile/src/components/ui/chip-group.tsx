import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import type { Option } from './option';
import { Text } from './text';
import { Touchable } from './touchable';
import { useSelectionHandler } from './use-selection-handler';

interface ChipGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  /** No chip is selected if no option has this value. */
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** The chips in a row; all of them by default. A row wraps earlier if its labels need the width. */
  columnCount?: number;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  columnCount = options.length,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const selectValue = useSelectionHandler(onChange);
  const { fontScale } = useWindowDimensions();
  // Rounded down, so that a full row never wraps through rounding.
  const minWidth = `${Math.floor((100 * Math.max(1, fontScale * 0.8)) / columnCount)}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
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
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="label" weight="500" color={isSelected ? 'surface' : 'text'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const CHIP_MARGIN = 3;

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -CHIP_MARGIN },
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    padding: CHIP_MARGIN,
  },
  chip: {
    minHeight: SIZES.chip,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  selectedChip: { backgroundColor: colors.text },
}));
