import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { type ColorName, RADII, SIZES, SPACING } from '@/theme/tokens';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const TONES = {
  neutral: { background: 'fill', foreground: 'text' },
  warning: { background: 'warningFill', foreground: 'warning' },
  danger: { background: 'dangerFill', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface BannerProps {
  icon: LucideIcon;
  title: string;
  description?: string;
  tone?: keyof typeof TONES;
  action?: { label: string; detail?: string; onPress: () => void };
}

/** A notice inside the page, with its next step as a button. */
export function Banner({ icon, title, description, tone = 'warning', action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'neutral' ? undefined : title);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.icon}>
        <Icon icon={icon} size={18} color={foreground} />
      </View>
      <View style={styles.content}>
        <Text variant="label" weight="500" color={foreground}>
          {title}
        </Text>
        {description && (
          <Text variant="label" color={tone === 'neutral' ? 'textSecondary' : foreground}>
            {description}
          </Text>
        )}
        {action && <Button {...action} variant="surface" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: SIZES.roundButton,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
  },
  icon: { paddingTop: 1 },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.sm },
});
