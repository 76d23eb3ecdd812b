import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useIsConnected } from '@/services/api-context';

/** Explains why Retry is disabled. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useIsConnected() ? null : <Banner icon={WifiOff} title={t('common.noConnection')} />;
}
