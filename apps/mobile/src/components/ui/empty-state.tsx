import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Text } from './text';

interface EmptyStateProps {
  artwork: ReactNode;
  title: string;
  description: string;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ artwork, title, description, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {artwork}
      <View style={styles.texts}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, padding: SPACING.xl },
  texts: { width: '100%', maxWidth: 340, gap: SPACING.sm },
});
