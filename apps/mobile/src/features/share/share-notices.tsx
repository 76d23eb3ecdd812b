import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { RejectionBanner } from '@/features/picker/rejection-banner';

import type { ImportedShare } from './import-share';

export function ShareNotices({ share }: { share: ImportedShare }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RejectionBanner rejections={share.rejections} />
      {share.videoNotice && <Banner icon={CircleAlert} title={t(`share.${share.videoNotice}`)} />}
      {share.inputs.length === 0 && (
        <Banner
          tone="neutral"
          icon={ImageOff}
          title={t('share.nothingUsable')}
          description={t('share.nothingUsableDescription')}
        />
      )}
    </>
  );
}
