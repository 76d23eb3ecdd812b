import { PROMPT_LENGTH_RANGE } from '@pixmill/contract/limits';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { FieldError } from '@/components/ui/field-error';
import { FieldLabel } from '@/components/ui/field-label';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { SIZES, SPACING } from '@/theme/tokens';
import { TEXT_VARIANTS, useTextStyle } from '@/theme/typography';

import { ExampleChips, type PromptExample } from './example-chips';
import { applyExample, countPromptCharacters } from './prompt-text';

/** A short prompt is set large; a longer one drops to body size, so that more of it stays visible. */
const MAX_LARGE_PROMPT_LENGTH = 60;

interface PromptCardProps {
  label: string;
  placeholder: string;
  examples: PromptExample[];
  value: string;
  onChange: (prompt: string) => void;
}

export function PromptCard({ label, placeholder, examples, value, onChange }: PromptCardProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const variant = value.length > MAX_LARGE_PROMPT_LENGTH ? 'body' : 'title';
  const textStyle = useTextStyle(variant, '400');
  const length = countPromptCharacters(value);
  const error = getError();

  function getError(): string | undefined {
    const { min, max } = PROMPT_LENGTH_RANGE;
    if (length > max) return t('ai.tooLong', { max });
    // Every prompt is too short for its first keystrokes.
    return !isFocused && length > 0 && length < min ? t('ai.tooShort', { min }) : undefined;
  }

  return (
    <Card>
      <View style={styles.field}>
        <View style={styles.heading}>
          <View style={styles.label}>
            <FieldLabel label={label} />
          </View>
          <Text variant="label" color={error ? 'danger' : 'textSecondary'} isNumeric>
            {t('picker.position', { current: length, total: PROMPT_LENGTH_RANGE.max })}
          </Text>
        </View>
        <View style={styles.inputRow}>
          {/* There is no maxLength, which would cut a pasted text without saying so. */}
          <TextField
            aria-label={label}
            value={value}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            placeholder={placeholder}
            multiline
            enterKeyHint="done"
            submitBehavior="blurAndSubmit"
            maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxFontScale}
            style={[textStyle, styles.input]}
          />
          {value !== '' && (
            <Touchable aria-label={t('ai.clear')} onPress={() => onChange('')} style={styles.clearButton}>
              <Icon icon={X} size={18} color="textSecondary" />
            </Touchable>
          )}
        </View>
        <FieldError message={error} />
      </View>
      <Divider />
      <ExampleChips
        examples={examples}
        prompt={value}
        onSelect={(example) =>
          onChange(
            applyExample(
              value,
              example,
              examples.map(({ text }) => text),
            ),
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  label: { flexShrink: 1 },
  inputRow: { flexDirection: 'row' },
  input: {
    flex: 1,
    minHeight: 88,
    maxHeight: 200,
    padding: 0,
    textAlignVertical: 'top',
  },
  clearButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -SPACING.sm,
    marginEnd: -SPACING.md,
  },
});
