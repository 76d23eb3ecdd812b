import { zodResolver } from '@hookform/resolvers/zod';
import { FPS_RANGE, LOOP_RANGE } from '@pixmill/contract/limits';
import { GIF_WIDTHS, type GifOptions, gifOptionsSchema } from '@pixmill/contract/options';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useLayoutEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SelectRow } from '@/components/ui/select-row';
import { SliderField } from '@/components/ui/slider-field';
import { useSubmitJob } from '@/features/jobs/use-submit-job';
import { getDimensions } from '@/features/picker/get-dimensions';
import { useToolInputs } from '@/features/picker/use-tool-inputs';
import { ChipField } from '@/features/tool-screen/chip-field';
import { getRememberedOptions, rememberOptions } from '@/features/tool-screen/remembered-options';
import { ToolScreen } from '@/features/tool-screen/tool-screen';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';
import { SPACING } from '@/theme/tokens';

import { computeGifDimensions, estimateGifBytes } from './gif-size';
import { TrimCard } from './trim-card';
import { getFirstRange, type TrimRange } from './trim-range';
import { useRangePlayer } from './use-range-player';
import { useVideoFrames } from './use-video-frames';
import { VideoPreview } from './video-preview';

const FIRST_OPTIONS: GifOptions = { startMs: 0, endMs: 0, fps: 15, loop: 0, maxWidth: 480 };
const LOOP_COUNTS = Array.from({ length: LOOP_RANGE.max + 1 }, (_, count) => count);
const rememberedSchema = z.object(gifOptionsSchema.shape).omit({ startMs: true, endMs: true });

export function VideoGifScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatNumber, formatSeconds, joinDetails } = useFormatters();
  const { files } = useServices();
  const inputs = useToolInputs('video_gif');
  const submitJob = useSubmitJob();
  const { control, setValues, handleSubmit } = useForm<GifOptions>({
    resolver: zodResolver(gifOptionsSchema),
    defaultValues: { ...FIRST_OPTIONS, ...getRememberedOptions('video_gif', rememberedSchema) },
  });
  const [startMs, endMs, fps, loop, maxWidth] = useWatch({
    control,
    name: ['startMs', 'endMs', 'fps', 'loop', 'maxWidth'],
  });
  const range: TrimRange = { startMs, endMs };
  const video = inputs.selectedFile;
  const videoDimensions = getDimensions(video);
  const durationMs = video?.durationMs ?? 0;
  // Undefined without a video that the device can decode.
  const gifDimensions = videoDimensions && durationMs > 0 ? computeGifDimensions(videoDimensions, maxWidth) : undefined;
  const frames = useVideoFrames(video);
  const rangePlayer = useRangePlayer(video && gifDimensions && files.getUri(video.path), range);

  useLayoutEffect(() => {
    if (video) setValues(getFirstRange(video.durationMs ?? 0));
  }, [video, setValues]);

  async function submitOptions(options: GifOptions): Promise<void> {
    rememberOptions('video_gif', rememberedSchema, options);
    await submitJob({ tool: 'video_gif', options }, inputs.files);
  }

  return (
    <ToolScreen
      tool="video_gif"
      inputs={inputs}
      subtitle={video && gifDimensions && joinDetails(formatSeconds(durationMs), formatBytes(video.sizeBytes))}
      preview={
        video && gifDimensions ? (
          <VideoPreview
            name={video.name}
            gifDimensions={gifDimensions}
            backgroundFrame={frames[0]}
            player={rangePlayer.player}
            onRemove={() => inputs.removeFile(video.id)}
          />
        ) : (
          <Banner icon={VideoOff} title={t('gif.unplayable')} description={t('gif.unplayableDescription')} />
        )
      }
      strip={
        gifDimensions && (
          <TrimCard
            frames={frames}
            durationMs={durationMs}
            range={range}
            onChange={setValues}
            rangePlayer={rangePlayer}
            estimatedBytes={estimateGifBytes(gifDimensions, { ...range, fps })}
          />
        )
      }
      submitLabel={t('gif.submit')}
      isValid={gifDimensions !== undefined}
      onSubmit={handleSubmit(submitOptions)}
    >
      <Card style={styles.tightCard}>
        <SliderField
          label={t('gif.frameRate')}
          unit={t('gif.fps')}
          range={FPS_RANGE}
          value={fps}
          onChange={(value) => setValues({ fps: value })}
        />
      </Card>
      <Card style={styles.tightCard}>
        <ChipField
          label={t('gif.width')}
          options={GIF_WIDTHS.map((value) => ({ value, label: `${formatNumber(value)} ${t('common.units.px')}` }))}
          value={maxWidth}
          onChange={(value) => setValues({ maxWidth: value })}
        />
        <View style={styles.loop}>
          <Divider />
          <SelectRow
            title={t('gif.loop')}
            options={LOOP_COUNTS.map((count) => ({
              value: count,
              label: count === 0 ? t('gif.forever') : t('gif.playCount', { count }),
            }))}
            value={loop}
            onChange={(value) => setValues({ loop: value })}
          />
        </View>
      </Card>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  tightCard: { paddingBottom: SPACING.xs },
  loop: { marginTop: SPACING.xs },
});
