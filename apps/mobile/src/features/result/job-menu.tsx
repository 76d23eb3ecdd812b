import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { getFileErrorMessage } from '@/features/jobs/error-message';
import { useJobRunner } from '@/features/jobs/job-runner-context';

interface JobMenuProps {
  jobId: string;
  /** Renders further actions in a menu. Without it, the header button only deletes. */
  renderActions?: (closeMenu: () => void) => ReactNode;
}

/** The header button of Result. */
export function JobMenu({ jobId, renderActions }: JobMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runner = useJobRunner();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function deleteJob(): void {
    navigation.goBack();
    runner.deleteJob(jobId).catch((error: unknown) => showToast(getFileErrorMessage(t, error), 'error'));
  }

  return (
    <>
      {renderActions ? (
        <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={() => setOpenSheet('menu')} />
      ) : (
        <IconButton icon={Trash} label={t('common.delete')} onPress={() => setOpenSheet('delete')} />
      )}
      <Sheet title={t('common.moreOptions')} isOpen={openSheet === 'menu'} onClose={closeSheet}>
        {renderActions?.(closeSheet)}
        <Button label={t('result.deleteJob')} icon={Trash} variant="danger" onPress={() => setOpenSheet('delete')} />
      </Sheet>
      <ConfirmSheet
        title={t('history.deleteTitle')}
        description={t('history.deleteDescription')}
        confirmLabel={t('common.delete')}
        isOpen={openSheet === 'delete'}
        onConfirm={deleteJob}
        onClose={closeSheet}
      />
    </>
  );
}
