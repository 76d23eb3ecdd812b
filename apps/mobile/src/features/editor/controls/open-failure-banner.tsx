import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import type { InputFile } from '@/features/picker/input-file';
import { StorageFullError } from '@/services/file-service';

import { MAX_SOURCE_PIXEL_COUNT, SourceTooLargeError } from '../session/session-storage';

/** Says why `inputs` did not open, and offers the tool that makes them editable. */
export function OpenFailureBanner({ error, inputs }: { error: unknown; inputs: InputFile[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (error instanceof StorageFullError)
    return <Banner icon={ImageOff} tone="danger" title={t('errors.STORAGE_FULL')} />;

  const isTooLarge = error instanceof SourceTooLargeError;
  const tool = isTooLarge ? 'resize' : 'convert';
  return (
    <Banner
      icon={ImageOff}
      tone="danger"
      title={isTooLarge ? t('editor.tooLarge', { limit: MAX_SOURCE_PIXEL_COUNT / 1_000_000 }) : t('editor.openFailed')}
      action={{ label: t(`tools.${tool}.name`), onPress: () => navigation.navigate(tool, { inputs }) }}
    />
  );
}
