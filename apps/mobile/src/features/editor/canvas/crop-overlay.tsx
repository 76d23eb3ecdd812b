import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

import { expandRect, getBottomRight, getCenter, type Rect, transformRect } from '../model/geometry';
import { useEditorState, useProjection } from '../state/editor-context';
import { SvgLayer } from './svg-layer';

const HANDLE_LENGTH = 22;
const HANDLE_WIDTH = 4;

function createRectPath({ x, y, width, height }: Rect): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function createThirdsPath({ x, y, width, height }: Rect): string {
  return [1 / 3, 2 / 3]
    .map((third) => `M${x + width * third} ${y}v${height}M${x} ${y + height * third}h${width}`)
    .join('');
}

function createHandlesPath(crop: Rect): string {
  const rect = expandRect(crop, HANDLE_WIDTH / 2);
  const { x: left, y: top } = rect;
  const { x: right, y: bottom } = getBottomRight(rect);
  const center = getCenter(rect);
  // On a small crop the handles shorten, so that they stay apart.
  const length = Math.min(HANDLE_LENGTH, rect.width / 4.5, rect.height / 4.5);
  return [
    `M${left} ${top + length}V${top}h${length}`,
    `M${right - length} ${top}H${right}v${length}`,
    `M${right} ${bottom - length}V${bottom}h${-length}`,
    `M${left + length} ${bottom}H${left}v${-length}`,
    ...[top, bottom].map((y) => `M${center.x - length / 2} ${y}h${length}`),
    ...[left, right].map((x) => `M${x} ${center.y - length / 2}v${length}`),
  ].join('');
}

/** Dims the picture outside the crop, and draws the thirds grid and the corner and edge handles. */
export function CropOverlay(): ReactElement {
  const { colors } = useTheme();
  const { frame, orientedToCanvas, sourceToCanvas } = useProjection();
  const crop = transformRect(
    sourceToCanvas,
    useEditorState(({ composition }) => composition.crop),
  );
  const isDragging = useEditorState(({ draft }) => draft !== undefined);
  const picture = expandRect(transformRect(orientedToCanvas, frame), 1);
  const linesPath = createThirdsPath(crop);
  return (
    <SvgLayer>
      <Path
        d={createRectPath(picture) + createRectPath(crop)}
        fillRule="evenodd"
        fill={colors.background}
        fillOpacity={isDragging ? 0.5 : 0.7}
      />
      <Path d={linesPath} stroke={colors.background} strokeOpacity={0.15} strokeWidth={2} />
      <Path d={linesPath} stroke={colors.onScrim} strokeOpacity={isDragging ? 0.9 : 0.55} strokeWidth={0.75} />
      <Path d={createRectPath(crop)} fill="none" stroke={colors.onScrim} strokeWidth={1} />
      <Path
        d={createHandlesPath(crop)}
        fill="none"
        stroke={colors.onScrim}
        strokeWidth={HANDLE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </SvgLayer>
  );
}
