import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useServices } from '@/services/services-context';

import { RejectionBanner } from './rejection-banner';
import type { ToolInputs } from './use-tool-inputs';

/** Explains a denied permission and the files that the last pick left out. */
export function PickerNotices({ inputs }: { inputs: ToolInputs }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <>
      {inputs.deniedSource && (
        <Banner
          icon={Lock}
          title={t(`picker.denied.${inputs.deniedSource}`)}
          description={t('picker.denied.description')}
          action={{ label: t('common.openSettings'), onPress: () => void device.openSystemSettings() }}
        />
      )}
      <RejectionBanner rejections={inputs.rejections} />
    </>
  );
}
