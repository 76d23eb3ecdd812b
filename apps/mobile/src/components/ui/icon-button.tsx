import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { type ColorName, RADII, SIZES } from '@/theme/tokens';

import { Icon } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  surface: { background: 'surface', foreground: 'text' },
  fill: { background: 'fill', foreground: 'text' },
  selected: { background: 'text', foreground: 'surface' },
  scrim: { background: 'scrim', foreground: 'onScrim' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  isDirectional?: boolean;
  isDisabled?: boolean;
  /** Makes the button a switch for assistive technology. */
  isChecked?: boolean;
  /** Drawn over the icon, such as a progress ring. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = SIZES.roundButton,
  isDirectional,
  isDisabled,
  isChecked,
  children,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      hitSlop={Math.max(0, (SIZES.touchTarget - size) / 2)}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={foreground} isDirectional={isDirectional} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
  disabled: { opacity: 0.4 },
});
