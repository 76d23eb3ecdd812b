import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import History from 'lucide-react-native/icons/history';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LogoMark } from '@/components/artwork/logo-mark';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '@/components/layout/tab-screen';
import { useIsTablet } from '@/components/layout/use-is-tablet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createThemedStyles } from '@/theme/theme';
import { FLOATING_SHADOW, RADII, SPACING } from '@/theme/tokens';

import type { TabRoutes } from './routes';

const TABS: { name: keyof TabRoutes; icon: LucideIcon }[] = [
  { name: 'Tools', icon: LayoutGrid },
  { name: 'History', icon: History },
  { name: 'Account', icon: CircleUserRound },
];

/** A floating capsule on a phone and a sidebar on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const bottomOffset = useTabBarOffset();

  const tabs = TABS.map(({ name, icon }) => {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? 'text' : 'textSecondary';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={
          isTablet
            ? [styles.sidebarTab, isSelected && styles.selectedSidebarTab]
            : [styles.tab, isSelected && styles.selectedTab]
        }
      >
        <Icon icon={icon} size={22} color={color} />
        <Text
          variant={isTablet ? 'body' : 'tab'}
          weight={isTablet ? '500' : undefined}
          color={color}
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {t(`common.tabs.${name}`)}
        </Text>
      </Touchable>
    );
  });

  if (isTablet) {
    return (
      <View style={[styles.sidebar, { paddingTop: insets.top + SPACING.md }]}>
        <View style={styles.logo}>
          <LogoMark size={36} />
        </View>
        <View role="tablist" style={styles.sidebarTabs}>
          {tabs}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.overlay, { bottom: bottomOffset }]}>
      <View role="tablist" style={styles.capsule}>
        {tabs}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', start: 0, end: 0, alignItems: 'center', pointerEvents: 'box-none' },
  capsule: {
    flexDirection: 'row',
    minHeight: TAB_BAR_HEIGHT,
    padding: 5,
    borderRadius: RADII.capsule,
    backgroundColor: colors.elevated,
    boxShadow: FLOATING_SHADOW,
  },
  tab: {
    minWidth: 90,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.capsule,
  },
  selectedTab: { backgroundColor: colors.elevatedSelection },
  label: { flexShrink: 1 },
  sidebar: { width: 208, gap: SPACING.xl, paddingHorizontal: SPACING.md, backgroundColor: colors.surface },
  logo: { alignItems: 'flex-start', paddingHorizontal: SPACING.md },
  sidebarTabs: { gap: SPACING.xs },
  sidebarTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.field,
  },
  selectedSidebarTab: { backgroundColor: colors.fill },
}));
