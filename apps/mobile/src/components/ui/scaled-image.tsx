import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface ScaledImageProps extends Omit<ImageProps, 'source' | 'contentFit'> {
  uri: string;
  /** Android does not downsample an image with the other modes. */
  contentFit?: 'cover' | 'contain';
}

/**
 * Fills its parent with a local picture that is decoded at the size of the view. By default iOS decodes, blurs and
 * caches every pixel, which is 195 MB for a 48 megapixel photo.
 */
export function ScaledImage({ uri, style, ...props }: ScaledImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      enforceEarlyResizing
      cachePolicy="memory"
      style={[StyleSheet.absoluteFill, style]}
      {...props}
    />
  );
}
