import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '@/theme/tokens';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  description: string;
  confirmLabel: string;
  /** "Cancel" by default. */
  cancelLabel?: string;
  isOpen: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  description,
  confirmLabel,
  cancelLabel,
  isOpen,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <Text color="textSecondary" style={{ marginBottom: SPACING.md }}>
        {description}
      </Text>
      <Button label={confirmLabel} variant="danger" onPress={confirmAction} />
      <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
