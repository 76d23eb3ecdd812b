import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { Thumbnail } from './thumbnail';
import { Touchable } from './touchable';

const THUMBNAIL_SIZE = 52;

interface SelectableThumbnailProps {
  uri: string | undefined;
  /** The accessibility label, usually the file name. */
  label: string;
  isSelected: boolean;
  onPress: () => void;
  fallbackIcon?: LucideIcon;
}

/** One file of a thumbnail strip: 60 points square with its selection ring. */
export function SelectableThumbnail({
  uri,
  label,
  isSelected,
  onPress,
  fallbackIcon,
}: SelectableThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && { borderColor: colors.text }]}
    >
      <Thumbnail uri={uri} size={THUMBNAIL_SIZE} fallbackIcon={fallbackIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.field },
});
