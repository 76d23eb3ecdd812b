import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Metric } from '@/components/ui/metric';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import type { QuotaReset } from '@/features/account/use-quota-reset';
import { SPACING } from '@/theme/tokens';

/** The reset time as the main fact, for a user to whom nothing can be sold. */
export function ResetCard({ reset }: { reset: QuotaReset }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ProgressRing progress={reset.progress} size={64} strokeWidth={5}>
        <Icon icon={Clock} size={24} />
      </ProgressRing>
      <View accessible style={styles.texts}>
        <Metric label={t('paywall.resetLabel')} value={reset.time} />
        <Text variant="label" color="textSecondary">
          {t('paywall.resetCountdown', { duration: reset.duration })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
