import { BYTES_PER_KB, PERCENT_RANGE, TARGET_KB_RANGE } from '@pixmill/contract/limits';
import { COMPRESS_PRESETS } from '@pixmill/contract/options';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { FieldError } from '@/components/ui/field-error';
import { FieldLabel } from '@/components/ui/field-label';
import { NumberField } from '@/components/ui/number-field';
import { SliderField } from '@/components/ui/slider-field';
import { Text } from '@/components/ui/text';
import type { InputFile } from '@/features/picker/input-file';
import { QualityField } from '@/features/tool-screen/quality-field';
import { isolateText } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/use-formatters';

import type { CompressForm } from './compress-form';

const QUICK_TARGETS_KB = [100, 200, 500, 1000];

interface ModeFieldProps {
  control: Control<CompressForm, unknown, unknown>;
}

export function PresetFields({ control }: ModeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'preset' });
  return (
    <>
      <FieldLabel label={t('compress.level')} />
      <ChipGroup
        label={t('compress.level')}
        options={COMPRESS_PRESETS.map((value) => ({ value, label: t(`compress.presets.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <Text variant="label" color="textSecondary">
        {t(`compress.presetHints.${field.value}`)}
      </Text>
    </>
  );
}

interface TargetFieldsProps {
  value: number | undefined;
  onChange: (targetKB: number | undefined) => void;
  isOutOfRange: boolean;
  fileWithinTarget: InputFile | undefined;
}

export function TargetFields({ value, onChange, isOutOfRange, fileWithinTarget }: TargetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const errorMessage = isOutOfRange
    ? t('common.rangeError', { ...TARGET_KB_RANGE })
    : fileWithinTarget &&
      t('compress.targetTooLarge', {
        name: isolateText(fileWithinTarget.name),
        size: formatBytes(fileWithinTarget.sizeBytes),
      });
  return (
    <>
      <NumberField
        label={t('compress.target')}
        unit={t('common.units.kb')}
        value={value}
        onChange={onChange}
        isInvalid={Boolean(errorMessage)}
      />
      <FieldError message={errorMessage} />
      <ChipGroup
        label={t('resize.quickSizes')}
        options={QUICK_TARGETS_KB.map((targetKB) => ({ value: targetKB, label: formatBytes(targetKB * BYTES_PER_KB) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function PercentFields({ control }: ModeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'percent' });
  return (
    <SliderField
      label={t('compress.percent')}
      unit="%"
      range={PERCENT_RANGE}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function QualityFields({ control }: ModeFieldProps): ReactElement {
  const { field } = useController({ control, name: 'quality' });
  return <QualityField value={field.value} onChange={field.onChange} />;
}
