import { useMutation, useQuery } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { INPUTS_DIRECTORY } from '@/features/picker/import-inputs';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';

/** Results, retryable inputs and open edits are in their own directories, which this never touches. */
export function ClearCacheRow(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { files } = useServices();
  const { data: sizeBytes, refetch } = useQuery({
    queryKey: ['cacheSize'],
    queryFn: async () => (await files.getCacheSize()) + ((await files.getSize(INPUTS_DIRECTORY)) ?? 0),
  });
  const { mutate: clearCache } = useMutation({
    mutationFn: () => Promise.all([files.clearCache(), files.deletePath(INPUTS_DIRECTORY)]),
    onSuccess: () => showToast(t('settings.cacheCleared')),
    onError: () => showToast(t('history.deleteFailed'), 'error'),
    onSettled: () => refetch(),
  });
  return (
    <ListRow
      icon={Eraser}
      title={t('settings.clearCache')}
      description={t('settings.clearCacheDescription')}
      accessory={
        <Text color="textSecondary" maxFontSizeMultiplier={1.2}>
          {sizeBytes !== undefined && formatBytes(sizeBytes)}
        </Text>
      }
      onPress={() => clearCache()}
    />
  );
}
