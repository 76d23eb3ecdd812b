import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';

import { useTheme } from '@/theme/theme';

import { getBottomRight, transformPoint } from '../model/geometry';
import { getPenPoint } from '../state/adjust-actions';
import { getSelectionRect } from '../state/canvas-gestures';
import { useEditorState } from '../state/editor-context';
import { getProjection, getSelectedMark } from '../state/editor-store';
import { SvgLayer } from './svg-layer';

const CORNER_RADIUS = 6;
const HANDLE_RADIUS = 9;
const CURSOR_RADIUS = 11;
/** A dark edge keeps a white outline visible on a white page. */
const EDGE_OPACITY = 0.35;

/** The outline of the selected text or signature, with its scale handle. */
export function SelectionOverlay(): ReactElement | null {
  const { colors } = useTheme();
  const rect = useEditorState(
    useShallow((state) => {
      const mark = getSelectedMark(state);
      return mark && getSelectionRect(state, mark);
    }),
  );
  if (!rect) return null;
  const handle = getBottomRight(rect);
  return (
    <SvgLayer>
      <G fill="none" stroke={colors.background} strokeOpacity={EDGE_OPACITY}>
        <Rect {...rect} rx={CORNER_RADIUS} strokeWidth={3} />
        <Circle cx={handle.x} cy={handle.y} r={HANDLE_RADIUS} strokeWidth={2} />
      </G>
      <Rect {...rect} rx={CORNER_RADIUS} fill="none" stroke={colors.onScrim} strokeWidth={1.5} />
      <Circle cx={handle.x} cy={handle.y} r={HANDLE_RADIUS} fill={colors.onScrim} />
    </SvgLayer>
  );
}

/** Where the adjustment buttons hold the pen. */
export function PenCursor(): ReactElement {
  const { colors } = useTheme();
  const { x, y } = useEditorState(
    useShallow((state) => transformPoint(getProjection(state).sourceToCanvas, getPenPoint(state))),
  );
  return (
    <SvgLayer>
      <Circle
        cx={x}
        cy={y}
        r={CURSOR_RADIUS}
        fill="none"
        stroke={colors.background}
        strokeOpacity={EDGE_OPACITY}
        strokeWidth={4}
      />
      <Circle cx={x} cy={y} r={CURSOR_RADIUS} fill="none" stroke={colors.onScrim} strokeWidth={2} />
    </SvgLayer>
  );
}
