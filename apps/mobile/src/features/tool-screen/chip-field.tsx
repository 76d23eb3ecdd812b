import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/chip-group';
import { FieldLabel } from '@/components/ui/field-label';
import { SPACING } from '@/theme/tokens';

/** A group of chips under its visible label, with an optional `detail` at the end of the label's line. */
export function ChipField<Value>({
  detail,
  ...props
}: ComponentProps<typeof ChipGroup<Value>> & { detail?: string }): ReactElement {
  return (
    <View style={styles.field}>
      <FieldLabel label={props.label} detail={detail} />
      <ChipGroup {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
