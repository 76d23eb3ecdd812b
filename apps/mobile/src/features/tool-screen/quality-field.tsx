import { QUALITY_RANGE } from '@pixmill/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SliderField } from '@/components/ui/slider-field';

function getQualityLevel(quality: number): 'low' | 'medium' | 'high' | 'best' {
  if (quality < 40) return 'low';
  if (quality < 70) return 'medium';
  return quality < 93 ? 'high' : 'best';
}

export function QualityField({
  value,
  onChange,
}: {
  value: number;
  onChange: (quality: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SliderField
      label={t('convert.quality')}
      detail={t(`convert.qualityLevels.${getQualityLevel(value)}`)}
      range={QUALITY_RANGE}
      value={value}
      onChange={onChange}
    />
  );
}
