import type { Range } from '@pixmill/contract/limits';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '@/i18n/use-formatters';
import { useTheme } from '@/theme/theme';
import { SIZES } from '@/theme/tokens';

import { Metric } from './metric';

interface SliderFieldProps {
  label: string;
  value: number;
  range: Range;
  onChange: (value: number) => void;
  unit?: string;
  /** Shown at the end of the label's line. */
  detail?: string;
}

/** An integer slider under its large value. */
export function SliderField({ label, value, range, onChange, unit, detail }: SliderFieldProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <View>
      <Metric label={label} value={formatNumber(value)} unit={unit} detail={detail} />
      <Slider
        accessibilityLabel={label}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.text}
        style={{ height: SIZES.touchTarget }}
      />
    </View>
  );
}
