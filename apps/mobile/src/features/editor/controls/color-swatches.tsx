import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RadioGroup } from '@/components/ui/radio-group';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { MARK_COLOR_NAMES, MARK_COLORS } from '../model/pen';
import { useEditorState, useEditorStore } from '../state/editor-context';
import { getSelectedMark, type MarkMode } from '../state/editor-store';
import { setMarkColor } from '../state/mark-actions';

export function ColorSwatches({ value, onChange }: { value: string; onChange: (color: string) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <RadioGroup
      label={t('editor.color')}
      options={MARK_COLOR_NAMES.map((name) => ({ value: MARK_COLORS[name], label: t(`editor.colors.${name}`) }))}
      value={value}
      onChange={onChange}
      style={styles.group}
      targetStyle={styles.target}
      renderOption={({ value: color }, isSelected) => (
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
        </View>
      )}
    />
  );
}

/** The colour of the selected mark, or of the next mark of `mode`. */
export function MarkColorSwatches({ mode }: { mode: MarkMode }): ReactElement {
  const store = useEditorStore();
  const color = useEditorState((state) => getSelectedMark(state)?.color ?? state.colors[mode]);
  return <ColorSwatches value={color} onChange={(nextColor) => setMarkColor(store, mode, nextColor)} />;
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', justifyContent: 'center', paddingHorizontal: SPACING.xs },
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.capsule },
  selectedRing: { borderColor: colors.text },
  // The edge keeps black and navy visible on the dark background.
  swatch: {
    width: 30,
    height: 30,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.3)',
    borderRadius: RADII.capsule,
  },
}));
