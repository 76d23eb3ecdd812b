import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '@/components/ui/field-label';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useChipStyles } from '@/components/ui/use-chip-styles';
import { useSelectionHandler } from '@/components/ui/use-selection-handler';
import { SPACING } from '@/theme/tokens';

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
  const chipStyles = useChipStyles();
  const selectExample = useSelectionHandler(onSelect);
  return (
    <View style={styles.section}>
      <FieldLabel label={t('ai.examples')} />
      <View style={chipStyles.group}>
        {examples.map(({ icon, text }) => {
          const isUsed = prompt.includes(text);
          return (
            <Touchable key={text} onPress={() => selectExample(text)} style={chipStyles.target}>
              <View style={[chipStyles.chip, styles.chip, isUsed && chipStyles.selectedChip]}>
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

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
  text: { flexShrink: 1 },
});
