import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** Fills its parent with a drawing whose unit is the point. */
export function SvgLayer({ children }: { children: ReactNode }): ReactElement {
  // react-native-svg truncates a numeric width and height to whole points, so the parent view sets the size.
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
