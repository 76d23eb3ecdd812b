import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Metric } from '@/components/ui/metric';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import {
  isCombinedPdf,
  isInputReplaced,
  type Job,
  type JobItem,
  type JobOutput,
  sumJobSizes,
} from '@/features/jobs/job';
import { getDimensions } from '@/features/picker/get-dimensions';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

interface SizeCardProps {
  job: Job;
  item: JobItem;
  output: JobOutput;
}

/** The sizes before and after, with the output's name, format and dimensions. */
export function SizeCard({ job, item, output }: SizeCardProps): ReactElement {
  const { t } = useTranslation();
  const { splitBytes, formatChange, formatDimensions, joinDetails } = useFormatters();
  const inputBytes = isCombinedPdf(job) ? sumJobSizes(job).inputBytes : item.input?.sizeBytes;
  const showsSavings = isInputReplaced(job) && inputBytes !== undefined && output.sizeBytes < inputBytes;
  const dimensions = output.format === 'pdf' ? undefined : getDimensions(output);
  const details = joinDetails(
    output.format.toUpperCase(),
    isCombinedPdf(job) && t('history.pageCount', { count: job.items.length }),
    dimensions && formatDimensions(dimensions),
    output.notices.includes('location_removed') && t('notices.locationRemoved'),
  );

  return (
    <Card>
      {inputBytes ? (
        <View style={styles.metrics}>
          <Metric label={t('result.before')} {...splitBytes(inputBytes)} color="textSecondary" style={styles.metric} />
          <Metric label={t('result.after')} {...splitBytes(output.sizeBytes)} style={styles.metric} />
          {isInputReplaced(job) && (
            <Text
              variant="heading"
              color={showsSavings ? 'success' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
              style={styles.change}
            >
              {formatChange(inputBytes, output.sizeBytes)}
            </Text>
          )}
        </View>
      ) : (
        <Metric label={t('result.size')} {...splitBytes(output.sizeBytes)} />
      )}
      {showsSavings && <ProgressBar progress={output.sizeBytes / inputBytes} color="success" />}
      <View style={styles.details}>
        <Text variant="label" weight="500" numberOfLines={1} ellipsizeMode="middle">
          {output.name}
        </Text>
        <Text variant="label" color="textSecondary">
          {details}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: SPACING.md },
  metric: { flexGrow: 1 },
  change: { paddingBottom: SPACING.xs },
  details: { gap: 2 },
});
