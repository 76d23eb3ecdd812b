import type { Dimensions } from '@pixmill/contract/resize';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MediaBadge } from '@/components/ui/media-badge';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { useIsTablet } from './use-is-tablet';

const FRAME_PADDING = SPACING.sm;
const MIN_HEIGHT = 150;
/** The height that a tablet's header and thumbnail strip need; the frame takes the rest of its column. */
const TABLET_RESERVED_HEIGHT = 330;
/** A picture may exceed the maximum height by this factor, which looks better than thin bars at its sides. */
const HEIGHT_TOLERANCE = 1.15;

interface PreviewFrameProps {
  /** Width divided by height of the content. */
  aspectRatio: number;
  /** The largest share of a phone's window height that the frame takes. */
  maxHeightRatio?: number;
  /** Badges in the bottom corners. */
  startBadge?: string;
  endBadge?: string;
  /** Fills the space that the content leaves. */
  background?: ReactNode;
  /** Receives the largest size with `aspectRatio` that fits, and is centred. */
  children: (size: Dimensions) => ReactNode;
}

/** The card that shows a whole picture, page or video, never cropped. */
export function PreviewFrame({
  aspectRatio,
  maxHeightRatio = 0.27,
  startBadge,
  endBadge,
  background,
  children,
}: PreviewFrameProps): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const isTablet = useIsTablet();
  const maxHeight = isTablet ? window.height - TABLET_RESERVED_HEIGHT : window.height * maxHeightRatio;
  // A phone's width is the first estimate, so that the content below does not move after the first layout.
  const [width, setWidth] = useState(window.width - 2 * (SPACING.lg + FRAME_PADDING));
  const fullWidthHeight = width / aspectRatio;
  const contentHeight =
    fullWidthHeight <= maxHeight * HEIGHT_TOLERANCE
      ? fullWidthHeight
      : Math.min(fullWidthHeight, Math.max(maxHeight, MIN_HEIGHT));
  return (
    <View style={styles.frame}>
      <View
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        style={[styles.viewport, { height: Math.max(contentHeight, isTablet ? maxHeight : MIN_HEIGHT) }]}
      >
        {background}
        {children({ width: contentHeight * aspectRatio, height: contentHeight })}
        <View style={styles.badges}>
          {startBadge ? <MediaBadge label={startBadge} style={styles.startBadge} /> : <View />}
          {endBadge && <MediaBadge label={endBadge} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { padding: FRAME_PADDING, borderRadius: RADII.card, backgroundColor: colors.surface },
  viewport: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card - FRAME_PADDING,
    backgroundColor: colors.fill,
  },
  badges: {
    position: 'absolute',
    start: SPACING.sm,
    end: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
  startBadge: { flexShrink: 1 },
}));
