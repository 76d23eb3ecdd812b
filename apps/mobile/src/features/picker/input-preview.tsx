import type { Dimensions } from '@pixmill/contract/resize';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { BlurredFill } from '@/components/layout/blurred-fill';
import { PreviewFrame } from '@/components/layout/preview-frame';
import { Checkerboard } from '@/components/ui/checkerboard';
import { Icon } from '@/components/ui/icon';
import { ScaledImage } from '@/components/ui/scaled-image';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/tokens';

import { getDimensions } from './get-dimensions';
import type { InputFile } from './input-file';

const UNKNOWN_ASPECT_RATIO = 4 / 3;

interface InputPreviewProps {
  file: InputFile;
  /** Replaces the dimensions in the corner badge. */
  detail?: string;
  /** Draws the picture stretched to these dimensions. */
  outputDimensions?: Dimensions;
}

/** Returns a view with the aspect ratio of `source`, so that its picture is downsampled, and stretches it to `size`. */
function getStretchedStyle(source: Dimensions, size: Dimensions): ViewStyle {
  const scale = Math.max(size.width, size.height) / Math.max(source.width, source.height);
  const width = source.width * scale;
  const height = source.height * scale;
  return { width, height, transform: [{ scaleX: size.width / width }, { scaleY: size.height / height }] };
}

export function InputPreview({ file, detail, outputDimensions }: InputPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions } = useFormatters();
  const uri = useServices().files.getUri(file.path);
  const [failedUri, setFailedUri] = useState<string>();
  const source = getDimensions(file);
  const dimensions = outputDimensions ?? source;
  const mayBeTransparent = file.format !== 'jpg';
  return (
    <PreviewFrame
      aspectRatio={dimensions ? dimensions.width / dimensions.height : UNKNOWN_ASPECT_RATIO}
      startBadge={file.name}
      endBadge={detail ?? (dimensions && formatDimensions(dimensions))}
      background={<BlurredFill uri={uri} />}
    >
      {(size) =>
        uri === failedUri ? (
          <View style={styles.fallback}>
            <Icon icon={ImageOff} size={28} color="textSecondary" />
            <Text variant="label" color="textSecondary" isCentered>
              {t('picker.noPreview')}
            </Text>
          </View>
        ) : (
          <View aria-hidden style={[styles.picture, size]}>
            {mayBeTransparent && <Checkerboard />}
            <View style={source ? getStretchedStyle(source, size) : size}>
              <ScaledImage uri={uri} contentFit="contain" onError={() => setFailedUri(uri)} />
            </View>
          </View>
        )
      }
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
  fallback: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
});
