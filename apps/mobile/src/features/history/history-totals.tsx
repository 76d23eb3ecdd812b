import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Card } from '@/components/ui/card';
import { Metric } from '@/components/ui/metric';
import { useJobStore } from '@/features/jobs/job-store';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

import { computeTotals } from './history-entries';

export function HistoryTotals(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, splitBytes } = useFormatters();
  const { savedBytes, outputCount } = useJobStore(useShallow((state) => computeTotals(Object.values(state.jobsById))));
  return (
    <Card>
      {/* Yoga resolves a percentage `minWidth` against the row's parent, so the row has no padding of its own. */}
      <View style={styles.row}>
        {savedBytes > 0 && <Metric label={t('history.smallerBy')} {...splitBytes(savedBytes)} style={styles.metric} />}
        <Metric label={t('history.filesMade')} value={formatNumber(outputCount)} style={styles.metric} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  metric: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
