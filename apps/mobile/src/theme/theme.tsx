import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/services-context';

import { COLORS, type Colors, type ColorScheme } from './tokens';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The direction of the layout, which follows a language change only after the app has reloaded. */
  isRtl: boolean;
}

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: COLORS.light, isRtl: false });

/** Nest it to give a subtree a fixed `scheme`. */
export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }): ReactElement {
  const isRtl = useServices().device.getLayoutDirection() === 'rtl';
  const theme = useMemo(() => ({ scheme, colors: COLORS[scheme], isRtl }), [scheme, isRtl]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once per colour scheme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create<Styles>(createStyles(COLORS.light)),
    dark: StyleSheet.create<Styles>(createStyles(COLORS.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().scheme];
  };
}
