import { zodResolver } from '@hookform/resolvers/zod';
import { CONVERT_FORMATS, type ConvertFormat, FORMAT_CAPABILITIES } from '@pixmill/contract/formats';
import {
  type ConvertOptions,
  convertOptionsSchema,
  DEFAULT_BACKGROUND_COLOR,
  DEFAULT_ICO_SIZE,
} from '@pixmill/contract/options';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip-group';
import { Divider } from '@/components/ui/divider';
import { FieldError } from '@/components/ui/field-error';
import { FieldLabel } from '@/components/ui/field-label';
import { SelectRow } from '@/components/ui/select-row';
import { Text } from '@/components/ui/text';
import { useSubmitJob } from '@/features/jobs/use-submit-job';
import { useToolInputs } from '@/features/picker/use-tool-inputs';
import { MoreOptions } from '@/features/tool-screen/more-options';
import { QualityField } from '@/features/tool-screen/quality-field';
import { getRememberedOptions, rememberOptions } from '@/features/tool-screen/remembered-options';
import { ToolScreen } from '@/features/tool-screen/tool-screen';
import { isolateText } from '@/i18n/formatters';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

const ICO_SIZES = [16, 24, 32, 48, 64, 96, 128, 256];
const FORMAT_OPTIONS = CONVERT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }));
const FIRST_OPTIONS: ConvertOptions = { format: 'jpg', quality: FORMAT_CAPABILITIES.jpg.defaultQuality };
const rememberedSchema = convertOptionsSchema.omit({ keepLocation: true });

function BackgroundField({ value, onChange }: { value: string; onChange: (color: string) => void }): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: DEFAULT_BACKGROUND_COLOR, label: t('convert.backgrounds.white') },
    { value: '#000000', label: t('convert.backgrounds.black') },
  ];
  return (
    <View style={styles.background}>
      <Divider />
      <FieldLabel label={t('convert.background')} />
      <ChipGroup label={t('convert.background')} options={options} value={value} onChange={onChange} />
    </View>
  );
}

export function ConvertScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions } = useFormatters();
  const inputs = useToolInputs('convert');
  const submitJob = useSubmitJob();
  const { control, setValue, handleSubmit } = useForm<ConvertOptions>({
    resolver: zodResolver(convertOptionsSchema),
    defaultValues: getRememberedOptions('convert', rememberedSchema) ?? FIRST_OPTIONS,
  });
  const {
    format = 'jpg',
    quality,
    icoSize = DEFAULT_ICO_SIZE,
    backgroundColor = DEFAULT_BACKGROUND_COLOR,
    keepLocation,
  } = useWatch({ control });
  const { alpha, maxSide } = FORMAT_CAPABILITIES[format];
  const formatName = format.toUpperCase();
  const oversizedFile = inputs.files.find(({ width = 0, height = 0 }) => Math.max(width, height) > maxSide);

  function changeFormat(nextFormat: ConvertFormat): void {
    if (nextFormat === format) return;
    setValue('format', nextFormat);
    // The same number means a different quality in each encoder.
    setValue('quality', FORMAT_CAPABILITIES[nextFormat].defaultQuality);
  }

  async function submitOptions(options: ConvertOptions): Promise<void> {
    rememberOptions('convert', rememberedSchema, options);
    await submitJob({ tool: 'convert', options }, inputs.files);
  }

  return (
    <ToolScreen
      tool="convert"
      inputs={inputs}
      submitLabel={t('convert.submit', { format: formatName })}
      isValid={!oversizedFile}
      onSubmit={handleSubmit(submitOptions)}
    >
      <Card>
        <FieldLabel label={t('convert.format')} />
        <ChipGroup
          label={t('convert.format')}
          options={FORMAT_OPTIONS}
          columnCount={5}
          value={format}
          onChange={changeFormat}
        />
        <Text variant="label" color="textSecondary">
          {t(`convert.hints.${format}`)}
        </Text>
        <FieldError
          message={
            oversizedFile &&
            t('convert.tooLarge', { name: isolateText(oversizedFile.name), format: formatName, max: maxSide })
          }
        />
      </Card>
      {quality !== undefined && (
        <Card style={styles.sliderCard}>
          <QualityField value={quality} onChange={(value) => setValue('quality', value)} />
        </Card>
      )}
      {format === 'ico' && (
        <Card isList>
          <SelectRow
            title={t('convert.iconSize')}
            options={ICO_SIZES.map((size) => ({ value: size, label: formatDimensions({ width: size, height: size }) }))}
            value={icoSize}
            onChange={(value) => setValue('icoSize', value)}
          />
        </Card>
      )}
      <MoreOptions keepLocation={keepLocation} onKeepLocationChange={(value) => setValue('keepLocation', value)}>
        {!alpha && <BackgroundField value={backgroundColor} onChange={(value) => setValue('backgroundColor', value)} />}
      </MoreOptions>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  sliderCard: { paddingBottom: SPACING.xs },
  background: { gap: SPACING.md, paddingBottom: SPACING.md },
});
