import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { isolateText } from '@/i18n/formatters';
import { useIsConnected } from '@/services/api-context';

import type { JobItem } from './job';
import { useJobRunner } from './job-runner-context';

/** Below this window width, in points divided by the font scale, a label would leave the row's text no room. */
const MIN_LABELLED_WIDTH = 360;
/** A longer translation would leave the row's text no room either. */
const MAX_LABEL_LENGTH = 8;

/** Retries one failed file. It is disabled while the device is offline. */
export function RetryItemButton({ jobId, item }: { jobId: string; item: JobItem }): ReactElement {
  const { t } = useTranslation();
  const runner = useJobRunner();
  const { width, fontScale } = useWindowDimensions();
  const label = t('common.retry');
  const accessibilityLabel = t('result.retryFile', { name: isolateText(item.input?.name ?? '') });
  const props = { isDisabled: !useIsConnected(), onPress: () => runner.retryJob(jobId, item.id) };
  return width / fontScale < MIN_LABELLED_WIDTH || label.length > MAX_LABEL_LENGTH ? (
    <IconButton {...props} icon={RotateCw} label={accessibilityLabel} variant="fill" />
  ) : (
    <Button
      {...props}
      label={label}
      accessibilityLabel={accessibilityLabel}
      variant="secondary"
      size="small"
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '40%' } });
