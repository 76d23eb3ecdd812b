import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { SheetHost } from '@/components/ui/sheet-host';
import { JobEventHandler } from '@/features/jobs/job-event-handler';
import { useDeviceLanguage } from '@/features/settings/use-device-language';
import { useDirectionReload } from '@/features/settings/use-direction-reload';
import { useRetentionCleanup } from '@/features/settings/use-retention-cleanup';
import { IncomingHandler } from '@/features/share/incoming-handler';
import { WidgetSync } from '@/features/widget/widget-sync';
import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme/theme';

import { RootNavigator } from './root-navigator';

/** The navigation container, with the app-wide behaviour that depends on the current route. */
export function AppNavigation(): ReactElement {
  const { device } = useServices();
  const { scheme, colors } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const [routeName, setRouteName] = useState<string | undefined>('Tools');
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);
  useRetentionCleanup();
  useDeviceLanguage();
  useDirectionReload(routeName);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={device.getLayoutDirection()}
      documentTitle={{ enabled: false }}
      onReady={() => device.hideSplashScreen()}
      onStateChange={() => setRouteName(navigationRef.getCurrentRoute()?.name)}
    >
      <SheetHost>{CONTENT}</SheetHost>
    </NavigationContainer>
  );
}

// A constant element, so that a change of `routeName` does not re-render the navigators.
const CONTENT = (
  <>
    <RootNavigator />
    <JobEventHandler />
    <IncomingHandler />
    <WidgetSync />
  </>
);
