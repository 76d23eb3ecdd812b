import { BYTES_PER_KB } from '@pixmill/contract/limits';
import type { Dimensions } from '@pixmill/contract/resize';
import type { TFunction } from 'i18next';

const BYTE_UNITS = ['b', 'kb', 'mb', 'gb'] as const;

/** Keeps a file name or other user text from reordering the sentence around it, whatever its script. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

export interface Formatters {
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** 0.61 is "61%". */
  formatPercent(fraction: number): string;
  /** The signed change from `before` to `after`, such as "−88%". */
  formatChange(before: number, after: number): string;
  /** For a `Metric`: 4,100,000 is `{ value: '4.1', unit: 'MB' }`. */
  splitBytes(sizeBytes: number): { value: string; unit: string };
  formatBytes(sizeBytes: number): string;
  /** "4032 × 3024", with the width first in every layout direction. */
  formatDimensions(dimensions: Dimensions): string;
  /** 4000 is "4.0 s". */
  formatSeconds(durationMs: number): string;
  /** Joins short facts, such as "PDF · 4 pages", and leaves out the absent ones. */
  joinDetails(...details: (string | false | undefined)[]): string;
  formatTime(date: Date): string;
  formatDate(date: Date): string;
}

/** `dateLocale` adds the device's region to `language`, because the region decides the clock and the date order. */
export function createFormatters(t: TFunction, language: string, dateLocale: string, isRtl: boolean): Formatters {
  // Constructing an Intl formatter is slow on Hermes, so each one is built once.
  const decimalFormats = [0, 1, 2].map(
    (maximumFractionDigits) => new Intl.NumberFormat(language, { maximumFractionDigits }),
  );
  const pixelFormat = new Intl.NumberFormat(language, { useGrouping: false, maximumFractionDigits: 1 });
  const secondsFormat = new Intl.NumberFormat(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  const timeFormat = new Intl.DateTimeFormat(dateLocale, { hour: 'numeric', minute: '2-digit' });
  const dateFormat = new Intl.DateTimeFormat(dateLocale, { year: 'numeric', month: 'long', day: 'numeric' });

  function keepLeftToRight(text: string): string {
    return isRtl ? `\u2066${text}\u2069` : text;
  }

  function formatNumber(value: number, maxFractionDigits = 0): string {
    return (decimalFormats[maxFractionDigits] ?? pixelFormat).format(value);
  }

  function splitBytes(sizeBytes: number): { value: string; unit: string } {
    const exponent = BYTE_UNITS.findIndex(
      (_unit, index) => Math.round(sizeBytes / BYTES_PER_KB ** index) < BYTES_PER_KB,
    );
    const value = sizeBytes / BYTES_PER_KB ** (exponent === -1 ? BYTE_UNITS.length - 1 : exponent);
    return { value: formatNumber(value, value < 100 ? 1 : 0), unit: t(`common.units.${BYTE_UNITS[exponent] ?? 'gb'}`) };
  }

  return {
    formatNumber,
    splitBytes,
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatChange(before, after) {
      // A file that still exists is never "−100%".
      const percent = Math.max(-99, Math.round((100 * (after - before)) / before));
      const sign = percent < 0 ? '−' : '+';
      return keepLeftToRight(`${percent === 0 ? '' : sign}${percentFormat.format(Math.abs(percent) / 100)}`);
    },
    formatBytes(sizeBytes) {
      const { value, unit } = splitBytes(sizeBytes);
      return `${value}\u00A0${unit}`;
    },
    formatDimensions: ({ width, height }) =>
      keepLeftToRight(`${pixelFormat.format(width)} × ${pixelFormat.format(height)}`),
    formatSeconds: (durationMs) => `${secondsFormat.format(durationMs / 1000)}\u00A0${t('common.units.seconds')}`,
    // Without the right-to-left mark, a number would attach to a Latin word before the separator.
    joinDetails: (...details) =>
      details.filter((detail) => typeof detail === 'string').join(isRtl ? ' \u200F· ' : ' · '),
    formatTime: (date) => timeFormat.format(date),
    formatDate: (date) => dateFormat.format(date),
  };
}
