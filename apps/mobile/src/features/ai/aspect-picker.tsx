import { type Aspect, ASPECT_SHAPES } from '@pixmill/contract/aspects';
import { ASPECTS } from '@pixmill/contract/options';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSelectionHandler } from '@/components/ui/use-selection-handler';
import { fitDimensions } from '@/features/tool-screen/animated-dimensions';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

const SHAPE_BOUNDS = { width: 26, height: 26 };
const ASPECT_NAMES = {
  '1:1': 'square',
  '4:3': 'landscape',
  '3:4': 'portrait',
  '16:9': 'wide',
  '9:16': 'tall',
} as const;

export function AspectPicker({ value, onChange }: { value: Aspect; onChange: (aspect: Aspect) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectAspect = useSelectionHandler(onChange);
  return (
    <View role="radiogroup" aria-label={t('ai.aspect')} style={styles.row}>
      {ASPECTS.map((aspect) => {
        const isSelected = aspect === value;
        return (
          <Touchable
            key={aspect}
            role="radio"
            aria-label={`${t(`ai.aspects.${ASPECT_NAMES[aspect]}`)}, ${aspect}`}
            aria-checked={isSelected}
            onPress={() => selectAspect(aspect)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <View style={styles.shapeBounds}>
              <View
                style={[
                  styles.shape,
                  isSelected && styles.selectedShape,
                  fitDimensions(ASPECT_SHAPES[aspect], SHAPE_BOUNDS),
                ]}
              />
            </View>
            <Text variant="caption" weight="500" color={isSelected ? 'surface' : 'text'} maxFontSizeMultiplier={1.5}>
              {aspect}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  selectedTile: { backgroundColor: colors.text },
  shapeBounds: { ...SHAPE_BOUNDS, alignItems: 'center', justifyContent: 'center' },
  shape: { borderWidth: SIZES.iconStroke, borderRadius: SPACING.xs, borderColor: colors.textSecondary },
  selectedShape: { borderColor: colors.surface },
}));
