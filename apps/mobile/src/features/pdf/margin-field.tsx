import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/field-error';
import { NumberField } from '@/components/ui/number-field';
import { ChipField } from '@/features/tool-screen/chip-field';
import { useFormatters } from '@/i18n/use-formatters';

import { MARGIN_PRESETS_MM } from './page-rules';

const PRESETS = ['none', 'small', 'large'] as const;
const CHOICES = [...PRESETS, 'custom'] as const;
type MarginChoice = (typeof CHOICES)[number];

interface MarginFieldProps {
  initialMarginMm: number;
  /** Receives NaN while the custom field holds no integer. */
  onChange: (marginMm: number) => void;
  error: string | undefined;
}

export function MarginField({ initialMarginMm, onChange, error }: MarginFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [marginMm, setMarginMm] = useState<number | undefined>(initialMarginMm);
  // State, because typing 10 into the custom field must not close it.
  const [choice, setChoice] = useState<MarginChoice>(
    PRESETS.find((preset) => MARGIN_PRESETS_MM[preset] === marginMm) ?? 'custom',
  );

  function changeMargin(nextMarginMm: number | undefined): void {
    setMarginMm(nextMarginMm);
    onChange(nextMarginMm ?? Number.NaN);
  }

  function selectChoice(nextChoice: MarginChoice): void {
    setChoice(nextChoice);
    if (nextChoice !== 'custom') changeMargin(MARGIN_PRESETS_MM[nextChoice]);
  }

  return (
    <>
      <ChipField
        label={t('pdf.margins')}
        columnCount={CHOICES.length + 1}
        detail={choice === 'custom' ? undefined : `${formatNumber(MARGIN_PRESETS_MM[choice])} ${t('common.units.mm')}`}
        options={CHOICES.map((value) => ({ value, label: t(`pdf.marginPresets.${value}`) }))}
        value={choice}
        onChange={selectChoice}
      />
      {choice === 'custom' && (
        <NumberField
          label={t('pdf.customMargin')}
          unit={t('common.units.mm')}
          value={marginMm}
          onChange={changeMargin}
          isInvalid={Boolean(error)}
        />
      )}
      <FieldError message={error} />
    </>
  );
}
