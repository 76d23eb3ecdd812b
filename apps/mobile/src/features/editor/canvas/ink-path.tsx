import { memo, type ReactElement, useMemo } from 'react';
import { Path } from 'react-native-svg';

import type { Point } from '../model/geometry';
import { createStrokePath } from '../model/stroke-path';

interface InkPathProps {
  points: Point[];
  color: string;
  width: number;
}

export const InkPath = memo(function InkPath({ points, color, width }: InkPathProps): ReactElement {
  const pathData = useMemo(() => createStrokePath(points), [points]);
  return (
    <Path d={pathData} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />
  );
});
