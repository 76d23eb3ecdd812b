import { computePageLayout, type PageLayout, type PageOptions } from '@pixmill/contract/pdf-layout';
import type { Dimensions } from '@pixmill/contract/resize';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { BlurredFill } from '@/components/layout/blurred-fill';
import { PreviewFrame } from '@/components/layout/preview-frame';
import { useIsTablet } from '@/components/layout/use-is-tablet';
import { ScaledImage } from '@/components/ui/scaled-image';
import type { InputFile } from '@/features/picker/input-file';
import { fitDimensions, useAnimatedDimensions } from '@/features/tool-screen/animated-dimensions';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';
import { FLOATING_SHADOW, SPACING } from '@/theme/tokens';

import { getPageImage } from './page-rules';

/** Paper is white in both themes. */
const PAPER_COLOR = '#FFFFFF';
const GUIDE_COLOR = '#B9BBC3';
const BADGE_CLEARANCE = 40;
const STACKED_PAGE_ROTATIONS = ['-4deg', '3deg'];

interface PaperProps {
  uri: string;
  layout: PageLayout;
  bounds: Dimensions;
  /** The number of further pages in the same document. */
  stackedCount: number;
}

function Paper({ uri, layout: { page, marginMm }, bounds, stackedCount }: PaperProps): ReactElement {
  const size = fitDimensions(page, bounds);
  const sizeStyle = useAnimatedDimensions(size);
  return (
    <Animated.View aria-hidden testID="pdf-page" style={[styles.stack, sizeStyle]}>
      {STACKED_PAGE_ROTATIONS.slice(0, stackedCount).map((rotate) => (
        <View key={rotate} style={[styles.paper, styles.stackedPaper, { transform: [{ rotate }] }]} />
      ))}
      <View style={[styles.paper, { padding: (marginMm * size.width) / page.width }]}>
        <View style={styles.printArea}>
          {marginMm > 0 && <View style={styles.guide} />}
          <ScaledImage uri={uri} contentFit="contain" autoplay={false} />
        </View>
      </View>
    </Animated.View>
  );
}

interface PagePreviewProps {
  file: InputFile;
  pageIndex: number;
  pageCount: number;
  options: PageOptions;
  isCombined: boolean;
}

/** Draws the selected page to scale, with the geometry that the server uses. */
export function PagePreview({ file, pageIndex, pageCount, options, isCombined }: PagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions } = useFormatters();
  const isTablet = useIsTablet();
  const uri = useServices().files.getUri(file.path);
  const layout = computePageLayout(getPageImage(file), options);
  const pageSizeMm = { width: Math.round(layout.page.width), height: Math.round(layout.page.height) };
  return (
    // The frame's ratio is fixed, so that the controls below it stay under the finger when the page turns.
    <PreviewFrame
      aspectRatio={isTablet ? 0.8 : 1.2}
      startBadge={t('pdf.page', { number: pageIndex + 1, total: pageCount })}
      endBadge={`${formatDimensions(pageSizeMm)} ${t('common.units.mm')}`}
      background={<BlurredFill uri={uri} />}
    >
      {({ width, height }) => (
        <Paper
          uri={uri}
          layout={layout}
          bounds={{ width: width - 2 * SPACING.xl, height: height - BADGE_CLEARANCE - SPACING.lg }}
          stackedCount={isCombined ? pageCount - 1 : 0}
        />
      )}
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  stack: { marginBottom: BADGE_CLEARANCE - SPACING.lg },
  paper: { position: 'absolute', inset: 0, borderRadius: 2, backgroundColor: PAPER_COLOR, boxShadow: FLOATING_SHADOW },
  stackedPaper: { opacity: 0.7 },
  printArea: { flex: 1 },
  guide: { flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor: GUIDE_COLOR },
});
