import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import FlipIcon from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSelectionHandler } from '@/components/ui/use-selection-handler';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { CROP_RATIOS, type CropRatio } from '../model/crop';
import { hasOriginalFrame } from '../model/operations';
import { setCropRatio } from '../state/crop-actions';
import { useEditorState, useEditorStore } from '../state/editor-context';
import { commitOperation } from '../state/editor-store';
import { TOOLBAR_FONT_SCALE, ToolbarButton } from './toolbar-button';

export function RatioChips(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useEditorStore();
  const selectedRatio = useEditorState(({ composition }) => composition.cropRatio);
  const selectRatio = useSelectionHandler((ratio: CropRatio) => setCropRatio(store, ratio));
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('editor.crop.ratio')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {CROP_RATIOS.map((ratio) => {
        const isSelected = ratio === selectedRatio;
        return (
          <Touchable
            key={ratio}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectRatio(ratio)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                variant="label"
                weight="500"
                color={isSelected ? 'surface' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={TOOLBAR_FONT_SCALE}
              >
                {ratio === 'free' || ratio === 'original' ? t(`editor.crop.${ratio}`) : ratio}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export function CropOptions(): ReactElement {
  const { t } = useTranslation();
  const store = useEditorStore();
  const isOriginal = useEditorState(({ composition }) => hasOriginalFrame(composition));
  return (
    <>
      <IconButton
        icon={RotateCwSquare}
        label={t('editor.crop.rotate')}
        onPress={() => commitOperation(store, { type: 'rotate' })}
      />
      <IconButton
        icon={FlipIcon}
        label={t('editor.crop.flip')}
        onPress={() => commitOperation(store, { type: 'flip' })}
      />
      <ToolbarButton
        label={t('editor.crop.reset')}
        isDisabled={isOriginal}
        onPress={() => commitOperation(store, { type: 'resetFrame' })}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  target: { flexGrow: 1, minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: { paddingHorizontal: SPACING.sm + 2, paddingVertical: SPACING.sm - 2, borderRadius: RADII.capsule },
  selectedChip: { backgroundColor: colors.text },
}));
