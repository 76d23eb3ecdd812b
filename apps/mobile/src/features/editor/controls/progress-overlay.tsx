import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { createThemedStyles, useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

/** Covers the screen while work is in progress. */
export function ProgressOverlay({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View aria-modal aria-busy style={styles.overlay}>
      <Card style={styles.card}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <Text weight="500" isCentered>
          {message}
        </Text>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  card: { alignItems: 'center', maxWidth: '100%', padding: SPACING.xl },
}));
