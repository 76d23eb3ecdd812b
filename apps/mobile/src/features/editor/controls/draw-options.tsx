import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '@/components/ui/touchable';
import { useSelectionHandler } from '@/components/ui/use-selection-handler';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { RADII, SIZES } from '@/theme/tokens';

import { PEN_WIDTHS } from '../model/pen';
import { useEditorState, useEditorStore } from '../state/editor-context';

const SAMPLE_PATH = 'M5 18c3-7 6-9 8-5s5 3 10-4';
const SAMPLE_SIDE = 28;

export function DrawOptions(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const store = useEditorStore();
  const selectedWidth = useEditorState((state) => state.penWidth);
  const selectWidth = useSelectionHandler((penWidth: number) => store.setState({ penWidth }));
  return (
    <View role="radiogroup" aria-label={t('editor.penWidth')} style={styles.group}>
      {PEN_WIDTHS.map((penWidth, index) => {
        const isSelected = penWidth === selectedWidth;
        return (
          <Touchable
            key={penWidth}
            role="radio"
            aria-label={t('editor.penWidthOption', { level: index + 1 })}
            aria-checked={isSelected}
            onPress={() => selectWidth(penWidth)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Svg width={SAMPLE_SIDE} height={SAMPLE_SIDE}>
              <Path
                d={SAMPLE_PATH}
                fill="none"
                stroke={isSelected ? colors.text : colors.textSecondary}
                strokeWidth={1.25 * 1.8 ** index}
                strokeLinecap="round"
              />
            </Svg>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', borderRadius: RADII.capsule, backgroundColor: colors.surface },
  option: {
    width: 54,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
  selectedOption: { backgroundColor: colors.raised },
}));
