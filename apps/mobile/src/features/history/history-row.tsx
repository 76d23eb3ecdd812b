import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { Touchable } from '@/components/ui/touchable';
import { getThumbnailPath, isJobActive, type Job } from '@/features/jobs/job';
import { useJob } from '@/features/jobs/job-store';
import { TOOL_CATALOG } from '@/features/tool-screen/tool-catalog';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { describeJob } from './describe-job';
import { SwipeToDelete } from './swipe-to-delete';
import { useDeleteJobs } from './use-delete-jobs';

const THUMBNAIL_SIZE = 54;

interface HistoryRowProps {
  jobId: string;
  /** Whether the row starts or ends its day's card. */
  isFirst: boolean;
  isLast: boolean;
  /** Asks before deleting; the alternative to the swipe. */
  onRequestDelete: (jobId: string) => void;
}

function RowContent({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const { files } = useServices();
  const { title, detail, status } = describeJob(job, t, formatters);
  const thumbnailPath = getThumbnailPath(job);
  return (
    <>
      <Thumbnail
        uri={thumbnailPath && files.getUri(thumbnailPath)}
        size={THUMBNAIL_SIZE}
        fallbackIcon={TOOL_CATALOG[job.tool].icon}
      />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text weight="500" style={styles.shrinkable}>
            {title}
          </Text>
          <Text variant="label" weight={status.color === 'textSecondary' ? '400' : '500'} color={status.color}>
            {status.label}
          </Text>
        </View>
        <View style={styles.detailLine}>
          <Text
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.shrinkable}
          >
            {detail}
          </Text>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {`\u00A0·\u00A0${formatters.formatTime(new Date(job.createdAt))}`}
          </Text>
        </View>
      </View>
    </>
  );
}

export const HistoryRow = memo(function HistoryRow({
  jobId,
  isFirst,
  isLast,
  onRequestDelete,
}: HistoryRowProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const deleteJobs = useDeleteJobs();
  const job = useJob(jobId);
  if (!job) return null;

  return (
    <View style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]}>
      {!isFirst && (
        <View style={styles.divider}>
          <Divider startInset={THUMBNAIL_SIZE + 2 * SPACING.md} />
        </View>
      )}
      <SwipeToDelete itemId={jobId} onDelete={() => deleteJobs([jobId])}>
        {(isSwiped) => (
          <Touchable
            testID="history-row"
            onPress={() => !isSwiped && navigation.navigate(isJobActive(job) ? 'JobProgress' : 'Result', { jobId })}
            onLongPress={() => !isSwiped && onRequestDelete(jobId)}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={() => onRequestDelete(jobId)}
            style={styles.row}
          >
            <RowContent job={job} />
          </Touchable>
        )}
      </SwipeToDelete>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: 'hidden', backgroundColor: colors.surface },
  firstCard: { borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  lastCard: { borderBottomStartRadius: RADII.card, borderBottomEndRadius: RADII.card },
  divider: { paddingEnd: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md, paddingEnd: SPACING.lg },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  detailLine: { flexDirection: 'row' },
  shrinkable: { flexShrink: 1 },
}));
