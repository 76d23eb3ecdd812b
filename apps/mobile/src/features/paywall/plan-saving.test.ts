import { expect, it } from 'vitest';

import type { Plan } from '@/services/billing-service';

import { computeSaving } from './plan-saving';

const MONTHLY_PLAN: Plan = { id: 'monthly', period: 'month', price: 4.99, priceText: '$4.99' };
const YEARLY_PLAN: Plan = { id: 'yearly', period: 'year', price: 29.99, priceText: '$29.99' };

it('rounds a saving of 49.9% down', () => {
  expect(computeSaving(YEARLY_PLAN, [YEARLY_PLAN, MONTHLY_PLAN])).toBe(0.49);
});

it('claims no saving for a yearly plan that costs more', () => {
  expect(computeSaving({ ...YEARLY_PLAN, price: 60 }, [MONTHLY_PLAN])).toBeUndefined();
});

it('claims no saving without a monthly plan', () => {
  expect(computeSaving(YEARLY_PLAN, [YEARLY_PLAN])).toBeUndefined();
});
