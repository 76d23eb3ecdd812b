import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/theme/tokens';

import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string;
  descriptionColor?: ColorName;
  icon?: LucideIcon;
  /** The current value, shown after the title. */
  value?: string;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  accessory?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

/** A row of a `<Card isList>` or of a sheet. */
export function ListRow({
  title,
  description,
  descriptionColor = 'textSecondary',
  icon,
  value,
  accessory,
  onPress,
  isDestructive,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const chevron = onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional />;
  const content = (
    <>
      {icon && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text weight="500" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {description && (
            <Text variant="label" color={descriptionColor}>
              {description}
            </Text>
          )}
        </View>
        {value && (
          <Text color="textSecondary" style={styles.titles}>
            {value}
          </Text>
        )}
      </View>
      {accessory === undefined ? chevron : accessory}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 52, paddingVertical: SPACING.sm + 2 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titles: { flexShrink: 1 },
});
