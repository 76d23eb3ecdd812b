import { noStoreBillingService } from '@/native/billing-service';
import { createNativeServices } from '@/native/create-native-services';
import { parseReleaseApiUrl } from '@/native/parse-release-api-url';
import { registerApp } from '@/native/register-app';
import { createWidgetService } from '@/native/widget/widget-service';

registerApp(
  createNativeServices({
    apiUrl: parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    billing: noStoreBillingService,
    widget: createWidgetService(),
  }),
);
