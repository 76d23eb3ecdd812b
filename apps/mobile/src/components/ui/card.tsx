import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

interface CardProps extends ViewProps {
  /** For a stack of rows, which bring their own vertical padding. */
  isList?: boolean;
}

export function Card({ isList, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isList && styles.list, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADII.card, backgroundColor: colors.surface },
  list: { paddingVertical: SPACING.xs, gap: 0 },
}));
