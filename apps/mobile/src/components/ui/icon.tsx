import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { type ColorName, SIZES } from '@/theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', isDirectional }: IconProps): ReactElement {
  const { colors, isRtl } = useTheme();
  return (
    <View aria-hidden style={isDirectional && isRtl && { transform: [{ scaleX: -1 }] }}>
      <Glyph size={size} color={colors[color]} strokeWidth={SIZES.iconStroke} />
    </View>
  );
}
