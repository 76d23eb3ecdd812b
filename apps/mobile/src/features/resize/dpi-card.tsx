import { DPI_RANGE } from '@pixmill/contract/limits';
import { MM_PER_INCH } from '@pixmill/contract/pdf-layout';
import type { Dimensions } from '@pixmill/contract/resize';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { FieldLabel } from '@/components/ui/field-label';
import { NumberField } from '@/components/ui/number-field';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/tokens';

interface DpiCardProps {
  value: number | undefined;
  onChange: (dpi: number | undefined) => void;
  isInvalid: boolean;
  /** The output size of the selected image. */
  output: Dimensions | undefined;
}

export function DpiCard({ value, onChange, isInvalid, output }: DpiCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions } = useFormatters();
  const usesInches = useServices().device.getRegionCode() === 'US';

  function formatPrintSize({ width, height }: Dimensions, dpi: number): string {
    const unitsPerPixel = (usesInches ? 1 : MM_PER_INCH / 10) / dpi;
    const size = formatDimensions({ width: width * unitsPerPixel, height: height * unitsPerPixel });
    return `${size}\u00A0${usesInches ? t('common.units.inches') : t('common.units.cm')}`;
  }

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.field}>
          <NumberField
            label={t('resize.dpi')}
            unit={t('common.units.dpi')}
            value={value}
            onChange={onChange}
            isInvalid={isInvalid}
          />
        </View>
        {output && value !== undefined && !isInvalid && (
          <View accessible style={styles.printSize}>
            <FieldLabel label={t('resize.printSize')} />
            <Text weight="500">{formatPrintSize(output, value)}</Text>
          </View>
        )}
      </View>
      <FieldError message={isInvalid ? t('common.rangeError', { ...DPI_RANGE }) : undefined} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.md },
  field: { flexGrow: 1, minWidth: 124, maxWidth: '100%' },
  printSize: { flexGrow: 1, maxWidth: '100%', gap: SPACING.md },
});
