import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useAnnouncement } from '@/components/ui/use-announcement';

import { getOutcomeTone, type Outcome } from './outcome';

/** Shows an outcome other than a success, which is a toast. */
export function OutcomeBanner({ outcome }: { outcome: Outcome }): ReactElement | null {
  const { t } = useTranslation();
  const tone = getOutcomeTone(outcome);
  const message = t(`account.outcomes.${outcome}`);
  // Banner announces the other tones itself.
  useAnnouncement(tone === 'neutral' ? message : undefined);
  if (tone === 'success') return null;
  return <Banner icon={tone === 'danger' ? CircleAlert : Info} tone={tone} title={message} />;
}
