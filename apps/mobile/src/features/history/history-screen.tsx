import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoStackArtwork } from '@/components/artwork/photo-stack-artwork';
import { PageTitle, TabFrame, TabScreen, useTabContentPadding } from '@/components/layout/tab-screen';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { getJob, useJobStore } from '@/features/jobs/job-store';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

import { countDaysAgo, type HistoryEntry, listHistoryEntries } from './history-entries';
import { HistoryRow } from './history-row';
import { HistoryTotals } from './history-totals';
import { useDeleteJobs } from './use-delete-jobs';

function DayHeading({ date }: { date: Date }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const relativeNames = [t('history.today'), t('history.yesterday')];
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
      {relativeNames[countDaysAgo(date, new Date())] ?? formatDate(date)}
    </Text>
  );
}

function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useJobStore((state) => state.isLoaded);
  return (
    <TabScreen>
      <PageTitle title={t('common.tabs.History')} />
      {isLoaded && (
        <EmptyState
          artwork={<PhotoStackArtwork kind="images" height={120} />}
          title={t('history.emptyTitle')}
          description={t('history.emptyDescription')}
        >
          <Button label={t('history.emptyAction')} onPress={() => navigation.navigate('convert')} />
        </EmptyState>
      )}
    </TabScreen>
  );
}

function JobList({
  jobIds,
  onDeleteJob,
  onClearAll,
}: {
  jobIds: string[];
  onDeleteJob: (jobId: string) => void;
  onClearAll: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const padding = useTabContentPadding();
  // Only `createdAt` is read, which never changes, so a running job does not rebuild the list.
  const entries = useMemo(() => listHistoryEntries(jobIds.flatMap((jobId) => getJob(jobId) ?? [])), [jobIds]);
  const renderEntry = useCallback(
    ({ item }: { item: HistoryEntry }) =>
      item.type === 'heading' ? (
        <DayHeading date={item.date} />
      ) : (
        <HistoryRow jobId={item.key} isFirst={item.isFirst} isLast={item.isLast} onRequestDelete={onDeleteJob} />
      ),
    [onDeleteJob],
  );
  return (
    <TabFrame>
      <FlashList
        data={entries}
        renderItem={renderEntry}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        // A new job belongs at the top of the visible list.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <View style={styles.header}>
            <PageTitle
              title={t('common.tabs.History')}
              action={<Button label={t('history.clearAll')} variant="surface" size="small" onPress={onClearAll} />}
            />
            <HistoryTotals />
          </View>
        }
      />
    </TabFrame>
  );
}

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const jobIds = useJobStore((state) => state.jobIds);
  const deleteJobs = useDeleteJobs();
  const [isClearing, setIsClearing] = useState(false);
  const [jobIdToDelete, setJobIdToDelete] = useState<string>();
  return (
    <>
      {jobIds.length === 0 ? (
        <EmptyHistory />
      ) : (
        <JobList jobIds={jobIds} onDeleteJob={setJobIdToDelete} onClearAll={() => setIsClearing(true)} />
      )}
      <ConfirmSheet
        isOpen={isClearing}
        title={t('history.clearTitle')}
        description={t('history.clearDescription')}
        confirmLabel={t('history.clearAll')}
        onConfirm={() => deleteJobs(jobIds)}
        onClose={() => setIsClearing(false)}
      />
      <ConfirmSheet
        isOpen={jobIdToDelete !== undefined}
        title={t('history.deleteTitle')}
        description={t('history.deleteDescription')}
        confirmLabel={t('common.delete')}
        onConfirm={() => jobIdToDelete && deleteJobs([jobIdToDelete])}
        onClose={() => setJobIdToDelete(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
});
