import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { createThemedStyles } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { useSavedSignatureStore } from '../session/saved-signature-store';
import { useEditorState, useEditorStore } from '../state/editor-context';
import { getSelectedMark } from '../state/editor-store';
import { deleteSelectedMark, placeSignature } from '../state/mark-actions';
import { SavedSignatureButton } from './saved-signature-button';
import { ToolbarButton } from './toolbar-button';

export function SignOptions({ onOpenPad }: { onOpenPad: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useEditorStore();
  const hasSelection = useEditorState((state) => getSelectedMark(state) !== undefined);
  const savedSignature = useSavedSignatureStore(({ signature }) => signature);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const offeredSignature = hasSelection ? undefined : savedSignature;
  return (
    <>
      {offeredSignature ? (
        <>
          <View style={styles.saved}>
            <SavedSignatureButton
              signature={offeredSignature}
              onPress={() => placeSignature(store, offeredSignature)}
            />
            <IconButton
              icon={X}
              label={t('editor.signature.deleteSaved')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </View>
          <IconButton icon={Plus} label={t('editor.signature.add')} onPress={onOpenPad} />
        </>
      ) : (
        <ToolbarButton label={t('editor.signature.add')} icon={Plus} onPress={onOpenPad} />
      )}
      {hasSelection && <IconButton icon={Trash} label={t('common.delete')} onPress={() => deleteSelectedMark(store)} />}
      <ConfirmSheet
        title={t('editor.signature.deleteSaved')}
        description={t('editor.signature.deleteDescription')}
        confirmLabel={t('common.delete')}
        isOpen={isConfirmingDeletion}
        onConfirm={() => useSavedSignatureStore.setState({ signature: undefined })}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  saved: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.capsule, backgroundColor: colors.surface },
}));
