import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles, useTheme } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { Button } from './button';
import { ListRow } from './list-row';
import type { Option } from './option';
import { Sheet } from './sheet';
import { useSelectionHandler } from './use-selection-handler';

interface SelectRowProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that opens the platform's picker in a sheet, where iOS's wheel has the height that it needs. */
export function SelectRow<Value extends number | string>({
  title,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectValue = useSelectionHandler(onChange);

  function selectIndex(index: number): void {
    const option = options[index];
    if (option) selectValue(option.value);
  }

  return (
    <>
      <ListRow
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} hasDraggableContent>
        <Picker
          accessibilityLabel={title}
          selectedValue={value}
          onValueChange={(_value, index) => selectIndex(index)}
          dropdownIconColor={colors.text}
          style={styles.picker}
          itemStyle={styles.item}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
        <Button label={t('common.done')} variant="secondary" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    minHeight: SIZES.primaryButton,
    paddingHorizontal: SPACING.lg,
    borderWidth: 0,
    borderRadius: RADII.field,
    fontSize: 17,
    color: colors.text,
    backgroundColor: colors.fill,
  },
  item: { color: colors.text },
}));
