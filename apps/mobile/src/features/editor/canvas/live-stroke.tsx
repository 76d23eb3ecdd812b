import type { ReactElement } from 'react';

import { useEditorState } from '../state/editor-context';
import { MarkLayer } from './mark-layer';
import { PictureClip } from './picture';

/** The stroke under the finger, in a layer of its own. */
export function LiveStroke(): ReactElement | null {
  const stroke = useEditorState(({ liveStroke }) => liveStroke);
  const orientation = useEditorState(({ composition }) => composition.orientation);
  if (!stroke) return null;
  return (
    <PictureClip>{(matrix) => <MarkLayer marks={[stroke]} matrix={matrix} orientation={orientation} />}</PictureClip>
  );
}
