import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import type { JobOutput } from '@/features/jobs/job';
import { useServices } from '@/services/services-context';
import { SIZES, SPACING } from '@/theme/tokens';

import { canSaveToPhotos } from './output-formats';
import type { OutputExport } from './use-output-export';

interface ExportFooterProps {
  outputs: JobOutput[];
  selectedOutput: JobOutput;
  outputExport: OutputExport;
}

/** Shares the selected output, or saves all of them: to Photos if it can hold them, otherwise to Files. */
export function ExportFooter({ outputs, selectedOutput, outputExport }: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { isSaving, isPhotosDenied, saveToPhotos, saveToFiles, shareOutput } = outputExport;
  const count = outputs.length;
  const saveAction = outputs.every(canSaveToPhotos)
    ? {
        icon: Download,
        label: count > 1 ? t('result.saveCountToPhotos', { count }) : t('result.saveToPhotos'),
        onPress: () => saveToPhotos(outputs),
      }
    : {
        icon: FolderDown,
        label: count > 1 ? t('result.saveCountToFiles', { count }) : t('result.saveToFiles'),
        onPress: () => saveToFiles(outputs),
      };
  return (
    <>
      {isPhotosDenied && (
        <Banner
          icon={Lock}
          title={t('result.photosDenied')}
          description={t('result.photosDeniedDescription')}
          action={{ label: t('common.openSettings'), onPress: () => void device.openSystemSettings() }}
        />
      )}
      <View style={styles.row}>
        <IconButton
          icon={Share}
          label={t('result.share')}
          variant="fill"
          size={SIZES.primaryButton}
          onPress={() => shareOutput(selectedOutput)}
        />
        <Button {...saveAction} isLoading={isSaving} testID="save" style={styles.saveButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
  saveButton: { flex: 1, paddingHorizontal: SPACING.lg },
});
