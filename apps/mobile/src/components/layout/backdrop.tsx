import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { ScaledImage } from '@/components/ui/scaled-image';
import { useTheme } from '@/theme/theme';
import { DURATIONS_MS } from '@/theme/tokens';

/** Tints the top of a page: with a blurred copy of the picture at `uri`, or with the brand's glow. */
export function Backdrop({ uri }: { uri?: string }): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      {uri ? (
        <>
          <ScaledImage uri={uri} blurRadius={60} autoplay={false} transition={DURATIONS_MS.long} />
          {/* Opaque enough to keep the header's secondary text at 4.5:1 over a black or a white picture. */}
          <LinearGradient
            colors={[`${colors.background}B8`, `${colors.background}DB`, colors.background]}
            locations={[0, 0.22, 1]}
            style={StyleSheet.absoluteFill}
          />
        </>
      ) : (
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={gradientId} cx={25} cy={0} r={90} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={colors.glow} />
              <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, start: 0, end: 0, height: 340, overflow: 'hidden', pointerEvents: 'none' },
});
