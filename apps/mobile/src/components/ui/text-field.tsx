import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/theme';

/** A `TextInput` with the theme's colours and the layout's direction. */
export function TextField({ style, ...props }: TextInputProps): ReactElement {
  const { scheme, colors, isRtl } = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      // iOS derives a translucent highlight from this colour. Android paints it as given, which would hide the text.
      selectionColor={Platform.OS === 'android' ? `${colors.accent}40` : colors.accent}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      style={[
        styles.field,
        // Unlike Text, a TextInput does not mirror its alignment.
        { color: colors.text, textAlign: isRtl ? 'right' : 'left' },
        style,
        !props.multiline && styles.singleLine,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { outlineWidth: 0, outlineStyle: 'solid' },
  // A lineHeight shifts the text of a single-line input on iOS.
  singleLine: { lineHeight: undefined },
});
