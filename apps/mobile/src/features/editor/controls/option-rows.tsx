import Move from 'lucide-react-native/icons/move';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsTablet } from '@/components/layout/use-is-tablet';
import { IconButton } from '@/components/ui/icon-button';
import { createThemedStyles } from '@/theme/theme';
import { SIZES, SPACING } from '@/theme/tokens';

import { useEditorState, useEditorStore } from '../state/editor-context';

interface OptionRowsProps {
  /** Colours, ratios or arrows. */
  choices: ReactNode;
  /** The buttons of the mode. */
  children: ReactNode;
}

/** Two rows on a phone and one on a tablet. Every mode has the same height, so the picture does not move. */
export function OptionRows({ choices, children }: OptionRowsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useEditorStore();
  const isAdjusting = useEditorState((state) => state.isAdjusting);
  const isTablet = useIsTablet();
  return (
    <View style={isTablet ? styles.singleRow : styles.stackedRows}>
      <View style={[styles.choices, isTablet && styles.tabletChoices]}>{choices}</View>
      {isTablet && <View style={styles.separator} />}
      <View style={styles.actions}>
        {children}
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
  singleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  choices: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  tabletChoices: { flexShrink: 1 },
  separator: { width: 1, height: SPACING.xl, backgroundColor: colors.track },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
}));
