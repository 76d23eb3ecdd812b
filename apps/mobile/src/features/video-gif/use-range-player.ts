import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { Easing, type SharedValue, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { useServices } from '@/services/services-context';

import type { TrimRange } from './trim-range';

const TIME_UPDATE_INTERVAL_MS = 100;
/** A seek lands on the frame before its target, which must not count as having left the range. */
const SEEK_TOLERANCE_MS = 250;

export interface RangePlayer {
  player: VideoPlayer;
  positionMs: SharedValue<number>;
  isPaused: boolean;
  togglePlayback: () => void;
  /** Holds the frame at `timeMs`; undefined returns to the start of the range. */
  scrubTo: (timeMs: number | undefined) => void;
}

function configurePlayer(player: VideoPlayer): void {
  player.muted = true;
  player.loop = true;
  player.audioMixingMode = 'mixWithOthers';
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_MS / 1000;
}

function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}

/** Plays `range` of the video at `uri` silently and in a loop, as the GIF will, while the screen is visible. */
export function useRangePlayer(uri: string | undefined, { startMs, endMs }: TrimRange): RangePlayer {
  const { device } = useServices();
  const player = useVideoPlayer(uri ?? null, configurePlayer);
  const positionMs = useSharedValue(0);
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [scrubTimeMs, scrubTo] = useState<number>();
  const isPlaying = uri !== undefined && isFocused && isForeground && !isPaused && scrubTimeMs === undefined;
  const seekTimeMs = scrubTimeMs ?? startMs;

  useEffect(() => device.subscribeToForeground(setIsForeground), [device]);

  useEffect(() => {
    seekPlayer(player, seekTimeMs);
    positionMs.set(seekTimeMs);
  }, [player, positionMs, seekTimeMs]);

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!isPlaying) return;
    const timeMs = currentTime * 1000;
    const isInRange = timeMs >= startMs - SEEK_TOLERANCE_MS && timeMs < endMs;
    if (!isInRange) seekPlayer(player, startMs);
    if (!isInRange || timeMs < positionMs.get()) positionMs.set(isInRange ? timeMs : startMs);
    else positionMs.set(withTiming(timeMs, { duration: TIME_UPDATE_INTERVAL_MS, easing: Easing.linear }));
  });

  return { player, positionMs, isPaused, togglePlayback: () => setIsPaused(!isPaused), scrubTo };
}
