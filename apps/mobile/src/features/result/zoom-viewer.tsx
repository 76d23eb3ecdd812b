import type { Dimensions } from '@pixmill/contract/resize';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/icon-button';
import { MediaBadge } from '@/components/ui/media-badge';
import type { JobOutput } from '@/features/jobs/job';
import { ThemeProvider } from '@/theme/theme';
import { COLORS, SPACING } from '@/theme/tokens';

import { Picture } from './picture';

/** Android refuses to draw a bitmap over 100 MB, at 4 bytes a pixel. */
const MAX_FULL_RESOLUTION_PIXEL_COUNT = 24_900_000;
const MIN_MAX_SCALE = 4;
const BUTTON_ZOOM_FACTOR = 2;

interface ZoomViewerProps {
  output: JobOutput;
  dimensions: Dimensions;
  onClose: () => void;
}

/** Shows one output over the whole screen, with pinch, double tap and buttons to zoom. */
export function ZoomViewer({ output, dimensions, onClose }: ZoomViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const size = fitContainer(dimensions.width / dimensions.height, useWindowDimensions());
  const marginHorizontal = Math.max(insets.left, insets.right);

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <Modal
      animationType={isMotionReduced ? 'none' : 'fade'}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ThemeProvider scheme="dark">
        <StatusBar style="light" />
        {/* Android gives a modal its own window, which needs its own gesture root. */}
        <GestureHandlerRootView style={styles.viewer}>
          <ResumableZoom ref={zoomRef} extendGestures maxScale={Math.max(MIN_MAX_SCALE, dimensions.width / size.width)}>
            <View accessible role="img" aria-label={output.name} style={size}>
              <Picture
                path={output.path}
                enforceEarlyResizing={false}
                allowDownscaling={dimensions.width * dimensions.height > MAX_FULL_RESOLUTION_PIXEL_COUNT}
              />
            </View>
          </ResumableZoom>
          <View style={[styles.bar, { top: insets.top + SPACING.sm, marginHorizontal }]}>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            <MediaBadge label={output.name} style={styles.name} />
          </View>
          <View style={[styles.bar, styles.zoomBar, { bottom: insets.bottom + SPACING.lg, marginHorizontal }]}>
            <IconButton
              icon={ZoomOut}
              label={t('result.zoomOut')}
              onPress={() => multiplyScale(1 / BUTTON_ZOOM_FACTOR)}
            />
            <IconButton icon={ZoomIn} label={t('result.zoomIn')} onPress={() => multiplyScale(BUTTON_ZOOM_FACTOR)} />
          </View>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.dark.background },
  bar: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  zoomBar: { justifyContent: 'center' },
  name: { flexShrink: 1 },
});
