import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { UsageCard } from '@/features/account/usage-card';
import { useAccount } from '@/features/account/use-account';
import { useAccountActions } from '@/features/account/use-account-actions';
import { useQuotaReset } from '@/features/account/use-quota-reset';
import { computeAvailableUnits } from '@/features/jobs/available-units';
import { useJobStore } from '@/features/jobs/job-store';
import { useQuotaStore } from '@/features/quota/quota-store';
import { useQuota } from '@/features/quota/use-quota';
import type { RootScreenProps } from '@/navigation/routes';

import { Offer } from './offer';
import { PaywallLayout } from './paywall-layout';
import { ResetCard } from './reset-card';

/** Opens over the form or job that ran out of units, which is intact when it closes. */
export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { quota } = useQuota();
  const availableUnits = useJobStore(({ jobsById }) => quota && computeAvailableUnits(quota, jobsById));
  const reset = useQuotaReset(quota);
  const { isSignedIn } = useAccount();
  const requiredUnits = route.params?.requiredUnits;

  /** Signing in ends the Paywall only if it frees the blocked job. */
  function hasEnoughUnits(): boolean {
    const latestQuota = useQuotaStore.getState().quota;
    if (!latestQuota || requiredUnits === undefined) return false;
    return computeAvailableUnits(latestQuota, useJobStore.getState().jobsById) >= requiredUnits;
  }

  const actions = useAccountActions((outcome) => {
    if (outcome !== 'subscribed' && outcome !== 'signedIn') return;
    if (navigation.isFocused() && (outcome === 'subscribed' || hasEnoughUnits())) navigation.goBack();
    showToast(t(`account.outcomes.${outcome}`));
  });

  function getReason(): string | undefined {
    if (availableUnits === 0) return t('paywall.exhausted');
    if (availableUnits === undefined || requiredUnits === undefined || availableUnits >= requiredUnits)
      return undefined;
    return t('paywall.shortfall', { count: requiredUnits, remaining: availableUnits });
  }

  const reason = getReason();
  if (!isSignedIn || quota?.tier !== 'subscriber') {
    return <Offer quota={quota} reset={reset} reason={reason} isSignedIn={isSignedIn} actions={actions} />;
  }
  return (
    <PaywallLayout
      title={t(reason ? 'paywall.blockedTitle' : 'account.outcomes.subscribed')}
      sentences={[reason]}
      hasArtwork
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {reset && <ResetCard reset={reset} />}
      <UsageCard quota={quota} />
    </PaywallLayout>
  );
}
