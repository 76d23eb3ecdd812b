import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Option } from './option';
import { Touchable } from './touchable';
import { useSelectionHandler } from './use-selection-handler';

export interface SelectionProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Option<Value>[];
  /** Nothing is selected if no option has this value. */
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface RadioGroupProps<Value> extends SelectionProps<Value> {
  style: StyleProp<ViewStyle>;
  /** The style of each option's touch target. */
  targetStyle: StyleProp<ViewStyle>;
  renderOption: (option: Option<Value>, isSelected: boolean) => ReactNode;
}

/** The roles, labels and haptic of a single-selection control, without its look. */
export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  style,
  targetStyle,
  renderOption,
}: RadioGroupProps<Value>): ReactElement {
  const selectValue = useSelectionHandler(onChange);
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => selectValue(option.value)}
          style={targetStyle}
        >
          {renderOption(option, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}
