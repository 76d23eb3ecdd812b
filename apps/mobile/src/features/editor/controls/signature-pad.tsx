import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { ThemeProvider } from '@/theme/theme';
import { COLORS, RADII, SPACING } from '@/theme/tokens';

import { InkPath } from '../canvas/ink-path';
import { SvgLayer } from '../canvas/svg-layer';
import { TouchSurface } from '../canvas/touch-surface';
import { getDistance, type Point } from '../model/geometry';
import { MARK_COLORS } from '../model/pen';
import { MIN_SAMPLE_DISTANCE } from '../model/stroke-path';
import type { GestureHandlers } from '../state/touch-tracker';

/** In the pad's points. */
export const SIGNATURE_STROKE_WIDTH = 4.5;

interface SignaturePadProps {
  strokes: Point[][];
  /** Must keep its identity during a stroke. */
  onAddStroke: (points: Point[]) => void;
}

export function SignaturePad({ strokes, onAddStroke }: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const [livePoints, setLivePoints] = useState<Point[]>();
  const handlers = useMemo<GestureHandlers>(
    () => ({
      startDrag(start) {
        let points = [start];
        setLivePoints(points);
        return {
          move(point) {
            if (getDistance(point, points.at(-1) ?? start) < MIN_SAMPLE_DISTANCE) return;
            points = [...points, point];
            setLivePoints(points);
          },
          finish() {
            setLivePoints(undefined);
            onAddStroke(points);
          },
          cancel: () => setLivePoints(undefined),
        };
      },
    }),
    [onAddStroke],
  );
  return (
    <TouchSurface testID="signature-pad" handlers={handlers} style={styles.pad}>
      <View style={styles.baseline}>
        <ThemeProvider scheme="light">
          <Text variant="caption" color="textSecondary" selectable={false} maxFontSizeMultiplier={1.3} isCentered>
            {t('editor.signature.hint')}
          </Text>
        </ThemeProvider>
      </View>
      <SvgLayer>
        {(livePoints ? [...strokes, livePoints] : strokes).map((points, index) => (
          <InkPath key={index} points={points} color={MARK_COLORS.navy} width={SIGNATURE_STROKE_WIDTH} />
        ))}
      </SvgLayer>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  pad: {
    aspectRatio: 1.9,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.field,
    backgroundColor: COLORS.light.surface,
  },
  baseline: {
    marginHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderColor: COLORS.light.track,
    pointerEvents: 'none',
  },
});
