import { useFocusEffect } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Backdrop } from '@/components/layout/backdrop';
import { PageTitle, TabScreen } from '@/components/layout/tab-screen';
import { Banner } from '@/components/ui/banner';
import { showToast } from '@/components/ui/toast';
import { ServerStatusBanner } from '@/features/quota/server-status-banner';
import { useQuota } from '@/features/quota/use-quota';
import { useApi, useIdentity } from '@/services/api-context';
import { SPACING } from '@/theme/tokens';

import { AccountMenu } from './account-menu';
import { forgetAccount, useAccountStore } from './account-store';
import { getOutcomeTone, type Outcome } from './outcome';
import { OutcomeBanner } from './outcome-banner';
import { ProfileCard } from './profile-card';
import { SignInCard } from './sign-in-card';
import { SubscriptionCard } from './subscription-card';
import { UsageCard } from './usage-card';
import { useAccount } from './use-account';
import { useAccountActions } from './use-account-actions';
import { useQuotaReset } from './use-quota-reset';

/** The narrowest window with room for two columns beside the sidebar. */
const TWO_COLUMN_WINDOW_WIDTH = 1000;
const TWO_COLUMN_CONTENT_WIDTH = 960;
/** The outcomes that the sign-in card shows; all others are toasts. */
const SIGN_IN_CARD_OUTCOMES: Outcome[] = ['signInCancelled', 'signInFailed'];

/** The Account tab, which is the Sign-in screen while anonymous. */
export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { identity } = useApi();
  const { isLoaded } = useIdentity();
  const { quota, isStale } = useQuota();
  const reset = useQuotaReset(quota);
  const { isSignedIn, account, hasFailed } = useAccount();
  // Signing out forgets the account, so one that remains without a token means that the server refused the token.
  const hasSessionEnded = useAccountStore((state) => state.account !== undefined) && !isSignedIn;
  const hasTwoColumns = useWindowDimensions().width >= TWO_COLUMN_WINDOW_WIDTH;
  const actions = useAccountActions((outcome) => {
    if (SIGN_IN_CARD_OUTCOMES.includes(outcome)) return;
    showToast(t(`account.outcomes.${outcome}`), getOutcomeTone(outcome) === 'success' ? 'success' : 'error');
  });

  const { clearOutcome } = actions;
  useFocusEffect(
    useCallback(
      () => () => {
        clearOutcome();
        if (!identity.store.getState().accessToken) forgetAccount();
      },
      [clearOutcome, identity],
    ),
  );

  const signInNotice = (
    <>
      {hasSessionEnded && <Banner icon={LogOut} title={t('account.sessionEnded')} />}
      {actions.outcome && SIGN_IN_CARD_OUTCOMES.includes(actions.outcome) && (
        <OutcomeBanner outcome={actions.outcome} />
      )}
    </>
  );
  const usageCard = <UsageCard quota={quota} resetText={reset?.text} />;
  const columnStyle = [styles.column, hasTwoColumns && styles.sideBySideColumn];
  return (
    <TabScreen backdrop={<Backdrop />} maxWidth={hasTwoColumns ? TWO_COLUMN_CONTENT_WIDTH : undefined}>
      <PageTitle title={t('common.tabs.Account')} />
      <ServerStatusBanner />
      {isLoaded && (
        <View style={[styles.column, hasTwoColumns && styles.columns]}>
          <View style={columnStyle}>
            {isSignedIn ? (
              <>
                <ProfileCard account={account} isLoading={!hasFailed && !isStale} />
                {usageCard}
              </>
            ) : (
              <SignInCard actions={actions} isOnline={!isStale} notice={signInNotice} />
            )}
          </View>
          <View style={columnStyle}>
            {!isSignedIn && usageCard}
            {(account || !isSignedIn) && <SubscriptionCard account={account} actions={actions} />}
            {isSignedIn && <AccountMenu actions={actions} isSubscriber={account?.subscriptionActive ?? false} />}
          </View>
        </View>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { gap: SPACING.md },
  sideBySideColumn: { flex: 1 },
});
