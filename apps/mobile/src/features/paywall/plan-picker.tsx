import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSelectionHandler } from '@/components/ui/use-selection-handler';
import { isolateText } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/use-formatters';
import type { Plan } from '@/services/billing-service';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { computeSaving } from './plan-saving';

const BORDER_WIDTH = 2;

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  onSelect: (planId: string) => void;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const styles = useStyles();
  const selectPlan = useSelectionHandler(onSelect);
  return (
    <View role="radiogroup" aria-label={t('paywall.plans')} style={styles.plans}>
      {plans.map((plan) => {
        const saving = computeSaving(plan, plans);
        const isSelected = plan.id === selectedPlan.id;
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectPlan(plan.id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <View style={styles.labels}>
              <Text variant="label" color="textSecondary">
                {t(`paywall.periods.${plan.period}`)}
              </Text>
              {saving !== undefined && (
                <Text variant="caption" weight="600" color="success">
                  {t('paywall.saving', { percent: formatPercent(saving) })}
                </Text>
              )}
            </View>
            <Text variant="title">{isolateText(plan.priceText)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Reserves the height of the plans while the store answers. */
export function PlanPickerSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('paywall.plans')} style={styles.plans}>
      {['year', 'month'].map((period) => (
        <View key={period} style={styles.plan}>
          <View style={[styles.skeletonLine, { width: 56, height: 12 }]} />
          <View style={[styles.skeletonLine, { width: 84, height: 20 }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm + 2 },
  plan: {
    flexGrow: 1,
    flexBasis: 130,
    justifyContent: 'space-between',
    padding: SPACING.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selectedPlan: { borderColor: colors.text },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  skeletonLine: { marginVertical: SPACING.xs, borderRadius: RADII.capsule, backgroundColor: colors.fill },
}));
