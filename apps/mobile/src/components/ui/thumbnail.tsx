import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { Icon } from './icon';
import { ScaledImage } from './scaled-image';

interface ThumbnailProps {
  uri: string | undefined;
  size: number;
  /** Shown if there is no `uri` or the device cannot decode it. */
  fallbackIcon?: LucideIcon;
}

/** A decorative square crop of a picture. */
export function Thumbnail({ uri, size, fallbackIcon = ImageIcon }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri && uri !== failedUri ? (
        <ScaledImage uri={uri} recyclingKey={uri} autoplay={false} onError={() => setFailedUri(uri)} />
      ) : (
        <Icon icon={fallbackIcon} size={size * 0.42} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.fill,
  },
}));
