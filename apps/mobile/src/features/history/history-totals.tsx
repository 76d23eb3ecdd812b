import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '@/components/ui/card';
import { Metric } from '@/components/ui/metric';
import { useJobStore } from '@/features/jobs/job-store';
import { useFormatters } from '@/i18n/use-formatters';

import { computeTotals } from './history-entries';

export function HistoryTotals(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, splitBytes } = useFormatters();
  const { savedBytes, outputCount } = useJobStore(useShallow((state) => computeTotals(Object.values(state.jobsById))));
  return (
    <Card style={styles.card}>
      {savedBytes > 0 && <Metric label={t('history.smallerBy')} {...splitBytes(savedBytes)} style={styles.metric} />}
      <Metric label={t('history.filesMade')} value={formatNumber(outputCount)} style={styles.metric} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  metric: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
