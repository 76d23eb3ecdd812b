import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { useQuota } from './use-quota';

const RING_SIZE = 22;
const MAX_FONT_SCALE = 1.3;

/** Shows the units left today, and opens the Account tab. */
export function QuotaChip(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { quota, remainingUnits = 0, isStale } = useQuota();
  return (
    <Touchable
      testID="quota-chip"
      onPress={() => navigation.navigate('Tabs', { screen: 'Account' })}
      style={styles.chip}
    >
      {isStale ? (
        <Icon icon={CloudOff} size={RING_SIZE} color="warning" />
      ) : (
        <ProgressRing progress={quota ? remainingUnits / quota.dailyLimit : 0} size={RING_SIZE} strokeWidth={3} />
      )}
      <View style={styles.texts}>
        <Text variant="label" weight="500" isNumeric maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {quota ? t('quota.remaining', { count: remainingUnits }) : t('quota.unknown')}
        </Text>
        {isStale && (
          <Text variant="tab" weight="500" color="warning">
            {t('quota.stale')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  texts: { flexShrink: 1 },
}));
