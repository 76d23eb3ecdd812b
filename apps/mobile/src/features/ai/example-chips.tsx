import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldLabel } from '@/components/ui/field-label';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSelectionHandler } from '@/components/ui/use-selection-handler';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

export interface PromptExample {
  icon: LucideIcon;
  text: string;
}

interface ExampleChipsProps {
  examples: PromptExample[];
  prompt: string;
  onSelect: (example: string) => void;
}

export function ExampleChips({ examples, prompt, onSelect }: ExampleChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectExample = useSelectionHandler(onSelect);
  return (
    <View style={styles.section}>
      <FieldLabel label={t('ai.examples')} />
      <View style={styles.chips}>
        {examples.map(({ icon, text }) => {
          const isUsed = prompt.includes(text);
          return (
            <Touchable key={text} onPress={() => selectExample(text)} style={styles.target}>
              <View style={[styles.chip, isUsed && styles.usedChip]}>
                <Icon icon={icon} size={16} color={isUsed ? 'surface' : 'textSecondary'} />
                <Text variant="label" weight="500" color={isUsed ? 'surface' : 'text'} style={styles.text}>
                  {text}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const CHIP_MARGIN = 3;

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', margin: -CHIP_MARGIN },
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    padding: CHIP_MARGIN,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  usedChip: { backgroundColor: colors.text },
  text: { flexShrink: 1 },
}));
