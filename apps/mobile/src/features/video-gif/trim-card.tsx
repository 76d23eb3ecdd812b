import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Metric } from '@/components/ui/metric';
import { SizeEstimate } from '@/features/tool-screen/size-estimate';
import { useFormatters } from '@/i18n/use-formatters';
import { SPACING } from '@/theme/tokens';

import { Filmstrip } from './filmstrip';

/** The filmstrip under the length and the approximate size that its range gives. */
export function TrimCard({
  estimatedBytes,
  ...filmstripProps
}: ComponentProps<typeof Filmstrip> & { estimatedBytes: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { startMs, endMs } = filmstripProps.range;
  const { isPaused, togglePlayback } = filmstripProps.rangePlayer;
  return (
    <Card>
      <View style={styles.summary}>
        <View style={styles.metrics}>
          <Metric
            label={t('gif.length')}
            value={formatNumber((endMs - startMs) / 1000, 1)}
            unit={t('common.units.seconds')}
            style={styles.metric}
          />
          <SizeEstimate sizeBytes={estimatedBytes} style={styles.metric} />
        </View>
        <IconButton
          icon={isPaused ? Play : Pause}
          label={isPaused ? t('gif.play') : t('gif.pause')}
          variant="fill"
          onPress={togglePlayback}
        />
      </View>
      <Filmstrip {...filmstripProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  metrics: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  metric: { flexGrow: 1, minWidth: 72, maxWidth: '100%' },
});
