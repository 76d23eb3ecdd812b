import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Text } from './text';

/** The small label above a value or a group of controls, with an optional `detail` at the end of its line. */
export function FieldLabel({ label, detail }: { label: string; detail?: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="label" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      {detail && (
        <Text variant="label" color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  text: { flexShrink: 1 },
});
