import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_TILE_WIDTH = 76;

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Use inside a card or a sheet. */
  isOnSurface?: boolean;
  isDirectional?: boolean;
}

/** An icon above a label, inside an `ActionTileRow`. */
export function ActionTile({ icon, label, onPress, isOnSurface, isDirectional }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable onPress={onPress} style={[styles.tile, { minWidth }, isOnSurface && styles.filledTile]}>
      <Icon icon={icon} size={22} isDirectional={isDirectional} />
      <Text variant="caption" weight="500" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

/** Tiles of equal width, which wrap at large font sizes. */
export function ActionTileRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field + 2,
    backgroundColor: colors.surface,
  },
  filledTile: { backgroundColor: colors.fill },
}));
