import { SIDE_RANGE } from '@pixmill/contract/limits';
import type { Dimensions } from '@pixmill/contract/resize';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip-group';
import { FieldError } from '@/components/ui/field-error';
import { IconButton } from '@/components/ui/icon-button';
import { NumberField } from '@/components/ui/number-field';
import { Text } from '@/components/ui/text';
import { useSelectionHandler } from '@/components/ui/use-selection-handler';
import { isolateText } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

import {
  computeOutputDimensions,
  editSide,
  getShownValue,
  QUICK_SIZES,
  type ResizeForm,
  type Side,
  type SizeError,
  toggleLock,
} from './resize-form';

/** Below this window width, in points divided by the font scale, two five-digit fields do not fit side by side. */
const MIN_SINGLE_ROW_WIDTH = 360;

interface SizeCardProps {
  form: ResizeForm;
  onChange: (form: ResizeForm) => void;
  /** The size of the selected image. */
  source: Dimensions | undefined;
  invalidSides: Side[];
  sizeError: SizeError | undefined;
  hint: string | undefined;
}

export function SizeCard({ form, onChange, source, invalidSides, sizeError, hint }: SizeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions, formatPercent } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;
  const selectForm = useSelectionHandler(onChange);
  const output = computeOutputDimensions(form, source);
  const quickSizeOptions = QUICK_SIZES.map((quickSize, index) => ({
    value: index,
    label: 'scale' in quickSize ? formatPercent(quickSize.scale) : `${quickSize.longSide}\u00A0${t('common.units.px')}`,
  }));

  function getErrorMessage(): string | undefined {
    if (invalidSides.length > 0) return t('common.rangeError', { ...SIDE_RANGE });
    if (!sizeError) return undefined;
    const dimensions = sizeError.reason === 'sideOutOfRange' ? formatDimensions(sizeError.dimensions) : '';
    return t(`resize.errors.${sizeError.reason}`, {
      name: isolateText(sizeError.file.name),
      dimensions,
      max: SIDE_RANGE.max,
    });
  }

  function renderField(side: Side): ReactElement {
    return (
      <View style={styles.field}>
        <NumberField
          label={t(`resize.${side}`)}
          unit={t('common.units.px')}
          value={getShownValue(form[side], (output ?? source)?.[side])}
          onChange={(value) => onChange(editSide(form, source, side, value))}
          isInvalid={invalidSides.includes(side)}
        />
      </View>
    );
  }

  const errorMessage = getErrorMessage();
  return (
    <Card>
      <View style={styles.fields}>
        {renderField('width')}
        <IconButton
          icon={form.keepAspect ? Lock : LockOpen}
          label={t('resize.lock')}
          variant={form.keepAspect ? 'selected' : 'fill'}
          isChecked={form.keepAspect}
          onPress={() => selectForm(toggleLock(form, source))}
        />
        {isSingleRow && renderField('height')}
      </View>
      {!isSingleRow && <View style={styles.fields}>{renderField('height')}</View>}
      <FieldError message={errorMessage} />
      <ChipGroup
        label={t('resize.quickSizes')}
        options={quickSizeOptions}
        value={form.quickSizeIndex}
        onChange={(quickSizeIndex) => onChange({ ...form, quickSizeIndex, width: undefined, height: undefined })}
      />
      {hint && !errorMessage && (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  field: { flex: 1 },
});
