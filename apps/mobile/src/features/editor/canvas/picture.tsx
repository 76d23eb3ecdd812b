import { limitLongSide } from '@pixmill/contract/resize';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Checkerboard } from '@/components/ui/checkerboard';
import { useServices } from '@/services/services-context';

import {
  chainMatrices,
  createRect,
  createTranslation,
  getCenter,
  getMatrixScale,
  intersectRects,
  type Matrix,
  scalePoint,
  transformPoint,
  transformRect,
} from '../model/geometry';
import { useEditorState, useEditorStore, useProjection } from '../state/editor-context';
import { setTextMeasurement } from '../state/mark-actions';
import { MarkLayer } from './mark-layer';
import { getRectStyle } from './physical-layout';

/** The image view keeps this size in points and is moved by a transform, so that a zoom does not reload it. */
const IMAGE_VIEW_MAX_SIDE = 2048;

/** Clips its children to the part of the picture that is on the canvas. They receive the transform from source px. */
export function PictureClip({
  children,
  testID,
}: {
  children: (sourceToClip: Matrix) => ReactNode;
  testID?: string;
}): ReactElement | null {
  const { frame, canvas, orientedToCanvas, sourceToCanvas } = useProjection();
  const clip = intersectRects(transformRect(orientedToCanvas, frame), createRect(canvas));
  if (!clip) return null;
  return (
    <View testID={testID} style={[styles.clip, getRectStyle(clip)]}>
      {children(chainMatrices(sourceToCanvas, createTranslation(scalePoint(clip, -1))))}
    </View>
  );
}

function SourceImage({ matrix }: { matrix: Matrix }): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const previewPath = useEditorState(({ session }) => session.previewPath);
  const { source, orientation } = useEditorState(({ composition }) => composition);
  const view = createRect(limitLongSide(source, IMAGE_VIEW_MAX_SIDE));
  const center = transformPoint(matrix, getCenter(createRect(source)));
  const scale = getMatrixScale(matrix);
  const transform = [
    { translateX: center.x - view.width / 2 },
    { translateY: center.y - view.height / 2 },
    { rotate: `${90 * orientation.quarterTurns}deg` },
    { scaleX: ((orientation.isFlipped ? -1 : 1) * scale * source.width) / view.width },
    { scaleY: (scale * source.height) / view.height },
  ];
  return (
    <View style={[getRectStyle(view), { transform }]}>
      <Image
        source={{ uri: files.getUri(previewPath) }}
        accessible
        accessibilityLabel={t('editor.picture')}
        contentFit="fill"
        allowDownscaling={false}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** The source with its committed marks. It does not subscribe to the stroke in progress. */
export function Picture(): ReactElement {
  const store = useEditorStore();
  const hasTransparency = useEditorState(({ session }) => session.hasTransparency);
  const { marks, orientation } = useEditorState(({ composition }) => composition);
  return (
    <PictureClip testID="editor-picture">
      {(matrix) => (
        <>
          {hasTransparency && <Checkerboard />}
          <SourceImage matrix={matrix} />
          <MarkLayer
            marks={marks}
            matrix={matrix}
            orientation={orientation}
            onMeasureText={(markId, dimensions) => setTextMeasurement(store, markId, dimensions)}
          />
        </>
      )}
    </PictureClip>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'none' } });
