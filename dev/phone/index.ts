import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';

import { createNativeServices } from '@/native/create-native-services';
import { registerApp } from '@/native/register-app';
import type * as widgetModule from '@/native/widget/widget-service';
import type { WidgetService } from '@/services/widget-service';

import { createFakeBillingService } from '../billing/fake-billing-service';

const DEFAULT_API_PORT = '3000';

/** The development server runs on the computer that serves this bundle. */
function getApiUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error('Constants.expoConfig.hostUri is missing; start this project with `npm run dev`');
  return `http://${new URL(`http://${metroHost}`).hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

function loadWidgetService(): WidgetService {
  if (isRunningInExpoGo()) return { updateWidget: () => Promise.resolve() };
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Expo Go lacks the widget modules, and importing them throws.
  return (require('@/native/widget/widget-service') as typeof widgetModule).createWidgetService();
}

registerApp(
  createNativeServices({
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? getApiUrl(),
    billing: createFakeBillingService(),
    widget: loadWidgetService(),
  }),
);
