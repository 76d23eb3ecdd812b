import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';

/** The toolbars share the screen with the picture, so their text follows the system font size only this far. */
export const TOOLBAR_FONT_SCALE = 1.3;

type ToolbarButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'isDisabled' | 'onPress'>;

export function ToolbarButton(props: ToolbarButtonProps): ReactElement {
  return <Button variant="surface" size="small" maxFontScale={TOOLBAR_FONT_SCALE} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
