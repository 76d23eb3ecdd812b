import { COMPRESS_MODES, compressOptionsSchema } from '@pixmill/contract/options';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { useSubmitJob } from '@/features/jobs/use-submit-job';
import { InputPreview } from '@/features/picker/input-preview';
import { useToolInputs } from '@/features/picker/use-tool-inputs';
import { MoreOptions } from '@/features/tool-screen/more-options';
import { getRememberedOptions, rememberOptions } from '@/features/tool-screen/remembered-options';
import { ToolScreen } from '@/features/tool-screen/tool-screen';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

import {
  type CompressForm,
  findFileWithinTarget,
  hasSizeTarget,
  isDownscaleAdvisable,
  isLosslessAvailable,
  rememberedFormSchema,
  toCompressOptions,
} from './compress-form';
import { PercentFields, PresetFields, QualityFields, TargetFields } from './mode-fields';
import { SizeList } from './size-list';

export function CompressScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const inputs = useToolInputs('compress');
  const submitJob = useSubmitJob();
  const { files, selectedFile } = inputs;
  const { control, setValue } = useForm<CompressForm>({
    defaultValues: getRememberedOptions('compress', rememberedFormSchema) ?? rememberedFormSchema.parse({}),
  });
  const form = useWatch({ control, compute: (values: CompressForm) => values });
  // Validity depends on the files as well as on the fields, so it is derived on each render and not in a resolver.
  const options = toCompressOptions(form, files);
  const isInRange = compressOptionsSchema.safeParse(options).success;
  const fileWithinTarget = isInRange ? findFileWithinTarget(options, files) : undefined;
  const isValid = isInRange && !fileWithinTarget;
  const suggestsDownscale = isValid && isDownscaleAdvisable(options, files);

  async function submitOptions(): Promise<void> {
    rememberOptions('compress', rememberedFormSchema, form);
    await submitJob({ tool: 'compress', options }, files);
  }

  return (
    <ToolScreen
      tool="compress"
      inputs={inputs}
      preview={selectedFile && <InputPreview file={selectedFile} detail={formatBytes(selectedFile.sizeBytes)} />}
      submitLabel={t('compress.submit')}
      isValid={isValid}
      onSubmit={submitOptions}
    >
      {isLosslessAvailable(files) && (
        <Card isList>
          <SwitchRow
            title={t('compress.lossless')}
            description={t('compress.losslessDescription')}
            value={form.lossless}
            onChange={(value) => setValue('lossless', value)}
          />
        </Card>
      )}
      {!options.lossless && (
        <>
          <SegmentedControl
            label={t('compress.mode')}
            options={COMPRESS_MODES.map((value) => ({ value, label: t(`compress.modes.${value}`) }))}
            value={form.mode}
            onChange={(value) => setValue('mode', value)}
          />
          <Card style={form.mode !== 'preset' && styles.compactCard}>
            {form.mode === 'preset' && <PresetFields control={control} />}
            {form.mode === 'target' && (
              <TargetFields
                value={form.targetKB}
                onChange={(value) => setValue('targetKB', value)}
                isOutOfRange={!isInRange}
                fileWithinTarget={fileWithinTarget}
              />
            )}
            {form.mode === 'percent' && <PercentFields control={control} />}
            {form.mode === 'quality' && <QualityFields control={control} />}
            {hasSizeTarget(options) && (
              <View>
                <Divider />
                <SwitchRow
                  title={t('compress.allowDownscale')}
                  description={
                    suggestsDownscale ? t('compress.downscaleSuggestion') : t('compress.allowDownscaleDescription')
                  }
                  descriptionColor={suggestsDownscale ? 'warning' : undefined}
                  value={form.allowDownscale}
                  onChange={(value) => setValue('allowDownscale', value)}
                />
              </View>
            )}
          </Card>
        </>
      )}
      {files.length > 0 && <SizeList files={files} options={isInRange ? options : undefined} />}
      <MoreOptions keepLocation={form.keepLocation} onKeepLocationChange={(value) => setValue('keepLocation', value)} />
    </ToolScreen>
  );
}

const styles = StyleSheet.create({ compactCard: { paddingBottom: SPACING.xs } });
