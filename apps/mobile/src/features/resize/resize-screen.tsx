import { resizeOptionsSchema } from '@pixmill/contract/options';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSubmitJob } from '@/features/jobs/use-submit-job';
import { getDimensions } from '@/features/picker/get-dimensions';
import { InputPreview } from '@/features/picker/input-preview';
import { useToolInputs } from '@/features/picker/use-tool-inputs';
import { MoreOptions } from '@/features/tool-screen/more-options';
import { getRememberedOptions, rememberOptions } from '@/features/tool-screen/remembered-options';
import { ToolScreen } from '@/features/tool-screen/tool-screen';
import { useFormatters } from '@/i18n/use-formatters';

import { DpiCard } from './dpi-card';
import { computeOutputDimensions, findSizeError, getShownValue, type ResizeForm, toResizeOptions } from './resize-form';
import { SizeCard } from './size-card';

const rememberedSchema = z.object({ keepAspect: z.boolean() });

export function ResizeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDimensions, joinDetails } = useFormatters();
  const inputs = useToolInputs('resize');
  const submitJob = useSubmitJob();
  const { files, selectedFile } = inputs;
  const { control, reset, setValue } = useForm<ResizeForm>({
    defaultValues: getRememberedOptions('resize', rememberedSchema) ?? { keepAspect: true },
  });
  const form = useWatch({ control, compute: (values: ResizeForm) => values });
  const source = getDimensions(selectedFile);
  // Validity depends on the files as well as on the fields, so it is derived on each render and not in a resolver.
  const options = toResizeOptions(form, source);
  const issues = resizeOptionsSchema.safeParse(options).error?.issues ?? [];
  const invalidFields = issues.map(({ path }) => path[0]);
  const invalidSides = (['width', 'height'] as const).filter((side) => invalidFields.includes(side));
  const sizeError = invalidSides.length === 0 ? findSizeError(form, files) : undefined;
  const output = invalidSides.length === 0 && !sizeError ? computeOutputDimensions(form, source) : undefined;
  const changesSize = (options.width ?? options.height) !== undefined;

  function getHint(): string | undefined {
    if (!changesSize) return options.dpi === undefined ? t('resize.hint') : undefined;
    if (!options.keepAspect) return t('resize.stretchHint');
    return files.length > 1 ? t('resize.batchHint') : undefined;
  }

  async function submitOptions(): Promise<void> {
    rememberOptions('resize', rememberedSchema, form);
    const itemRequests = files.map((file) => ({
      tool: 'resize' as const,
      options: toResizeOptions(form, getDimensions(file)),
    }));
    await submitJob({ tool: 'resize', options }, files, itemRequests);
  }

  return (
    <ToolScreen
      tool="resize"
      inputs={inputs}
      subtitle={source && joinDetails(t('picker.imageCount', { count: files.length }), formatDimensions(source))}
      preview={selectedFile && <InputPreview file={selectedFile} outputDimensions={output} />}
      submitLabel={
        output && changesSize && files.length === 1
          ? t('resize.submitTo', { dimensions: formatDimensions(output) })
          : t('resize.submit')
      }
      isValid={issues.length === 0 && !sizeError}
      onSubmit={submitOptions}
    >
      <SizeCard
        form={form}
        onChange={(nextForm) => reset(nextForm)}
        source={source}
        invalidSides={invalidSides}
        sizeError={sizeError}
        hint={getHint()}
      />
      <DpiCard
        value={getShownValue(form.dpi, selectedFile?.dpi)}
        onChange={(dpi) => setValue('dpi', dpi ?? null)}
        isInvalid={invalidFields.includes('dpi')}
        output={output}
      />
      <MoreOptions keepLocation={form.keepLocation} onKeepLocationChange={(value) => setValue('keepLocation', value)} />
    </ToolScreen>
  );
}
