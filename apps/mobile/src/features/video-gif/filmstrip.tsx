import { MAX_GIF_DURATION_MS } from '@pixmill/contract/limits';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { HANDLE_WIDTH, TrimHandle } from './trim-handle';
import { moveRange, type TrimRange, type TrimTarget } from './trim-range';
import type { RangePlayer } from './use-range-player';
import type { VideoFrames } from './use-video-frames';

const TRACK_HEIGHT = 60;
const OUTLINE_WIDTH = 3;
/** A mostly vertical movement scrolls the page instead. */
const ACTIVATION_OFFSETS: [number, number] = [-4, 4];

interface FilmstripProps {
  frames: VideoFrames;
  durationMs: number;
  range: TrimRange;
  onChange: (range: TrimRange) => void;
  rangePlayer: RangePlayer;
}

/** The whole video with the selected range. A handle moves one edge; dragging the frames moves both. */
export function Filmstrip({
  frames,
  durationMs,
  range,
  onChange,
  rangePlayer: { positionMs, scrubTo },
}: FilmstripProps): ReactElement {
  const { t } = useTranslation();
  const { formatSeconds } = useFormatters();
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const dragOrigin = useSharedValue({ range, absoluteX: 0 });
  const pointsPerMs = trackWidth / durationMs;
  const startOffset = range.startMs * pointsPerMs;
  const endOffset = range.endMs * pointsPerMs;
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(Math.max(positionMs.get() * pointsPerMs, startOffset), endOffset) }],
  }));

  function createDragGesture(target: TrimTarget): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(ACTIVATION_OFFSETS)
      .onBegin(({ absoluteX }) => dragOrigin.set({ range, absoluteX }))
      .onUpdate(({ absoluteX }) => {
        const origin = dragOrigin.get();
        const nextRange = moveRange(origin.range, target, (absoluteX - origin.absoluteX) / pointsPerMs, durationMs);
        onChange(nextRange);
        scrubTo(target === 'end' ? nextRange.endMs : nextRange.startMs);
      })
      .onFinalize(() => scrubTo(undefined));
  }

  return (
    // Time runs left to right in every language.
    <View style={[styles.timeline, { direction: 'ltr' }]}>
      <View style={styles.rail}>
        <View
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setTrackWidth(layout.width)}
          style={styles.track}
        >
          <GestureDetector gesture={createDragGesture('range')}>
            <View aria-hidden testID="filmstrip" style={styles.frames}>
              {frames.map((frame, index) => (
                <Image key={index} source={frame} style={styles.frame} />
              ))}
              <View style={[styles.overlay, styles.excluded, { width: startOffset }]} />
              <View
                style={[
                  styles.overlay,
                  styles.excluded,
                  { width: trackWidth - endOffset, transform: [{ translateX: endOffset }] },
                ]}
              />
              <View
                style={[
                  styles.overlay,
                  styles.outline,
                  {
                    width: endOffset - startOffset + 2 * HANDLE_WIDTH,
                    transform: [{ translateX: startOffset - HANDLE_WIDTH }],
                  },
                ]}
              />
              <Animated.View style={[styles.overlay, styles.playhead, playheadStyle]} />
            </View>
          </GestureDetector>
          {(['start', 'end'] as const).map((edge) => (
            <TrimHandle
              key={edge}
              edge={edge}
              timeMs={edge === 'start' ? range.startMs : range.endMs}
              durationMs={durationMs}
              offset={edge === 'start' ? startOffset : endOffset}
              gesture={createDragGesture(edge)}
              onStep={(deltaMs) => onChange(moveRange(range, edge, deltaMs, durationMs))}
            />
          ))}
        </View>
      </View>
      <View style={styles.captions}>
        <Text variant="caption" weight="500" isNumeric>
          {`${formatSeconds(range.startMs)} – ${formatSeconds(range.endMs)}`}
        </Text>
        {durationMs > MAX_GIF_DURATION_MS && (
          <Text variant="caption" color="textSecondary" style={styles.limit}>
            {t('gif.maxLength')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  timeline: { gap: SPACING.sm },
  rail: { paddingHorizontal: HANDLE_WIDTH, borderRadius: RADII.thumbnail, backgroundColor: colors.fill },
  track: { height: TRACK_HEIGHT },
  frames: { flex: 1, flexDirection: 'row' },
  frame: { flex: 1, marginVertical: OUTLINE_WIDTH },
  overlay: { position: 'absolute', height: '100%', pointerEvents: 'none' },
  excluded: { backgroundColor: colors.fill, opacity: 0.65 },
  outline: {
    borderRadius: RADII.thumbnail,
    borderWidth: HANDLE_WIDTH,
    borderTopWidth: OUTLINE_WIDTH,
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: colors.text,
  },
  playhead: {
    width: 3,
    marginHorizontal: -1.5,
    borderRadius: RADII.capsule,
    backgroundColor: colors.onScrim,
    boxShadow: '0 0 3px rgba(0, 0, 0, 0.5)',
  },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  limit: { flexShrink: 1 },
}));
