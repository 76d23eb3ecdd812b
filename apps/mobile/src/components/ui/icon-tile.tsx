import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Icon } from './icon';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  isAccent?: boolean;
}

/** A decorative icon on a rounded square. */
export function IconTile({ icon, size = 36, isAccent }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: isAccent ? colors.accentFill : colors.fill,
      }}
    >
      <Icon icon={icon} size={Math.round(size * 0.53)} color={isAccent ? 'accent' : 'text'} />
    </View>
  );
}
