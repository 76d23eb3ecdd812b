import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

/** Fills its parent with the pattern that stands for transparency. */
export function Checkerboard(): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.raised }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={20} height={20} patternUnits="userSpaceOnUse">
            <Path d="M0 0h10v20h10V10H0z" fill={colors.fill} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
