import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

import { Landscape } from './landscape';

interface PhotoStackArtworkProps {
  kind: 'images' | 'image' | 'video';
  height: number;
}

/** A fan of pictures, for states that have none of the user's yet. */
export function PhotoStackArtwork({ kind, height }: PhotoStackArtworkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={height * 2} height={height} viewBox="0 0 220 110">
        {kind === 'images' ? (
          <>
            <Landscape x={58} y={60} size={70} rotation={-12} palette="lagoon" />
            <Landscape x={162} y={60} size={70} rotation={12} palette="dusk" />
          </>
        ) : (
          <>
            <Rect x={35} y={25} width={70} height={70} rx={11} fill={colors.fill} transform="rotate(-10 70 60)" />
            <Rect x={115} y={25} width={70} height={70} rx={11} fill={colors.fill} transform="rotate(10 150 60)" />
          </>
        )}
        <Rect x={62} y={7} width={96} height={96} rx={17} fill={colors.surface} />
        <Landscape x={110} y={55} size={88} />
        {kind === 'video' && (
          <>
            <Circle cx={110} cy={57} r={18} fill={colors.scrim} />
            <Path
              d="M105 49v16l13-8z"
              fill={colors.onScrim}
              stroke={colors.onScrim}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          </>
        )}
      </Svg>
    </View>
  );
}
