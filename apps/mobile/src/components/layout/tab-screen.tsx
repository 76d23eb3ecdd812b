import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/text';
import { SIZES, SPACING } from '@/theme/tokens';

import { useIsTablet } from './use-is-tablet';

export const TAB_BAR_HEIGHT = 62;

/** Returns the distance between the floating tab bar and the bottom of the window. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - SPACING.sm, SPACING.md);
}

/** Returns the padding of a tab's scrolling content, which keeps it clear of the floating tab bar. */
export function useTabContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const isTablet = useIsTablet();
  return {
    paddingTop: SPACING.sm,
    paddingHorizontal: Math.max(insets.left, insets.right) + (isTablet ? SPACING.xl : SPACING.lg),
    paddingBottom: tabBarOffset + SPACING.lg + (isTablet ? 0 : TAB_BAR_HEIGHT),
  };
}

export function PageTitle({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <View style={styles.titleRow}>
      <Text role="heading" variant="pageTitle" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

interface TabScreenProps {
  /** A `<Backdrop>`. */
  backdrop?: ReactNode;
  /** The widest that the content gets on a tablet. */
  maxWidth?: number;
  children: ReactNode;
}

/** The frame of a tab that brings its own list; use `useTabContentPadding` on that list. */
export function TabFrame({ backdrop, maxWidth = SIZES.contentWidth, children }: TabScreenProps): ReactElement {
  return (
    <View style={[styles.frame, { paddingTop: useSafeAreaInsets().top }]}>
      {backdrop}
      <View style={[styles.column, { maxWidth }]}>{children}</View>
    </View>
  );
}

/** The layout of a tab with scrolling content, which starts with a `<PageTitle>`. */
export function TabScreen({ children, ...frameProps }: TabScreenProps): ReactElement {
  const padding = useTabContentPadding();
  return (
    <TabFrame {...frameProps}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={[styles.content, padding]}>
        {children}
      </ScrollView>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  content: { flexGrow: 1, gap: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: SIZES.roundButton,
  },
  title: { flexShrink: 1, paddingStart: SPACING.xs },
});
