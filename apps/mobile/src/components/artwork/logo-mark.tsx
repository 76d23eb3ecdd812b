import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Landscape } from './landscape';

export function LogoMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Landscape x={size / 2} y={size / 2} size={size} />
      </Svg>
    </View>
  );
}
