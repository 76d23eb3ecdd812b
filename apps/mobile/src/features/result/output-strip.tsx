import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SelectableThumbnail } from '@/components/ui/selectable-thumbnail';
import type { JobItem } from '@/features/jobs/job';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/tokens';

interface OutputStripProps {
  items: JobItem[];
  selectedItemId: string;
  onSelect: (itemId: string) => void;
}

export function OutputStrip({ items, selectedItemId, onSelect }: OutputStripProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label={t('result.files')} style={styles.row}>
        {items.map(({ id, output, thumbnailPath }) => (
          <SelectableThumbnail
            key={id}
            uri={thumbnailPath && files.getUri(thumbnailPath)}
            label={output?.name ?? ''}
            isSelected={id === selectedItemId}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginVertical: -2 },
  row: { flexDirection: 'row', gap: SPACING.xs },
});
