import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useQuotaStore } from '@/features/quota/quota-store';
import { QUOTA_QUERY_KEY } from '@/features/quota/use-quota';

import { useJobRunner } from './job-runner-context';

/** Reacts to the runner on whichever screen is visible. Mount it once, inside the navigation container. */
export function JobEventHandler(): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const runner = useJobRunner();

  useEffect(
    () =>
      runner.subscribe((event) => {
        switch (event.type) {
          case 'quotaChanged':
            return useQuotaStore.setState({ quota: event.quota });
          case 'quotaExceeded':
            return navigation.navigate('Paywall', { requiredUnits: event.requiredUnits });
          case 'jobEnded':
            AccessibilityInfo.announceForAccessibility(
              t(`jobs.endings.${event.state}`, { tool: t(`tools.${event.tool}.name`) }),
            );
            // Failed and cancelled tasks are refunded. Only a focused screen that shows the quota fetches it.
            return void queryClient.invalidateQueries({ queryKey: QUOTA_QUERY_KEY });
        }
      }),
    [navigation, queryClient, runner, t],
  );

  return null;
}
