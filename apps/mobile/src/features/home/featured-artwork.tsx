import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { Landscape } from '@/components/artwork/landscape';
import { useTheme } from '@/theme/theme';

interface TagProps {
  x: number;
  y: number;
  label: string;
  isInverted?: boolean;
}

function Tag({ x, y, label, isInverted }: TagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      <Rect
        x={x - 24}
        y={y - 12}
        width={48}
        height={24}
        rx={12}
        fill={isInverted ? colors.text : colors.fill}
        stroke={colors.surface}
        strokeWidth={2.5}
      />
      <SvgText
        x={x}
        y={y + 4}
        textAnchor="middle"
        fontFamily="Inter_600SemiBold"
        fontSize={11}
        fill={isInverted ? colors.surface : colors.textSecondary}
      >
        {label}
      </SvgText>
    </G>
  );
}

/** The illustration of a featured tool. Its tags are format names and a figure, the same in every language. */
export function FeaturedArtwork({ tool, height }: { tool: 'convert' | 'compress'; height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ height, direction: 'ltr' }}>
      <Svg width="100%" height={height} viewBox="0 0 144 104">
        {tool === 'convert' ? (
          <>
            <Rect x={12} y={14} width={70} height={70} rx={11} fill={colors.fill} transform="rotate(-9 47 49)" />
            <Landscape x={92} y={48} size={78} rotation={7} />
            <Tag x={28} y={84} label="HEIC" />
            <Tag x={117} y={90} label="JPG" isInverted />
          </>
        ) : (
          <>
            <Rect
              x={21}
              y={2}
              width={98}
              height={98}
              rx={16}
              fill="none"
              stroke={colors.textSecondary}
              strokeOpacity={0.55}
              strokeWidth={1.25}
              strokeDasharray="4 5"
            />
            <Rect x={32} y={13} width={76} height={76} rx={13} fill={colors.fill} />
            <Landscape x={70} y={51} size={52} />
            <Tag x={117} y={90} label="−82%" isInverted />
          </>
        )}
      </Svg>
    </View>
  );
}
