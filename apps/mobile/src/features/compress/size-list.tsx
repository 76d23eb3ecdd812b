import { computeTargetBytes } from '@pixmill/contract/compress';
import type { CompressOptions } from '@pixmill/contract/options';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FieldLabel } from '@/components/ui/field-label';
import { Text } from '@/components/ui/text';
import type { InputFile } from '@/features/picker/input-file';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

interface SizeListProps {
  files: readonly InputFile[];
  /** Absent while the form is invalid. */
  options: CompressOptions | undefined;
}

/** Lists each file's original size, with its resulting size where the mode determines it. */
export function SizeList({ files, options }: SizeListProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return (
    <Card>
      <FieldLabel label={t('compress.originalSize')} />
      {files.map(({ id, name, sizeBytes }) => {
        const targetBytes = options && computeTargetBytes(options, sizeBytes);
        return (
          <View key={id} accessible style={styles.row}>
            <Text variant="label" weight="500" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
              {name}
            </Text>
            <Text variant="label" color="textSecondary">
              {formatBytes(sizeBytes)}
            </Text>
            {targetBytes !== undefined && targetBytes < sizeBytes && (
              <Text variant="label" weight="500" color="success">
                {t('compress.upTo', { size: formatBytes(targetBytes) })}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  name: { flexGrow: 1, flexBasis: '30%' },
});
