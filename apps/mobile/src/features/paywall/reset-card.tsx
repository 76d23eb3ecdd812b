import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Metric } from '@/components/ui/metric';
import { ProgressRing } from '@/components/ui/progress-ring';
import type { QuotaReset } from '@/features/account/use-quota-reset';
import { SPACING } from '@/theme/tokens';

/** The reset time as the main fact, for a user to whom nothing can be sold. */
export function ResetCard({ reset }: { reset: QuotaReset }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ProgressRing progress={reset.progress} size={56} strokeWidth={5}>
        <Icon icon={Clock} size={22} />
      </ProgressRing>
      <Metric
        label={t('paywall.resetLabel')}
        value={reset.time}
        unit={t('paywall.resetCountdown', { duration: reset.duration })}
        style={styles.metric}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  metric: { flex: 1 },
});
