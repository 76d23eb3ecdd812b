import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchQuota } from '@/features/quota/quota-store';
import { useApi } from '@/services/api-context';
import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme/theme';

import type { Outcome } from './outcome';
import { deleteAccount, signIn, signOut } from './session';
import { purchasePlan, restorePurchases } from './subscription';
import { refreshAccount } from './use-account';

const MUTATION_KEY = ['account-action'];

type AccountAction =
  { type: 'signIn' | 'signOut' | 'restore' | 'manage' | 'delete' } | { type: 'purchase'; planId: string };

export interface AccountActions {
  /** Does nothing while another action runs. */
  runAction: (action: AccountAction) => void;
  pendingType: AccountAction['type'] | undefined;
  /** How the last action ended. */
  outcome: Outcome | undefined;
  clearOutcome: () => void;
}

/** Runs the actions of Account and the Paywall. `onOutcome` is called once the account and the quota are current. */
export function useAccountActions(onOutcome: (outcome: Outcome) => void): AccountActions {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  const { i18n } = useTranslation();
  const { scheme } = useTheme();
  const { billing, device } = services;

  function isSignedIn(): boolean {
    return api.identity.store.getState().accessToken !== undefined;
  }

  async function performAction(action: AccountAction): Promise<Outcome | undefined> {
    if (action.type === 'signOut') return signOut(api);
    if (action.type === 'delete') return deleteAccount(api);
    if (action.type === 'manage') return billing.openManagement().then(() => undefined);
    // A subscription belongs to an account, so buying and restoring start with sign-in.
    if (!isSignedIn()) {
      const outcome = await signIn(api, services, { language: i18n.language, theme: scheme });
      if (outcome !== 'signedIn') return outcome;
    }
    if (action.type === 'purchase') return purchasePlan(api, billing, action.planId);
    return action.type === 'restore' ? restorePurchases(api, billing) : 'signedIn';
  }

  async function refreshServerState(): Promise<void> {
    await refreshAccount(api, billing, queryClient);
    await fetchQuota(api);
  }

  const mutation = useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(action: AccountAction) {
      const outcome = await performAction(action).catch(() => 'failed' as const);
      // The outcome stands if this fails; the focused screen repeats the request.
      if (isSignedIn() && outcome !== 'failed') await refreshServerState().catch(() => undefined);
      return outcome;
    },
    onSuccess(outcome) {
      if (outcome === 'subscribed') device.playHaptic('success');
      if (outcome) onOutcome(outcome);
    },
  });

  return {
    runAction(action) {
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutation.mutate(action);
    },
    pendingType: mutation.isPending ? mutation.variables.type : undefined,
    outcome: mutation.data,
    clearOutcome: mutation.reset,
  };
}
