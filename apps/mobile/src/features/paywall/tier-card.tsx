import { DAILY_LIMITS, quotaSchema, type Tier } from '@pixmill/contract/quota';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { createThemedStyles } from '@/theme/theme';
import { type ColorName, RADII, SPACING } from '@/theme/tokens';

const COLOR_BY_TIER: Record<Tier, ColorName> = { anonymous: 'textSecondary', signed_in: 'text', subscriber: 'accent' };

/** Compares the daily limits, drawn to scale. */
export function TierCard({ currentTier }: { currentTier: Tier }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {quotaSchema.shape.tier.options.map((tier) => (
        <View key={tier} accessible style={styles.tier}>
          <View style={styles.labels}>
            <Text weight="500" style={styles.shrinkable}>
              {t(`paywall.tiers.${tier}`)}
            </Text>
            {tier === currentTier && (
              <View style={styles.badge}>
                <Text variant="caption" weight="500" color="textSecondary">
                  {t('paywall.currentTier')}
                </Text>
              </View>
            )}
            <Text weight="500" style={styles.limit}>
              {formatNumber(DAILY_LIMITS[tier])}
              <Text variant="label" color="textSecondary">{` ${t('paywall.perDay')}`}</Text>
            </Text>
          </View>
          <ProgressBar progress={DAILY_LIMITS[tier] / DAILY_LIMITS.subscriber} color={COLOR_BY_TIER[tier]} height={6} />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md + 2 },
  tier: { gap: SPACING.sm - 2 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  shrinkable: { flexShrink: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.fill,
  },
  limit: { flexShrink: 1, marginStart: 'auto' },
}));
