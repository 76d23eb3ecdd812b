import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsTablet } from '@/components/layout/use-is-tablet';
import { IconButton } from '@/components/ui/icon-button';
import { createThemedStyles } from '@/theme/theme';
import { SIZES, SPACING } from '@/theme/tokens';

import { useEditorState, useEditorStore } from '../state/editor-context';
import { AdjustOptions, MoveAndScaleButtons } from './adjust-options';
import { MarkColorSwatches } from './color-swatches';
import { CropOptions, RatioChips } from './crop-options';
import { DrawOptions } from './draw-options';
import { SignOptions } from './sign-options';
import { TextOptions } from './text-options';

/** Two rows on a phone and one on a tablet. Every mode has the same height, so the picture does not move. */
export function ModeOptions({ onOpenPad }: { onOpenPad: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useEditorStore();
  const isTablet = useIsTablet();
  const mode = useEditorState((state) => state.mode);
  const isAdjusting = useEditorState((state) => state.isAdjusting);
  const choices = mode === 'crop' ? <RatioChips /> : <MarkColorSwatches mode={mode} />;
  const options = {
    crop: <CropOptions />,
    draw: <DrawOptions />,
    text: <TextOptions />,
    sign: <SignOptions onOpenPad={onOpenPad} />,
  };
  return (
    <View style={isTablet ? styles.singleRow : styles.stackedRows}>
      <View style={[styles.choices, isTablet && styles.tabletCell]}>
        {isAdjusting ? <MoveAndScaleButtons /> : choices}
      </View>
      {isTablet && <View style={styles.separator} />}
      <View style={[styles.options, isTablet && styles.tabletCell]}>
        {isAdjusting ? <AdjustOptions /> : options[mode]}
        <IconButton
          icon={Move}
          label={t('editor.adjust.toggle')}
          variant={isAdjusting ? 'selected' : 'surface'}
          isChecked={isAdjusting}
          onPress={() => store.setState({ isAdjusting: !isAdjusting, isPenDown: false })}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stackedRows: { gap: SPACING.sm },
  singleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // A fixed width keeps the colours in position when the buttons beside them change.
  tabletCell: { width: 372, flexShrink: 1 },
  choices: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  separator: { width: 1, height: SPACING.xl, backgroundColor: colors.track },
  options: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
}));
