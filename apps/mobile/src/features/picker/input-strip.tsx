import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/theme/tokens';

import { AddInputTile } from './add-input-tile';
import { InputTile, REMOVE_OVERHANG } from './input-tile';
import type { ToolInputs } from './use-tool-inputs';

export function InputStrip({ inputs }: { inputs: ToolInputs }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.tiles}
      >
        <View role="radiogroup" aria-label={t('picker.selection')} style={styles.row}>
          {inputs.files.map((file) => (
            <InputTile key={file.id} file={file} inputs={inputs} />
          ))}
        </View>
      </ScrollView>
      <AddInputTile inputs={inputs} />
      {inputs.maxCount > 1 && (
        <View style={styles.count}>
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('picker.position', { current: inputs.files.length, total: inputs.maxCount })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'flex-end', marginTop: 2 - REMOVE_OVERHANG, marginBottom: -2 },
  scroller: { flexGrow: 0, flexShrink: 1, marginEnd: 6 - REMOVE_OVERHANG + SPACING.sm },
  tiles: { paddingEnd: REMOVE_OVERHANG - 6 },
  row: { flexDirection: 'row' },
  count: {
    flexGrow: 1,
    height: 60,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingStart: SPACING.md,
    paddingEnd: SPACING.xs,
  },
});
