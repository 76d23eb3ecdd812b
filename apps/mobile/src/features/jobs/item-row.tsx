import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/tokens';

import type { JobItem } from './job';

const THUMBNAIL_SIZE = 48;
export const ITEM_TEXT_INSET = THUMBNAIL_SIZE + SPACING.md;

interface ItemRowProps {
  item: JobItem;
  title: string;
  fallbackIcon?: LucideIcon;
  accessory: ReactNode;
  /** Below the title. */
  children?: ReactNode;
}

/** One file of a job, in a list. */
export function ItemRow({ item, title, fallbackIcon, accessory, children }: ItemRowProps): ReactElement {
  const { files } = useServices();
  return (
    <View style={styles.row}>
      <Thumbnail
        uri={item.thumbnailPath && files.getUri(item.thumbnailPath)}
        size={THUMBNAIL_SIZE}
        fallbackIcon={fallbackIcon}
      />
      <View accessible style={styles.texts}>
        <Text weight="500" numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {children}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm + 2 },
  texts: { flex: 1 },
});
