import type { ReactElement } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';
import { type FontWeight, TEXT_VARIANTS, type TextVariant, useTextStyle } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives all digits one width, so that a changing number does not move its neighbours. */
  isNumeric?: boolean;
}

/** The natural alignment of iOS follows the system's language. React Native mirrors 'left' with the layout. */
const START_ALIGNMENT = Platform.OS === 'ios' ? 'left' : undefined;

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isNumeric,
  maxFontSizeMultiplier = TEXT_VARIANTS[variant].maxFontScale,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, isRtl } = useTheme();
  const textStyle = useTextStyle(variant, weight);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        textStyle,
        { color: colors[color], textAlign: START_ALIGNMENT, writingDirection: isRtl ? 'rtl' : 'ltr' },
        isCentered && { textAlign: 'center' },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
