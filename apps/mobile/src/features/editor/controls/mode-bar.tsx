import type { LucideIcon } from 'lucide-react-native';
import Brush from 'lucide-react-native/icons/brush';
import Crop from 'lucide-react-native/icons/crop';
import Signature from 'lucide-react-native/icons/signature';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSelectionHandler } from '@/components/ui/use-selection-handler';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { useEditorState, useEditorStore } from '../state/editor-context';
import { EDITOR_MODES, type EditorMode, setMode } from '../state/editor-store';

const MODE_ICONS: Record<EditorMode, LucideIcon> = { crop: Crop, draw: Brush, text: Type, sign: Signature };

export function ModeBar({ isVertical }: { isVertical: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useEditorStore();
  const selectedMode = useEditorState(({ mode }) => mode);
  const selectMode = useSelectionHandler((mode: EditorMode) => setMode(store, mode));
  return (
    <View role="tablist" style={[styles.bar, !isVertical && styles.horizontalBar]}>
      {EDITOR_MODES.map((mode) => {
        const isSelected = mode === selectedMode;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={mode}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectMode(mode)}
            style={[
              styles.tab,
              isVertical ? styles.verticalTab : styles.horizontalTab,
              isSelected && styles.selectedTab,
            ]}
          >
            <Icon icon={MODE_ICONS[mode]} size={22} color={color} />
            <Text variant="tab" color={color} isCentered>
              {t(`editor.modes.${mode}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { alignSelf: 'center', padding: 5, borderRadius: RADII.sheet + 2, backgroundColor: colors.elevated },
  horizontalBar: { flexDirection: 'row', width: '89%', maxWidth: 420 },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sheet - 3,
  },
  horizontalTab: { flexGrow: 1, minWidth: 56, minHeight: 52 },
  verticalTab: { minWidth: 72, minHeight: 58 },
  selectedTab: { backgroundColor: colors.elevatedSelection },
}));
