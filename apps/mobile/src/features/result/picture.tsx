import type { ComponentProps, ReactElement } from 'react';

import { Checkerboard } from '@/components/ui/checkerboard';
import { ScaledImage } from '@/components/ui/scaled-image';
import { useServices } from '@/services/services-context';

interface PictureProps extends Omit<ComponentProps<typeof ScaledImage>, 'uri'> {
  /** A storage path, whose extension is the file's format. */
  path: string;
}

/** Fills its parent with a stored picture, on a checkerboard if it can be transparent. An animation plays. */
export function Picture({ path, contentFit = 'contain', ...imageProps }: PictureProps): ReactElement {
  const uri = useServices().files.getUri(path);
  return (
    <>
      {!path.endsWith('.jpg') && <Checkerboard />}
      <ScaledImage uri={uri} contentFit={contentFit} {...imageProps} />
    </>
  );
}
