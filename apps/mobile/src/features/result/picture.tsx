import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Checkerboard } from '@/components/ui/checkerboard';
import { useServices } from '@/services/services-context';

interface PictureProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling' | 'onError'> {
  /** A storage path, whose extension is the file's format. */
  path: string;
}

/** Fills its parent with a stored picture, on a checkerboard if it can be transparent. An animation plays. */
export function Picture({ path, contentFit = 'contain', ...imageProps }: PictureProps): ReactElement {
  const uri = useServices().files.getUri(path);
  return (
    <>
      {!path.endsWith('.jpg') && <Checkerboard />}
      <Image
        source={{ uri }}
        contentFit={contentFit}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </>
  );
}
