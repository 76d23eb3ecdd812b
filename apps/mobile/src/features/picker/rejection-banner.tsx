import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { isolateText } from '@/i18n/formatters';

import type { Rejection } from './import-inputs';

const MAX_LISTED_COUNT = 4;

/** Says which files were left out and why; renders nothing if none was. */
export function RejectionBanner({ rejections }: { rejections: readonly Rejection[] }): ReactElement | null {
  const { t } = useTranslation();
  if (rejections.length === 0) return null;
  const lines = rejections
    .slice(0, MAX_LISTED_COUNT)
    .map(({ name, reason }) => t(`picker.rejections.${reason}`, { name: isolateText(name) }));
  return (
    <Banner
      icon={CircleAlert}
      title={t('picker.rejectedTitle', { count: rejections.length })}
      description={lines.join('\n')}
    />
  );
}
