import { DAILY_LIMITS } from '@pixmill/contract/quota';
import { computeUnitCost, type ToolId } from '@pixmill/contract/tools';
import type { LucideIcon } from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/theme/tokens';

function computeDailyCount(tool: ToolId): number {
  return DAILY_LIMITS.subscriber / computeUnitCost(tool, 1);
}

function Benefit({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.benefit}>
      <IconTile icon={icon} isAccent />
      <Text weight="500" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** Promises AI pictures only if the server offers them. */
export function BenefitList({ isAiAvailable }: { isAiAvailable: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <Benefit icon={Images} text={t('paywall.imageBenefit', { limit: computeDailyCount('convert') })} />
      {isAiAvailable && (
        <Benefit icon={WandSparkles} text={t('paywall.aiBenefit', { limit: computeDailyCount('ai_edit') })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
