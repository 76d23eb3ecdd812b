import { isAiTool } from '@pixmill/contract/tools';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Thumbnail } from '@/components/ui/thumbnail';
import { getErrorMessage } from '@/features/jobs/error-message';
import { getFailedItems, getPrompt, getThumbnailPath, isCombinedPdf, type Job } from '@/features/jobs/job';
import { JobBackdrop } from '@/features/jobs/job-backdrop';
import { useJobRunner } from '@/features/jobs/job-runner-context';
import { getJobTitle } from '@/features/jobs/job-title';
import { TOOL_CATALOG } from '@/features/tool-screen/tool-catalog';
import { useIsConnected } from '@/services/api-context';
import { useServices } from '@/services/services-context';
import { createThemedStyles } from '@/theme/theme';
import { FLOATING_SHADOW, RADII, SPACING } from '@/theme/tokens';

import { FailureCard } from './failure-card';
import { JobMenu } from './job-menu';
import { OfflineBanner } from './offline-banner';
import { useFileReuse } from './use-file-reuse';

function OutcomeArtwork({ job }: { job: Job }): ReactElement {
  const styles = useStyles();
  const { files } = useServices();
  const thumbnailPath = getThumbnailPath(job);
  const isCancelled = job.state === 'cancelled';
  return (
    <View>
      <View style={styles.photo}>
        <Thumbnail
          uri={thumbnailPath && files.getUri(thumbnailPath)}
          size={job.items.length > 1 && !isCancelled ? 88 : 128}
          fallbackIcon={TOOL_CATALOG[job.tool].icon}
        />
      </View>
      <View style={[styles.badge, !isCancelled && styles.dangerBadge]}>
        <Icon icon={isCancelled ? Ban : CircleAlert} size={22} color="surface" />
      </View>
    </View>
  );
}

function FailureFooter({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runner = useJobRunner();
  const isConnected = useIsConnected();
  const { reopenTool } = useFileReuse();
  const errorCodes = getFailedItems(job).map((item) => item.errorCode);
  const reopen = (): void => void reopenTool(job);

  // The same prompt would be refused again.
  if (errorCodes.includes('CONTENT_REFUSED'))
    return <Button label={t('result.tryAgain')} icon={RotateCw} onPress={reopen} />;
  const hasItemButtons = errorCodes.length > 1 && !isCombinedPdf(job);
  return (
    <>
      <OfflineBanner />
      <Button
        label={hasItemButtons ? t('result.retryAll') : t('common.retry')}
        icon={RotateCw}
        isDisabled={!isConnected}
        onPress={() => runner.retryJob(job.id)}
      />
      {errorCodes.includes('QUOTA') ? (
        <Button
          label={t('result.seePlans')}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('Paywall')}
        />
      ) : (
        <Button
          label={isAiTool(job.tool) ? t('result.editPrompt') : t('result.changeOptions')}
          variant="plain"
          size="small"
          onPress={reopen}
        />
      )}
    </>
  );
}

/** The Result of a job that failed or was cancelled before it had an output. */
export function EmptyResult({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isCancelled = job.state === 'cancelled';
  const listsFiles = !isCancelled && job.items.length > 1;
  const prompt = getPrompt(job);

  function getDescription(): string {
    if (isCancelled) return t('result.cancelledDescription');
    if (!listsFiles) return getErrorMessage(t, job.items[0]?.errorCode);
    return isCombinedPdf(job) ? t('result.pdfNotCreated') : t('result.originalsUnchanged');
  }

  return (
    <Screen
      title={getJobTitle(t, job)}
      subtitle={job.items.length > 1 ? t('common.fileCount', { count: job.items.length }) : undefined}
      actions={<JobMenu jobId={job.id} />}
      backdrop={<JobBackdrop thumbnailPath={getThumbnailPath(job)} />}
      footer={
        isCancelled ? (
          <Button label={t('common.done')} variant="surface" onPress={() => navigation.goBack()} />
        ) : (
          <FailureFooter job={job} />
        )
      }
    >
      <EmptyState
        artwork={<OutcomeArtwork job={job} />}
        title={isCancelled ? t('history.cancelled') : t('result.failedTitle')}
        description={getDescription()}
      >
        {prompt !== undefined && (
          <Text variant="label" isCentered numberOfLines={4} style={styles.prompt}>
            {prompt}
          </Text>
        )}
      </EmptyState>
      {listsFiles && <FailureCard job={job} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: {
    padding: 6,
    borderRadius: RADII.thumbnail + 6,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
    transform: [{ rotate: '-4deg' }],
  },
  badge: {
    position: 'absolute',
    bottom: -SPACING.sm,
    end: -SPACING.lg,
    padding: SPACING.sm,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: RADII.capsule,
    backgroundColor: colors.textSecondary,
  },
  dangerBadge: { backgroundColor: colors.danger },
  prompt: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
}));
