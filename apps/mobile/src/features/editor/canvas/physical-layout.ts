import type { ViewStyle } from 'react-native';

import type { Rect } from '../model/geometry';

/** For the parent of views that `getRectStyle` positions: a picture is never mirrored in a right-to-left layout. */
export const LEFT_TO_RIGHT: ViewStyle = { direction: 'ltr' };

export function getRectStyle({
  x,
  y,
  width,
  height,
}: Rect): Pick<ViewStyle, 'position' | 'left' | 'top' | 'width' | 'height' | 'direction'> {
  return { position: 'absolute', left: x, top: y, width, height, ...LEFT_TO_RIGHT };
}
