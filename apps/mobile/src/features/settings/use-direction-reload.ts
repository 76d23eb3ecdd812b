import { isRtlLanguage, matchLanguage } from '@pixmill/contract/languages';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isJobActive } from '@/features/jobs/job';
import { useJobStore } from '@/features/jobs/job-store';
import { useServices } from '@/services/services-context';

import { flushSettings, useSettingsStore } from './settings-store';

/** The routes that hold no form and no edit, so that a reload loses nothing. */
const RELOADABLE_ROUTES = ['Tools', 'History', 'Account', 'Settings'];

/** Returns the direction that the active language needs, or undefined if the layout already has it. */
export function usePendingDirection(): 'ltr' | 'rtl' | undefined {
  const { i18n } = useTranslation();
  const { device } = useServices();
  const direction = isRtlLanguage(matchLanguage([i18n.language])) ? 'rtl' : 'ltr';
  return direction === device.getLayoutDirection() ? undefined : direction;
}

/** Reloads the app in the language's layout direction as soon as no job, form or edit is active. */
export function useDirectionReload(routeName: string | undefined): void {
  const { device } = useServices();
  const direction = usePendingDirection();
  const isIdle = useJobStore(
    (state) => direction !== undefined && state.isLoaded && !Object.values(state.jobsById).some(isJobActive),
  );
  const canReload = isIdle && RELOADABLE_ROUTES.includes(routeName ?? '');

  useEffect(() => {
    const { requestedDirection } = useSettingsStore.getState();
    if (direction === undefined && requestedDirection) useSettingsStore.setState({ requestedDirection: undefined });
    // A host that ignores the forced direction, such as Expo Go, would otherwise reload forever.
    if (direction === undefined || !canReload || requestedDirection === direction) return;
    useSettingsStore.setState({ requestedDirection: direction });
    void flushSettings().then(() => device.reloadWithLayoutDirection(direction));
  }, [device, direction, canReload]);
}
