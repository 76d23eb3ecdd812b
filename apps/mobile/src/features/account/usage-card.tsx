import { computeRemainingUnits, type Quota } from '@pixmill/contract/quota';
import { computeUnitCost } from '@pixmill/contract/tools';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Metric } from '@/components/ui/metric';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

const UNKNOWN_VALUE = '–';

export function UsageCard({ quota, resetText }: { quota: Quota | undefined; resetText?: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const remainingUnits = quota ? computeRemainingUnits(quota) : 0;
  return (
    <Card>
      <View style={styles.metrics}>
        <Metric
          label={t('account.leftToday')}
          value={quota ? formatNumber(remainingUnits) : UNKNOWN_VALUE}
          unit={quota && t('account.ofLimit', { limit: quota.dailyLimit })}
          style={styles.remaining}
        />
        <Metric
          label={t('account.usedToday')}
          value={quota ? formatNumber(quota.usedToday) : UNKNOWN_VALUE}
          style={styles.used}
        />
      </View>
      <ProgressBar progress={quota ? remainingUnits / quota.dailyLimit : 0} color="text" height={6} />
      {resetText && (
        <Text variant="label" color="textSecondary">
          {resetText}
        </Text>
      )}
      <Divider />
      <Text variant="caption" color="textSecondary">
        {t('account.unitsExplained', {
          imageCost: computeUnitCost('convert', 1),
          aiCost: computeUnitCost('ai_edit', 1),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  remaining: { flexGrow: 2, flexShrink: 1 },
  used: { flexGrow: 1, flexShrink: 1 },
});
