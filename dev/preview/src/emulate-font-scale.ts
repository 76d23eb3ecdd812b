import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize !== undefined && { fontSize: fontSize * scale }),
    ...(lineHeight !== undefined && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Applies a phone's font size setting, for which react-native-web has no equivalent. */
export function emulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render;
    component.render = (props, ref) => renderUnscaled(scaleTextProps(props, fontScale), ref);
  }

  // Each resize replaces the window metrics.
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
}
