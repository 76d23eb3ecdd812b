import Minimize from 'lucide-react-native/icons/minimize';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/theme/tokens';

import { FITTED_VIEWPORT } from '../model/viewport';
import { createCanvasGestures } from '../state/canvas-gestures';
import { useEditorState, useEditorStore } from '../state/editor-context';
import { CropOverlay } from './crop-overlay';
import { LiveStroke } from './live-stroke';
import { LEFT_TO_RIGHT } from './physical-layout';
import { Picture } from './picture';
import { PenCursor, SelectionOverlay } from './selection-overlay';
import { TouchSurface } from './touch-surface';

export function EditorCanvas(): ReactElement {
  const { t } = useTranslation();
  const store = useEditorStore();
  const handlers = useMemo(() => createCanvasGestures(store), [store]);
  const mode = useEditorState((state) => state.mode);
  const isAdjusting = useEditorState((state) => state.isAdjusting);
  const hasLayout = useEditorState(({ canvas }) => canvas !== undefined);
  const isZoomed = useEditorState(({ viewport }) => viewport.zoom > 1);
  return (
    <View style={styles.container}>
      <TouchSurface
        testID="editor-canvas"
        handlers={handlers}
        onLayout={({ nativeEvent: { layout } }) =>
          store.setState({ canvas: { width: layout.width, height: layout.height } })
        }
        style={[styles.canvas, LEFT_TO_RIGHT]}
      >
        {hasLayout && (
          <>
            <Picture />
            <LiveStroke />
            {mode === 'crop' ? <CropOverlay /> : <SelectionOverlay />}
            {mode === 'draw' && isAdjusting && <PenCursor />}
          </>
        )}
      </TouchSurface>
      {isZoomed && (
        <View style={styles.fitButton}>
          <IconButton
            icon={Minimize}
            label={t('editor.fitView')}
            variant="scrim"
            onPress={() => store.setState({ viewport: FITTED_VIEWPORT })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: SPACING.sm, marginBottom: SPACING.xs },
  canvas: { flex: 1, overflow: 'hidden' },
  fitButton: { position: 'absolute', top: SPACING.md, end: SPACING.lg },
});
