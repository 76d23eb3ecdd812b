import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useIsTablet } from '@/components/layout/use-is-tablet';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress-ring';
import { ScaledImage } from '@/components/ui/scaled-image';
import { Text } from '@/components/ui/text';
import { TOOL_CATALOG } from '@/features/tool-screen/tool-catalog';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';
import { createThemedStyles } from '@/theme/theme';
import { DURATIONS_MS, RADII, SPACING } from '@/theme/tokens';

import { getPrompt, isCombinedPdf, isItemFinished, type Job } from './job';
import { useJobProgress } from './progress-store';

const TABLET_RING_SIZE = 260;
const PHONE_RING_HEIGHT_RATIO = 0.2;
const RING_STROKE = 6;
const RING_GAP = 8;

/** The whole job's progress, as a ring around the picture that is next to finish. */
export function ProgressSummary({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles();
  const { files } = useServices();
  const isTablet = useIsTablet();
  const windowHeight = useWindowDimensions().height;
  const progress = useJobProgress(job.id) ?? 1;
  const thumbnailPath = (job.items.find((item) => !isItemFinished(item)) ?? job.items.at(-1))?.thumbnailPath;
  const ringSize = isTablet ? TABLET_RING_SIZE : Math.round(windowHeight * PHONE_RING_HEIGHT_RATIO);
  const pictureSize = ringSize - 2 * (RING_STROKE + RING_GAP);
  const doneCount = job.items.filter((item) => item.state === 'done').length;
  const hasSeveralOutputs = job.items.length > 1 && !isCombinedPdf(job);
  const prompt = getPrompt(job);
  return (
    <Card style={[styles.card, isTablet && styles.tabletCard]}>
      <View
        accessible
        role="progressbar"
        aria-label={t('jobs.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        style={styles.progress}
      >
        <ProgressRing progress={progress} size={ringSize} strokeWidth={RING_STROKE}>
          <View aria-hidden style={[styles.picture, { width: pictureSize, height: pictureSize }]}>
            {thumbnailPath ? (
              <ScaledImage uri={files.getUri(thumbnailPath)} transition={DURATIONS_MS.long} />
            ) : (
              <Icon icon={TOOL_CATALOG[job.tool].icon} size={ringSize / 4} color="accent" />
            )}
          </View>
        </ProgressRing>
        <Text variant="pageTitle" isNumeric>
          {formatPercent(progress)}
        </Text>
      </View>
      {hasSeveralOutputs && (
        <Text color="textSecondary" isCentered isNumeric>
          {t('jobs.doneCount', { done: doneCount, total: job.items.length })}
        </Text>
      )}
      {prompt !== undefined && (
        <Text color="textSecondary" isCentered numberOfLines={3}>
          {prompt}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { justifyContent: 'center', gap: SPACING.xs, padding: SPACING.xl },
  tabletCard: { flexGrow: 1 },
  progress: { alignItems: 'center', gap: SPACING.lg },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.capsule,
    backgroundColor: colors.accentFill,
  },
}));
