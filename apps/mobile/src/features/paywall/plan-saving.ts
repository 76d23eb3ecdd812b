import type { Plan } from '@/services/billing-service';

/** Returns the fraction that the yearly `plan` saves over 12 monthly payments, rounded down to a whole percent. */
export function computeSaving(plan: Plan, plans: Plan[]): number | undefined {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period !== 'year' || !monthlyPlan) return undefined;
  const percent = Math.floor(100 - (100 * plan.price) / (12 * monthlyPlan.price));
  return percent > 0 ? percent / 100 : undefined;
}
