import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';

interface DiscardSheetProps {
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('editor.discard.title')}
      description={t('editor.discard.description')}
      confirmLabel={t('editor.discard.confirm')}
      cancelLabel={t('editor.discard.cancel')}
      {...props}
    />
  );
}
