import type { Dimensions } from '@pixmill/contract/resize';
import { Image, type ImageProps } from 'expo-image';
import { type VideoPlayer, VideoView } from 'expo-video';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PreviewFrame } from '@/components/layout/preview-frame';
import { IconButton } from '@/components/ui/icon-button';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

interface VideoPreviewProps {
  name: string;
  gifDimensions: Dimensions;
  /** A frame whose blurred copy fills the space beside the video. */
  backgroundFrame: ImageProps['source'];
  player: VideoPlayer;
  onRemove: () => void;
}

export function VideoPreview({
  name,
  gifDimensions,
  backgroundFrame,
  player,
  onRemove,
}: VideoPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions } = useFormatters();
  return (
    <PreviewFrame
      aspectRatio={gifDimensions.width / gifDimensions.height}
      startBadge={name}
      endBadge={formatDimensions(gifDimensions)}
      background={<Image aria-hidden source={backgroundFrame} blurRadius={20} style={styles.background} />}
    >
      {(size) => (
        <>
          <View aria-hidden style={size}>
            {/* Android's default SurfaceView ignores the frame's rounded corners and draws over screen transitions. */}
            <VideoView
              player={player}
              nativeControls={false}
              contentFit="contain"
              surfaceType="textureView"
              allowsVideoFrameAnalysis={false}
              playsInline
              style={size}
            />
          </View>
          <View style={styles.removeButton}>
            <IconButton icon={X} label={t('picker.remove', { name })} variant="scrim" onPress={onRemove} />
          </View>
        </>
      )}
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, opacity: 0.45 },
  removeButton: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
});
