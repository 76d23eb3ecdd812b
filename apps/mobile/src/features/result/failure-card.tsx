import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { getErrorMessage } from '@/features/jobs/error-message';
import { ItemRow } from '@/features/jobs/item-row';
import { getFailedItems, isCombinedPdf, type Job } from '@/features/jobs/job';
import { useJobRunner } from '@/features/jobs/job-runner-context';
import { RetryItemButton } from '@/features/jobs/retry-item-button';
import { useIsConnected } from '@/services/api-context';
import { SPACING } from '@/theme/tokens';

/** Lists the failed files under their reasons, each with Retry. */
export function FailureCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const runner = useJobRunner();
  const isConnected = useIsConnected();
  const failedItems = getFailedItems(job);
  const reasons = [...new Set(failedItems.map((item) => getErrorMessage(t, item.errorCode)))];
  const canRetryItems = !isCombinedPdf(job);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" color="danger" style={styles.shrinking}>
          {t('result.failedCount', { count: failedItems.length })}
        </Text>
        {job.state === 'partial' && failedItems.length > 1 && (
          <Button
            label={t('result.retryAll')}
            icon={RotateCw}
            variant="secondary"
            size="small"
            isDisabled={!isConnected}
            onPress={() => runner.retryJob(job.id)}
          />
        )}
      </View>
      {reasons.map((reason, index) => (
        <Fragment key={reason}>
          {index > 0 && <Divider />}
          <View style={index > 0 && styles.laterGroup}>
            <Text variant="label" color="textSecondary">
              {reason}
            </Text>
            {failedItems
              .filter((item) => getErrorMessage(t, item.errorCode) === reason)
              .map((item) => (
                <ItemRow
                  key={item.id}
                  item={item}
                  title={item.input?.name ?? ''}
                  accessory={canRetryItems && <RetryItemButton jobId={job.id} item={item} />}
                />
              ))}
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  shrinking: { flexShrink: 1 },
  laterGroup: { paddingTop: SPACING.sm },
});
