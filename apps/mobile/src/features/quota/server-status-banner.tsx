import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

import { useServerStatus } from './use-server-status';

export function ServerStatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const status = useServerStatus();
  if (status === 'offline') return <Banner icon={WifiOff} title={t('common.noConnection')} />;
  return status === 'unreachable' ? <Banner icon={CloudOff} title={t('common.serverUnreachable')} /> : null;
}
