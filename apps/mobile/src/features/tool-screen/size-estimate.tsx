import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Metric } from '@/components/ui/metric';
import { useFormatters } from '@/i18n/use-formatters';

export function SizeEstimate({ sizeBytes, style }: { sizeBytes: number; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const { splitBytes } = useFormatters();
  return <Metric label={t('pdf.approximateSize')} {...splitBytes(sizeBytes)} style={style} />;
}
