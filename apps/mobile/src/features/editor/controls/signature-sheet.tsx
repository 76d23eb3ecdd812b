import Eraser from 'lucide-react-native/icons/eraser';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { SPACING } from '@/theme/tokens';

import type { Point } from '../model/geometry';
import { createSignature } from '../model/marks';
import { useSavedSignatureStore } from '../session/saved-signature-store';
import { useEditorStore } from '../state/editor-context';
import { placeSignature, startNewText } from '../state/mark-actions';
import { SIGNATURE_STROKE_WIDTH, SignaturePad } from './signature-pad';

/** Strokes that were not placed are still on the pad when the sheet opens again. */
export function SignatureSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const store = useEditorStore();
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const [isKept, setIsKept] = useState(true);
  const addStroke = useCallback((points: Point[]) => setStrokes((current) => [...current, points]), []);
  const isEmpty = strokes.length === 0;

  function submitSignature(): void {
    const signature = createSignature(strokes, SIGNATURE_STROKE_WIDTH);
    if (isKept) useSavedSignatureStore.setState({ signature });
    placeSignature(store, signature);
    setStrokes([]);
    onClose();
  }

  function typeSignature(): void {
    onClose();
    store.setState(({ colors }) => ({ colors: { ...colors, text: colors.sign } }));
    startNewText(store);
  }

  return (
    <Sheet title={t('editor.signature.add')} isOpen={isOpen} onClose={onClose} hasDraggableContent>
      <SignaturePad strokes={strokes} onAddStroke={addStroke} />
      <View style={styles.actions}>
        <Button
          label={t('editor.signature.clear')}
          icon={Eraser}
          variant="secondary"
          size="small"
          isDisabled={isEmpty}
          onPress={() => setStrokes([])}
          style={styles.action}
        />
        <Button
          label={t('editor.signature.type')}
          icon={Keyboard}
          variant="secondary"
          size="small"
          onPress={typeSignature}
          style={styles.action}
        />
      </View>
      <SwitchRow title={t('editor.signature.keep')} value={isKept} onChange={setIsKept} />
      <Button label={t('editor.signature.place')} isDisabled={isEmpty} onPress={submitSignature} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
