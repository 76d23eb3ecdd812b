import type { Quota } from '@pixmill/contract/quota';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 1440;
const TICK_INTERVAL_MS = 15_000;

export interface QuotaReset {
  /** In the device's time zone. */
  time: string;
  /** The time that remains. */
  duration: string;
  /** A sentence with `time` and `duration`. */
  text: string;
  /** The elapsed fraction of the quota day. */
  progress: number;
}

/** Returns the next reset with a running countdown, or undefined if `quota` predates the last reset. */
export function useQuotaReset(quota: Quota | undefined): QuotaReset | undefined {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      setNowMs(Date.now());
      const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    }, []),
  );

  if (!quota) return undefined;
  const resetsAt = new Date(quota.resetsAt);
  const minuteCount = Math.ceil((resetsAt.getTime() - nowMs) / MINUTE_MS);
  if (minuteCount <= 0) return undefined;
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  const durationText = hours > 0 ? t('account.hoursAndMinutes', { hours, minutes }) : t('account.minutes', { minutes });
  const values = { time: formatTime(resetsAt), duration: durationText.replaceAll(' ', '\u00A0') };
  return { ...values, text: t('account.resetsAt', values), progress: 1 - minuteCount / MINUTES_PER_DAY };
}
