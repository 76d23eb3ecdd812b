import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useBackHandler } from '@/components/ui/use-back-handler';
import { createThemedStyles } from '@/theme/theme';
import { COLORS, RADII, SIZES, SPACING } from '@/theme/tokens';
import { TEXT_VARIANTS } from '@/theme/typography';

import { MARK_COLORS } from '../model/pen';
import { TEXT_LINE_HEIGHT } from '../model/text-layout';
import { useEditorState, useEditorStore } from '../state/editor-context';
import { finishText, getEditedText } from '../state/mark-actions';
import { ColorSwatches } from './color-swatches';

const MAX_TEXT_LENGTH = 500;
const DARK_INKS = [MARK_COLORS.black, MARK_COLORS.navy, MARK_COLORS.blue];

/** Edits a text mark above the keyboard. Every way out keeps the text; Undo takes it back. */
export function TextComposer(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const store = useEditorStore();
  const editedMark = useEditorState(getEditedText);
  const defaultColor = useEditorState(({ colors }) => colors.text);
  const [text, setText] = useState(editedMark?.text ?? '');
  const [color, setColor] = useState(editedMark?.color ?? defaultColor);
  const fieldColors = DARK_INKS.includes(color) ? COLORS.light : COLORS.dark;
  // Seven swatches of 44 points leave no gutter on the narrowest phones.
  const gutter = useWindowDimensions().width < 360 ? 0 : SPACING.lg;
  const title = editedMark ? t('editor.text.edit') : t('editor.text.add');

  function submitText(): void {
    finishText(store, text, color);
  }

  useBackHandler(submitText);

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={submitText} style={styles.overlay}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
        <View
          style={[styles.content, { paddingTop: insets.top + SPACING.sm, paddingBottom: insets.bottom + SPACING.sm }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <Button label={t('common.done')} size="small" onPress={submitText} />
          </View>
          <View style={[styles.card, { marginHorizontal: gutter }]}>
            <TextField
              aria-label={t('editor.modes.text')}
              autoFocus
              multiline
              maxLength={MAX_TEXT_LENGTH}
              maxFontSizeMultiplier={TEXT_VARIANTS.value.maxFontScale}
              placeholder={t('editor.text.placeholder')}
              placeholderTextColor={fieldColors.textSecondary}
              value={text}
              onChangeText={setText}
              style={[styles.field, { color, backgroundColor: fieldColors.fill }]}
            />
            <ColorSwatches value={color} onChange={setColor} />
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, alignItems: 'center' },
  content: { flex: 1, gap: SPACING.md, width: '100%', maxWidth: SIZES.sheetWidth },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  title: { flex: 1 },
  card: {
    flex: 1,
    maxHeight: 280,
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  field: {
    flex: 1,
    marginHorizontal: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.field,
    fontSize: TEXT_VARIANTS.value.fontSize,
    lineHeight: TEXT_VARIANTS.value.fontSize * TEXT_LINE_HEIGHT,
    fontWeight: '600',
    textAlign: 'center',
    textAlignVertical: 'top',
  },
}));
