import { zodResolver } from '@hookform/resolvers/zod';
import { MARGIN_MM_RANGE } from '@pixmill/contract/limits';
import { PAGE_SIZES, type PdfOptions, pdfOptionsSchema } from '@pixmill/contract/options';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useSubmitJob } from '@/features/jobs/use-submit-job';
import { useToolInputs } from '@/features/picker/use-tool-inputs';
import { ChipField } from '@/features/tool-screen/chip-field';
import { getRememberedOptions, rememberOptions } from '@/features/tool-screen/remembered-options';
import { SizeEstimate } from '@/features/tool-screen/size-estimate';
import { ToolScreen } from '@/features/tool-screen/tool-screen';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';

import { MarginField } from './margin-field';
import { PagePreview } from './page-preview';
import { estimatePdfBytes, findMarginViolation, getFirstPdfOptions } from './page-rules';
import { PageStrip } from './page-strip';

const ORIENTATIONS = ['auto', 'portrait', 'landscape'] as const;
const IMAGE_QUALITIES = ['compact', 'original'] as const;
const rememberedSchema = pdfOptionsSchema.omit({ order: true });

export function PdfScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { device } = useServices();
  const inputs = useToolInputs('pdf');
  const submitJob = useSubmitJob();
  const { control, setValue, handleSubmit } = useForm<PdfOptions>({
    resolver: zodResolver(pdfOptionsSchema),
    defaultValues: { ...getFirstPdfOptions(device.getRegionCode()), ...getRememberedOptions('pdf', rememberedSchema) },
  });
  const [pageSize, orientation, marginMm, combine, imageQuality = 'original'] = useWatch({
    control,
    name: ['pageSize', 'orientation', 'marginMm', 'combine', 'imageQuality'],
  });
  const { files, selectedFile } = inputs;
  const selectedIndex = files.findIndex((file) => file === selectedFile);
  const isMarginInRange = pdfOptionsSchema.shape.marginMm.safeParse(marginMm).success;
  const pageOptions = { pageSize, orientation, marginMm: isMarginInRange ? marginMm : 0 };
  const estimatedBytes = estimatePdfBytes(files, { ...pageOptions, imageQuality });
  const marginError = getMarginError();

  function getMarginError(): string | undefined {
    if (!isMarginInRange) return t('common.rangeError', { ...MARGIN_MM_RANGE });
    const violation = findMarginViolation(files, pageOptions);
    return violation && t('pdf.marginTooLarge', { number: violation.pageIndex + 1, max: violation.maxMarginMm });
  }

  async function submitOptions(options: PdfOptions): Promise<void> {
    rememberOptions('pdf', rememberedSchema, options);
    await submitJob({ tool: 'pdf', options }, files);
  }

  return (
    <ToolScreen
      tool="pdf"
      inputs={inputs}
      subtitle={selectedFile && t('pdf.summary', { count: files.length, size: formatBytes(estimatedBytes) })}
      preview={
        selectedFile && (
          <PagePreview
            file={selectedFile}
            pageIndex={selectedIndex}
            pageCount={files.length}
            options={pageOptions}
            isCombined={combine}
          />
        )
      }
      strip={<PageStrip inputs={inputs} selectedIndex={selectedIndex} />}
      submitLabel={combine || files.length < 2 ? t('pdf.submit') : t('pdf.submitMany', { count: files.length })}
      isValid={!marginError}
      onSubmit={handleSubmit(submitOptions)}
    >
      <Card>
        <ChipField
          label={t('pdf.pageSize')}
          columnCount={PAGE_SIZES.length + 1}
          options={PAGE_SIZES.map((value) => ({ value, label: t(`pdf.pageSizes.${value}`) }))}
          value={pageSize}
          onChange={(value) => setValue('pageSize', value)}
        />
        {pageSize !== 'fit' && (
          <SegmentedControl
            label={t('pdf.orientation')}
            options={ORIENTATIONS.map((value) => ({ value, label: t(`pdf.orientations.${value}`) }))}
            value={orientation}
            onChange={(value) => setValue('orientation', value)}
          />
        )}
        <MarginField initialMarginMm={marginMm} onChange={(value) => setValue('marginMm', value)} error={marginError} />
      </Card>
      <Card>
        {files.length !== 1 && (
          <ChipField
            label={t('pdf.output')}
            options={[
              { value: true, label: t('pdf.combined') },
              { value: false, label: t('pdf.separate') },
            ]}
            value={combine}
            onChange={(value) => setValue('combine', value)}
          />
        )}
        <ChipField
          label={t('pdf.imageQuality')}
          options={IMAGE_QUALITIES.map((value) => ({ value, label: t(`pdf.imageQualities.${value}`) }))}
          value={imageQuality}
          onChange={(value) => setValue('imageQuality', value)}
        />
        <Text variant="label" color="textSecondary">
          {t(`pdf.imageQualityHints.${imageQuality}`)}
        </Text>
        {selectedFile && (
          <>
            <Divider />
            <SizeEstimate sizeBytes={estimatedBytes} />
          </>
        )}
      </Card>
    </ToolScreen>
  );
}
