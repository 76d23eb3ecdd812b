import type { ReactElement } from 'react';

import { Backdrop } from '@/components/layout/backdrop';
import { useServices } from '@/services/services-context';

/** Tints the page with the thumbnail at the storage path `thumbnailPath`, or with the brand's glow without one. */
export function JobBackdrop({ thumbnailPath }: { thumbnailPath: string | undefined }): ReactElement {
  const { files } = useServices();
  return <Backdrop uri={thumbnailPath && files.getUri(thumbnailPath)} />;
}
