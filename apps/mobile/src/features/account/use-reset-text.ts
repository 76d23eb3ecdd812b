import type { Quota } from '@pixmill/contract/quota';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';

const MINUTE_MS = 60_000;
const TICK_INTERVAL_MS = 15_000;

/** Returns a sentence with the local time of the next reset and a countdown, or undefined if `quota` predates one. */
export function useResetText(quota: Quota | undefined): string | undefined {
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
  const duration = hours > 0 ? t('account.hoursAndMinutes', { hours, minutes }) : t('account.minutes', { minutes });
  return t('account.resetsAt', { time: formatTime(resetsAt), duration: duration.replaceAll(' ', '\u00A0') });
}
