import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Minus from 'lucide-react-native/icons/minus';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import type { Point } from '../model/geometry';
import { getMarkBounds, isPlacedMark } from '../model/marks';
import { getOrientedCrop } from '../model/operations';
import { getTargetPosition, isZoomTarget, moveTarget, resizeCrop, scaleTarget } from '../state/adjust-actions';
import { useEditorState, useEditorStore } from '../state/editor-context';
import { getSelectedMark } from '../state/editor-store';
import { selectNextMark } from '../state/mark-actions';
import { TOOLBAR_FONT_SCALE, ToolbarButton } from './toolbar-button';

const MOVE_BUTTONS = [
  { name: 'left', icon: ArrowLeft, direction: { x: -1, y: 0 } },
  { name: 'up', icon: ArrowUp, direction: { x: 0, y: -1 } },
  { name: 'down', icon: ArrowDown, direction: { x: 0, y: 1 } },
  { name: 'right', icon: ArrowRight, direction: { x: 1, y: 0 } },
] as const;

const RESIZE_BUTTONS = [
  { name: 'narrower', icon: FoldHorizontal, direction: { x: -1, y: 0 } },
  { name: 'wider', icon: UnfoldHorizontal, direction: { x: 1, y: 0 } },
  { name: 'shorter', icon: FoldVertical, direction: { x: 0, y: -1 } },
  { name: 'taller', icon: UnfoldVertical, direction: { x: 0, y: 1 } },
] as const;

/** Returns a function that tells the screen reader the size of the target, or the zoom. */
function useSizeAnnouncer(): () => void {
  const { formatDimensions, formatPercent } = useFormatters();
  const store = useEditorStore();
  return () => {
    const state = store.getState();
    const mark = getSelectedMark(state);
    const { width, height } = mark ? getMarkBounds(mark, state.textMeasurements) : getOrientedCrop(state.composition);
    const dimensions = formatDimensions({ width: Math.round(width), height: Math.round(height) });
    AccessibilityInfo.announceForAccessibility(isZoomTarget(state) ? formatPercent(state.viewport.zoom) : dimensions);
  };
}

/** The buttons that replace a drag and a pinch. Each result is announced to the screen reader. */
export function MoveAndScaleButtons(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { isRtl } = useTheme();
  const store = useEditorStore();
  const isZooming = useEditorState(isZoomTarget);
  const announceSize = useSizeAnnouncer();

  function handleMove(direction: Point): void {
    moveTarget(store, direction);
    const { x, y } = getTargetPosition(store.getState());
    AccessibilityInfo.announceForAccessibility(
      t('editor.adjust.position', { x: formatPercent(x), y: formatPercent(y) }),
    );
  }

  function handleScale(sign: 1 | -1): void {
    scaleTarget(store, sign);
    announceSize();
  }

  return (
    // The left arrow stays on the left in every layout direction.
    <View style={[styles.row, isRtl && styles.reversedRow]}>
      {MOVE_BUTTONS.map(({ name, icon, direction }) => (
        <IconButton key={name} icon={icon} label={t(`editor.adjust.${name}`)} onPress={() => handleMove(direction)} />
      ))}
      <IconButton
        icon={isZooming ? ZoomOut : Minus}
        label={isZooming ? t('editor.adjust.zoomOut') : t('editor.adjust.smaller')}
        onPress={() => handleScale(-1)}
      />
      <IconButton
        icon={isZooming ? ZoomIn : Plus}
        label={isZooming ? t('editor.adjust.zoomIn') : t('editor.adjust.larger')}
        onPress={() => handleScale(1)}
      />
    </View>
  );
}

/** The buttons that replace the mode's own gesture: a crop handle, a stroke, or a tap on a mark. */
export function AdjustOptions(): ReactElement {
  const { t } = useTranslation();
  const store = useEditorStore();
  const mode = useEditorState((state) => state.mode);
  const isPenDown = useEditorState((state) => state.isPenDown);
  const hasPlacedMarks = useEditorState(({ composition }) => composition.marks.some(isPlacedMark));
  const announceSize = useSizeAnnouncer();

  function handleResize(direction: Point): void {
    resizeCrop(store, direction);
    announceSize();
  }

  function handleSelectNext(): void {
    selectNextMark(store);
    const mark = getSelectedMark(store.getState());
    AccessibilityInfo.announceForAccessibility(mark?.kind === 'text' ? mark.text : t('editor.signature.name'));
  }

  if (mode === 'crop') {
    return (
      <>
        {RESIZE_BUTTONS.map(({ name, icon, direction }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`editor.adjust.${name}`)}
            onPress={() => handleResize(direction)}
          />
        ))}
      </>
    );
  }
  if (mode === 'draw') {
    return (
      <>
        <Text
          aria-hidden
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
          style={styles.penLabel}
        >
          {t('editor.adjust.penDown')}
        </Text>
        <IconButton
          icon={PenLine}
          label={t('editor.adjust.penDown')}
          variant={isPenDown ? 'selected' : 'surface'}
          isChecked={isPenDown}
          onPress={() => store.setState({ isPenDown: !isPenDown })}
        />
      </>
    );
  }
  return (
    <ToolbarButton label={t('editor.adjust.selectNext')} isDisabled={!hasPlacedMarks} onPress={handleSelectNext} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  penLabel: { flexShrink: 1 },
  reversedRow: { flexDirection: 'row-reverse' },
});
