import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { parseInteger } from '@/i18n/parse-integer';
import { useTheme } from '@/theme/theme';
import { SIZES, SPACING } from '@/theme/tokens';
import { TEXT_VARIANTS, useTextStyle } from '@/theme/typography';

import { FieldLabel } from './field-label';
import { Text } from './text';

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
  const { colors, isRtl } = useTheme();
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
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          inputMode="numeric"
          enterKeyHint="done"
          maxLength={9}
          selectTextOnFocus
          selectionColor={colors.accent}
          maxFontSizeMultiplier={TEXT_VARIANTS.value.maxFontScale}
          style={[
            textStyle,
            styles.input,
            { color: isInvalid ? colors.danger : stateColor, textAlign: isRtl ? 'right' : 'left' },
          ]}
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
  // A lineHeight shifts the text of a single-line input on iOS.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    lineHeight: undefined,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
