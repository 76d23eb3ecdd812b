import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseInteger } from '@/i18n/parse-integer';
import { useTheme } from '@/theme/theme';
import { SIZES, SPACING } from '@/theme/tokens';
import { TEXT_VARIANTS, useTextStyle } from '@/theme/typography';

import { FieldLabel } from './field-label';
import { Text } from './text';
import { TextField } from './text-field';

interface NumberFieldProps {
  label: string;
  /** Undefined while the field is empty; NaN while its text is not an integer. */
  value: number | undefined;
  onChange: (value: number | undefined) => void;
  unit: string;
  placeholder?: string;
  isInvalid?: boolean;
}

/** An integer input that looks like a large value. */
export function NumberField({
  label,
  value,
  onChange,
  unit,
  placeholder = '–',
  isInvalid,
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const textStyle = useTextStyle('value');
  const [isFocused, setIsFocused] = useState(false);
  const [typedText, setTypedText] = useState('');
  // The typed text stays as it is, separators included, until `value` is changed from outside.
  const text = Object.is(parseInteger(typedText), value) ? typedText : String(value ?? '');
  const stateColor = isFocused ? colors.accent : colors.text;
  const underlineColor = isFocused ? colors.accent : colors.separator;

  function changeText(nextText: string): void {
    setTypedText(nextText);
    onChange(parseInteger(nextText));
  }

  return (
    <View style={styles.field}>
      <FieldLabel label={label} />
      <View style={[styles.valueRow, { borderBottomColor: isInvalid ? colors.danger : underlineColor }]}>
        {/* The invisible copy positions the unit after the digits while the input fills the whole row. */}
        <View aria-hidden style={styles.unitRow}>
          <Text variant="value" style={styles.invisible}>
            {text || placeholder}
          </Text>
          <Text weight="500" color="textSecondary" maxFontSizeMultiplier={TEXT_VARIANTS.value.maxFontScale}>
            {unit}
          </Text>
        </View>
        <TextField
          aria-label={label}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder={placeholder}
          inputMode="numeric"
          enterKeyHint="done"
          // The number pad of iOS has no return key, and the label of its replacement is English by default.
          inputAccessoryViewButtonLabel={t('common.done')}
          maxLength={9}
          selectTextOnFocus
          maxFontSizeMultiplier={TEXT_VARIANTS.value.maxFontScale}
          style={[textStyle, styles.input, { color: isInvalid ? colors.danger : stateColor }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  valueRow: { minHeight: SIZES.touchTarget + 1, justifyContent: 'center', borderBottomWidth: 1, overflow: 'hidden' },
  unitRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  invisible: { opacity: 0 },
  input: { position: 'absolute', width: '100%', height: '100%', padding: 0 },
});
