import type { Quota } from '@pixmill/contract/quota';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { OutcomeBanner } from '@/features/account/outcome-banner';
import type { AccountActions } from '@/features/account/use-account-actions';
import type { QuotaReset } from '@/features/account/use-quota-reset';
import { ServerStatusBanner } from '@/features/quota/server-status-banner';
import { useServerStatus } from '@/features/quota/use-server-status';
import { useServices } from '@/services/services-context';

import { BenefitList } from './benefit-list';
import { OfferFooter } from './offer-footer';
import { PaywallLayout } from './paywall-layout';
import { PlanPicker, PlanPickerSkeleton } from './plan-picker';
import { ResetCard } from './reset-card';
import { TierCard } from './tier-card';

interface OfferProps {
  quota: Quota | undefined;
  reset: QuotaReset | undefined;
  /** Why the user cannot continue; undefined if nothing is blocked. */
  reason: string | undefined;
  isSignedIn: boolean;
  actions: AccountActions;
}

/** The Paywall of a user without a subscription. */
export function Offer({ quota, reset, reason, isSignedIn, actions }: OfferProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useServerStatus() === 'online';
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans(), enabled: isFocused });
  const plans = plansQuery.data;
  const selectedPlan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];
  const isOnSale = plans?.length !== 0;
  const blockedTitle = t(isOnSale ? 'paywall.blockedOfferTitle' : 'paywall.blockedTitle');

  return (
    <PaywallLayout
      title={reason ? blockedTitle : t('paywall.offerTitle')}
      sentences={[
        reason ?? (quota && t('paywall.allowance', { limit: quota.dailyLimit })),
        isOnSale ? reset?.text : undefined,
      ]}
      footer={
        <>
          <ServerStatusBanner />
          {actions.outcome && <OutcomeBanner outcome={actions.outcome} />}
          <OfferFooter plan={selectedPlan} {...{ actions, isOnSale, isSignedIn, isOnline }} />
        </>
      }
    >
      {!isOnSale && reset && <ResetCard reset={reset} />}
      <TierCard currentTier={isSignedIn ? 'signed_in' : 'anonymous'} />
      {isOnSale ? (
        <BenefitList isAiAvailable={quota?.aiAvailable ?? false} />
      ) : (
        <Card isList>
          <ListRow icon={Zap} title={t('paywall.noStoreTitle')} description={t('paywall.noStoreDescription')} />
        </Card>
      )}
      {plans && selectedPlan && <PlanPicker plans={plans} selectedPlan={selectedPlan} onSelect={setSelectedPlanId} />}
      {plansQuery.isPending && <PlanPickerSkeleton />}
      {plansQuery.isLoadingError && (
        <Banner
          icon={CircleAlert}
          tone="neutral"
          title={t('paywall.plansFailed')}
          action={{ label: t('common.retry'), onPress: () => void plansQuery.refetch() }}
        />
      )}
    </PaywallLayout>
  );
}
