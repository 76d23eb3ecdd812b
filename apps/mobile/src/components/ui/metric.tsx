import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { FieldLabel } from './field-label';
import { Text } from './text';

interface MetricProps {
  label: string;
  value: string;
  unit?: string;
  /** Shown at the end of the label's line. */
  detail?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A large value under a small label. */
export function Metric({ label, value, unit, detail, color, style }: MetricProps): ReactElement {
  return (
    <View accessible style={style}>
      <FieldLabel label={label} detail={detail} />
      <Text variant="value" color={color}>
        {value}
        {unit && <Text weight="500" color="textSecondary">{` ${unit}`}</Text>}
      </Text>
    </View>
  );
}
