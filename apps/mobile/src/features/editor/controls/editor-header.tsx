import { useNavigation } from '@react-navigation/native';
import Redo from 'lucide-react-native/icons/redo-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '@/components/layout/use-is-tablet';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

import { canRedo, canUndo, redoOperation, undoOperation } from '../model/edit-session';
import { getOrientedCrop } from '../model/operations';
import { useEditorState, useEditorStore } from '../state/editor-context';
import { updateSession } from '../state/editor-store';
import { TOOLBAR_FONT_SCALE } from './toolbar-button';

/** The size of the export, which follows a crop handle while it is dragged. */
function StatusLine(): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions } = useFormatters();
  const dimensions = formatDimensions(getOrientedCrop(useEditorState(({ composition }) => composition)));
  return (
    <View style={styles.status}>
      <Icon icon={ShieldCheck} size={14} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        isNumeric
        isCentered
        maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
        style={styles.statusText}
      >
        {t('editor.status', { dimensions: dimensions.replaceAll(' ', '\u00A0') })}
      </Text>
    </View>
  );
}

export function EditorHeader({ onExport }: { onExport: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useEditorStore();
  const isTablet = useIsTablet();
  const hasUndo = useEditorState(({ session }) => canUndo(session));
  const hasRedo = useEditorState(({ session }) => canRedo(session));
  return (
    <View style={styles.header}>
      <View style={styles.buttons}>
        <View style={isTablet && styles.tabletStart}>
          <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
        </View>
        <View style={styles.history}>
          <IconButton
            icon={Undo}
            label={t('editor.undo')}
            isDirectional
            isDisabled={!hasUndo}
            onPress={() => updateSession(store, undoOperation)}
          />
          <IconButton
            icon={Redo}
            label={t('editor.redo')}
            isDirectional
            isDisabled={!hasRedo}
            onPress={() => updateSession(store, redoOperation)}
          />
        </View>
        <View style={isTablet && styles.tabletEnd}>
          <Button label={t('editor.export')} size="small" maxFontScale={TOOLBAR_FONT_SCALE} onPress={onExport} />
        </View>
      </View>
      <StatusLine />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  tabletStart: { flex: 1 },
  tabletEnd: { flex: 1, alignItems: 'flex-end' },
  history: { flexDirection: 'row', gap: SPACING.sm },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs + 2 },
  statusText: { flexShrink: 1 },
});
