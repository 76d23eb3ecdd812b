import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useFormatters } from '@/i18n/use-formatters';
import { useTheme } from '@/theme/theme';
import { type ColorName, RADII, SIZES, SPACING } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  /** The one orange action of a screen. */
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'fill', foreground: 'text' },
  /** On the page background, beside round buttons. */
  surface: { background: 'surface', foreground: 'text' },
  danger: { background: 'dangerFill', foreground: 'danger' },
  plain: { background: undefined, foreground: 'textSecondary' },
} satisfies Record<string, { background: ColorName | undefined; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Smaller text after the label, such as the cost in units. */
  detail?: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  /** For a bar that cannot grow with the system font size. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled,
  isLoading,
  accessibilityLabel,
  maxFontScale,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { joinDetails } = useFormatters();
  const { background, foreground } = VARIANTS[variant];
  const textColor = isDisabled ? 'textSecondary' : foreground;
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        isLarge ? styles.large : styles.small,
        background && { backgroundColor: colors[isDisabled ? 'fill' : background] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[textColor]} />}
      {icon && !isLoading && <Icon icon={icon} size={isLarge ? 20 : 18} color={textColor} />}
      <Text
        variant={isLarge ? 'heading' : 'label'}
        weight={isLarge || variant === 'primary' ? '600' : '500'}
        color={textColor}
        maxFontSizeMultiplier={maxFontScale}
        isCentered
        style={styles.label}
      >
        {label}
        {detail && (
          <Text variant="label" weight="500" color={textColor}>
            {`  ${joinDetails('', detail).trim().replaceAll(' ', '\u00A0')}`}
          </Text>
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
  },
  large: { minHeight: SIZES.primaryButton, paddingHorizontal: SPACING.xl },
  small: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
