import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/layout/error-boundary';
import { ToastHost } from '@/components/ui/toast';
import { JobRunnerProvider } from '@/features/jobs/job-runner-context';
import { INPUTS_DIRECTORY } from '@/features/picker/import-inputs';
import { getLanguage } from '@/features/settings/get-language';
import { useSettingsStore } from '@/features/settings/settings-store';
import { activateLanguage } from '@/i18n/i18n';
import { FormattersProvider } from '@/i18n/use-formatters';
import { AppNavigation } from '@/navigation/app-navigation';
import { ApiProvider } from '@/services/api-context';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { FONT_ASSETS } from '@/theme/font-assets';
import { ThemeProvider } from '@/theme/theme';
import { COLORS, type ColorScheme } from '@/theme/tokens';

/** Returns true once the first screen can be drawn with the right fonts, language and theme. */
function useStartup({ device, files }: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => {
    // The copies of picked files are deleted before any screen or share can add new ones.
    void Promise.allSettled([useSettingsStore.persist.rehydrate(), files.deletePath(INPUTS_DIRECTORY)]).then(() => {
      activateLanguage(getLanguage(device));
      setIsPrepared(true);
    });
  }, [device, files]);
  return isPrepared && (areFontsLoaded || fontError !== null);
}

/** Returns the colour scheme of the theme setting, and applies it to the system's views. */
function useAppearance({ device }: Services): ColorScheme {
  const theme = useSettingsStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const forcedScheme = theme === 'system' ? undefined : theme;
  const scheme = forcedScheme ?? systemScheme;
  useEffect(
    () => device.applyAppearance({ colorScheme: forcedScheme, backgroundColor: COLORS[scheme].background }),
    [device, forcedScheme, scheme],
  );
  return scheme;
}

export function App({ services }: { services: Services }): ReactElement | null {
  const isReady = useStartup(services);
  const scheme = useAppearance(services);
  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider scheme={scheme}>
              <FormattersProvider>
                <ApiProvider>
                  <JobRunnerProvider>
                    <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                    {/* Inside the providers, so that running jobs outlive an error in a screen. */}
                    <ErrorBoundary>
                      <AppNavigation />
                    </ErrorBoundary>
                    <ToastHost />
                  </JobRunnerProvider>
                </ApiProvider>
              </FormattersProvider>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
