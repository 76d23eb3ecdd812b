import { type Aspect, ASPECT_SHAPES } from '@pixmill/contract/aspects';
import type { Dimensions } from '@pixmill/contract/resize';
import { LinearGradient } from 'expo-linear-gradient';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { Landscape } from '@/components/artwork/landscape';
import { PreviewFrame } from '@/components/layout/preview-frame';
import { useIsTablet } from '@/components/layout/use-is-tablet';
import { Icon } from '@/components/ui/icon';
import { fitDimensions, useAnimatedDimensions } from '@/features/tool-screen/animated-dimensions';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { FLOATING_SHADOW, RADII } from '@/theme/tokens';

const BACK_CARDS = [
  { palette: 'lagoon', side: -1 },
  { palette: 'dusk', side: 1 },
] as const;

/** The part of the 100 x 100 artwork that lies inside its own rounded corners. */
const ARTWORK_BOUNDS = { width: 88, height: 88 };

function Picture({
  aspect,
  palette,
}: {
  aspect: Aspect;
  palette: ComponentProps<typeof Landscape>['palette'];
}): ReactElement {
  const styles = useStyles();
  const { width, height } = fitDimensions(ASPECT_SHAPES[aspect], ARTWORK_BOUNDS);
  // Right of and above the centre, so that every shape contains the sun.
  const viewBox = [(100 - width) * 0.7, (100 - height) * 0.4, width, height].join(' ');
  return (
    <View style={styles.picture}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="xMidYMid slice">
        <Landscape x={50} y={50} size={100} palette={palette} />
      </Svg>
    </View>
  );
}

function PictureStack({ aspect, bounds }: { aspect: Aspect; bounds: Dimensions }): ReactElement {
  const styles = useStyles();
  const size = fitDimensions(ASPECT_SHAPES[aspect], { width: bounds.width * 0.62, height: bounds.height * 0.76 });
  const sizeStyle = useAnimatedDimensions(size);
  return (
    <Animated.View aria-hidden style={sizeStyle}>
      {BACK_CARDS.map(({ palette, side }) => (
        <View
          key={palette}
          style={[
            styles.card,
            { transform: [{ translateX: side * bounds.width * 0.19 }, { rotate: `${side * 9}deg` }, { scale: 0.74 }] },
          ]}
        >
          <Picture aspect={aspect} palette={palette} />
        </View>
      ))}
      <View style={styles.card}>
        <Picture aspect={aspect} palette="sunset" />
      </View>
      <View style={styles.badge}>
        <Icon icon={Sparkles} size={16} color="surface" />
      </View>
    </Animated.View>
  );
}

/** Artwork in the shape of the picture that will be created. */
export function AspectPreview({ aspect }: { aspect: Aspect }): ReactElement {
  const { colors } = useTheme();
  return (
    <PreviewFrame
      aspectRatio={useIsTablet() ? 1.15 : 1.8}
      background={<LinearGradient colors={[colors.accentFill, colors.fill]} style={StyleSheet.absoluteFill} />}
    >
      {(bounds) => <PictureStack aspect={aspect} bounds={bounds} />}
    </PreviewFrame>
  );
}

const CARD_BORDER = 3;

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    inset: 0,
    padding: CARD_BORDER,
    borderRadius: RADII.field,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  picture: { flex: 1, overflow: 'hidden', borderRadius: RADII.field - CARD_BORDER },
  badge: {
    position: 'absolute',
    top: -10,
    end: -10,
    padding: 7,
    borderWidth: 2,
    borderColor: colors.raised,
    borderRadius: RADII.capsule,
    backgroundColor: colors.text,
  },
}));
