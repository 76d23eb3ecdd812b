import type { ToolId } from '@pixmill/contract/tools';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { TOOL_CATALOG } from '@/features/tool-screen/tool-catalog';
import { useFormatters } from '@/i18n/use-formatters';
import { useTheme } from '@/theme/theme';

import { getErrorMessage } from './error-message';
import { ItemRow } from './item-row';
import { hasItemFailed, type JobItem } from './job';
import { useItemFraction } from './progress-store';

const INDICATOR_SIZE = 22;

function StateIndicator({ state, fraction }: { state: JobItem['state']; fraction: number }): ReactElement {
  const { colors } = useTheme();
  if (state === 'done') return <Icon icon={CircleCheck} size={INDICATOR_SIZE} color="success" />;
  if (state === 'failed') return <Icon icon={CircleAlert} size={INDICATOR_SIZE} color="danger" />;
  if (state === 'queued') return <Icon icon={Clock} size={INDICATOR_SIZE} color="textSecondary" />;
  // Most tools report no progress while they process.
  if (state === 'processing' && fraction === 0) return <ActivityIndicator aria-hidden color={colors.text} />;
  return <ProgressRing progress={fraction} size={INDICATOR_SIZE - 2} strokeWidth={2.5} color="text" />;
}

interface ProgressRowProps {
  jobId: string;
  tool: ToolId;
  item: JobItem;
}

/** Subscribes to its own item's progress, so that an upload renders one row and not the list. */
export const ProgressRow = memo(function ProgressRow({ jobId, tool, item }: ProgressRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const fraction = useItemFraction(jobId, item.id);
  const state = item.state === 'failed' && !hasItemFailed(item) ? 'queued' : item.state;
  return (
    <ItemRow
      item={item}
      title={item.input?.name ?? t(`tools.${tool}.name`)}
      fallbackIcon={TOOL_CATALOG[tool].icon}
      accessory={<StateIndicator state={state} fraction={fraction} />}
    >
      <Text
        variant="label"
        color={state === 'failed' ? 'danger' : 'textSecondary'}
        isNumeric
        maxFontSizeMultiplier={1.5}
      >
        {state === 'failed'
          ? getErrorMessage(t, item.errorCode)
          : t(`jobs.itemStates.${state}`, { percent: formatPercent(fraction) })}
      </Text>
    </ItemRow>
  );
});
