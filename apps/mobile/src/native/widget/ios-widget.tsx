import { HStack, Image, type ImageProps, Link, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Colors, ColorScheme } from '@/theme/tokens';

export interface IosWidgetProps {
  rows: { label: string; url: string; symbolName: NonNullable<ImageProps['systemName']> }[][];
  colors: Record<ColorScheme, Colors>;
}

/**
 * Runs in the widget extension as a serialized function: it can use its parameters and @expo/ui, and nothing else from
 * this bundle. WidgetKit renders its placeholder without props.
 */
export function IosWidget(props: Partial<IosWidgetProps>, environment: WidgetEnvironment): ReactElement {
  'widget';
  const colors = props.colors?.[environment.colorScheme ?? 'light'];
  const maxTileSide = 1000;
  // A tinted home screen draws every opaque fill in the colour of the text.
  const isTinted = environment.widgetRenderingMode === 'accented';
  const tileColor = isTinted || !colors ? '#FFFFFF26' : colors.surface;

  return (
    <VStack spacing={6} modifiers={[padding({ all: 8 }), containerBackground(colors?.background ?? 'clear', 'widget')]}>
      {(props.rows ?? []).map((row, rowIndex) => (
        <HStack key={rowIndex} spacing={6}>
          {row.map((shortcut) => (
            <Link key={shortcut.url} destination={shortcut.url} modifiers={[accessibilityLabel(shortcut.label)]}>
              <VStack
                spacing={5}
                modifiers={[
                  padding({ horizontal: 8 }),
                  frame({ maxWidth: maxTileSide, maxHeight: maxTileSide }),
                  background(tileColor, shapes.roundedRectangle({ cornerRadius: 16 })),
                ]}
              >
                <Image systemName={shortcut.symbolName} size={20} color={colors?.accent} />
                <Text
                  modifiers={[
                    font({ size: 13, weight: 'semibold' }),
                    foregroundStyle(colors?.text ?? 'primary'),
                    lineLimit(1),
                    minimumScaleFactor(0.7),
                  ]}
                >
                  {shortcut.label}
                </Text>
              </VStack>
            </Link>
          ))}
        </HStack>
      ))}
    </VStack>
  );
}
