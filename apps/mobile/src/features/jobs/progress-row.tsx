import type { ToolId } from '@pixmill/contract/tools';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { TOOL_CATALOG } from '@/features/tool-screen/tool-catalog';
import { useFormatters } from '@/i18n/use-formatters';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { getErrorMessage } from './error-message';
import { ItemRow } from './item-row';
import { hasItemFailed, type JobItem } from './job';
import { useItemFraction } from './progress-store';
import { RetryItemButton } from './retry-item-button';

const ICON_SIZE = 22;

interface ProgressRowProps {
  jobId: string;
  tool: ToolId;
  item: JobItem;
  /** False for a page of a combined PDF, which is retried as a whole. */
  isRetryable: boolean;
}

/** Subscribes to its own item's progress, so that an upload renders one row and not the list. */
export const ProgressRow = memo(function ProgressRow({
  jobId,
  tool,
  item,
  isRetryable,
}: ProgressRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBytes, formatPercent, joinDetails } = useFormatters();
  const fraction = useItemFraction(jobId, item.id);
  const state = item.state === 'failed' && !hasItemFailed(item) ? 'queued' : item.state;
  // Most tools report no progress while they process, and show a spinner instead.
  const hasBar = state === 'uploading' || state === 'downloading' || (state === 'processing' && fraction > 0);

  function getStatusText(): string {
    if (state === 'failed') return getErrorMessage(t, item.errorCode);
    const stateText = t(`jobs.itemStates.${state}`, { percent: formatPercent(fraction) });
    return joinDetails(stateText, item.output && formatBytes(item.output.sizeBytes));
  }

  function renderAccessory(): ReactNode {
    if (state === 'done') return <Icon icon={CircleCheck} size={ICON_SIZE} color="success" />;
    if (state === 'failed' && isRetryable) return <RetryItemButton jobId={jobId} item={item} />;
    if (state === 'failed') return <Icon icon={CircleAlert} size={ICON_SIZE} color="danger" />;
    return state === 'processing' && !hasBar && <ActivityIndicator aria-hidden color={colors.text} />;
  }

  return (
    <ItemRow
      item={item}
      title={item.input?.name ?? t(`tools.${tool}.name`)}
      fallbackIcon={TOOL_CATALOG[tool].icon}
      accessory={renderAccessory()}
    >
      <Text
        variant="label"
        color={state === 'failed' ? 'danger' : 'textSecondary'}
        isNumeric
        maxFontSizeMultiplier={1.5}
      >
        {getStatusText()}
      </Text>
      {hasBar && (
        <View style={styles.bar}>
          <ProgressBar progress={fraction} />
        </View>
      )}
    </ItemRow>
  );
});

// The bar lies in the row's padding, so that the list does not shift when it appears.
const styles = StyleSheet.create({
  bar: { position: 'absolute', bottom: -SPACING.sm, start: 0, end: 0 },
});
