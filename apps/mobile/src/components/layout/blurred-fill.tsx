import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** The `background` of a `PreviewFrame`: a faint blurred copy of the picture in the space that it leaves. */
export function BlurredFill({ uri }: { uri: string }): ReactElement {
  return (
    <Image
      aria-hidden
      source={{ uri }}
      blurRadius={40}
      cachePolicy="memory"
      autoplay={false}
      style={[StyleSheet.absoluteFill, styles.fill]}
    />
  );
}

const styles = StyleSheet.create({ fill: { opacity: 0.45 } });
