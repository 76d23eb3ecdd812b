import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScaledImage } from '@/components/ui/scaled-image';

/** The `background` of a `PreviewFrame`: a faint blurred copy of the picture in the space that it leaves. */
export function BlurredFill({ uri }: { uri: string }): ReactElement {
  return <ScaledImage aria-hidden uri={uri} blurRadius={40} autoplay={false} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { opacity: 0.45 } });
