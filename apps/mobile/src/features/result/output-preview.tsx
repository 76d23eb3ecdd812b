import { isImageInputFormat } from '@pixmill/contract/formats';
import type { Dimensions } from '@pixmill/contract/resize';
import FileIcon from 'lucide-react-native/icons/file';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BlurredFill } from '@/components/layout/blurred-fill';
import { PreviewFrame } from '@/components/layout/preview-frame';
import { Icon } from '@/components/ui/icon';
import { MediaBadge } from '@/components/ui/media-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { JobItem, JobOutput } from '@/features/jobs/job';
import { getDimensions } from '@/features/picker/get-dimensions';
import { useServices } from '@/services/services-context';
import { createThemedStyles } from '@/theme/theme';
import { FLOATING_SHADOW, RADII, SPACING } from '@/theme/tokens';

import { CompareView } from './compare-view';
import { canDraw } from './output-formats';
import { Picture } from './picture';
import { ZoomViewer } from './zoom-viewer';

const UNKNOWN_DIMENSIONS: Dimensions = { width: 1600, height: 1200 };
/** Beyond this relative difference of aspect ratios, the two sides of a divider would not line up. */
const MAX_ASPECT_DIFFERENCE = 0.03;

function getAspectRatio({ width, height }: Dimensions): number {
  return width / height;
}

function getInputPicturePath({ input, hasInputFile, previewPath }: JobItem): string | undefined {
  if (!input || !isImageInputFormat(input.format)) return undefined;
  return hasInputFile ? input.path : previewPath;
}

function FormatBadge({ output }: { output: JobOutput }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.formatBadge}>
      <Icon icon={FileIcon} />
      <Text variant="heading" maxFontSizeMultiplier={1.3}>
        {output.format.toUpperCase()}
      </Text>
    </View>
  );
}

interface OutputPreviewProps {
  item: JobItem;
  output: JobOutput;
  /** The largest share of a phone's window height that the preview takes. */
  maxHeightRatio: number;
}

/** Shows an output: against its input where they line up, and as the input with a badge if it cannot be drawn. */
export function OutputPreview({ item, output, maxHeightRatio }: OutputPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  const [failedPaths, setFailedPaths] = useState<string[]>([]);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  const inputPicturePath = getInputPicturePath(item);
  const beforePath = inputPicturePath && !failedPaths.includes(inputPicturePath) ? inputPicturePath : undefined;
  const isDrawable = canDraw(output) && !failedPaths.includes(output.path);
  const inputDimensions = getDimensions(item.input);
  const dimensions = (isDrawable ? getDimensions(output) : undefined) ?? inputDimensions ?? UNKNOWN_DIMENSIONS;
  const aspectRatio = getAspectRatio(dimensions);
  const isAligned = Math.abs(getAspectRatio(inputDimensions ?? dimensions) / aspectRatio - 1) <= MAX_ASPECT_DIFFERENCE;
  const openViewer = (): void => setIsViewerOpen(true);

  function renderPicture(path: string): ReactElement {
    return <Picture path={path} contentFit="cover" onError={() => setFailedPaths((paths) => [...paths, path])} />;
  }

  function renderContent(size: Dimensions): ReactElement {
    if (!isDrawable) {
      return (
        <View style={[styles.centered, size]}>
          {beforePath && renderPicture(beforePath)}
          <FormatBadge output={output} />
        </View>
      );
    }
    return (
      <>
        {beforePath && isAligned ? (
          <>
            <CompareView
              size={size}
              before={renderPicture(beforePath)}
              after={renderPicture(output.path)}
              onTap={openViewer}
            />
            <View aria-hidden style={styles.sideLabels}>
              <MediaBadge label={t('result.before')} />
              <MediaBadge label={t('result.after')} />
            </View>
          </>
        ) : (
          <Pressable aria-hidden onPress={openViewer} style={size}>
            {renderPicture(output.path)}
          </Pressable>
        )}
        <Touchable aria-label={t('result.viewFullScreen')} onPress={openViewer} style={styles.viewerTarget}>
          <View style={styles.viewerBadge}>
            <Icon icon={Maximize} size={15} color="onScrim" />
          </View>
        </Touchable>
      </>
    );
  }

  return (
    <>
      <PreviewFrame
        aspectRatio={aspectRatio}
        maxHeightRatio={maxHeightRatio}
        background={item.thumbnailPath && <BlurredFill uri={files.getUri(item.thumbnailPath)} />}
      >
        {renderContent}
      </PreviewFrame>
      {isViewerOpen && <ZoomViewer output={output} dimensions={dimensions} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  formatBadge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  sideLabels: {
    position: 'absolute',
    top: SPACING.sm,
    start: SPACING.sm,
    end: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  viewerTarget: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  viewerBadge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.scrim,
  },
}));
