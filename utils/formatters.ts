import type { Coordinate } from '@/types/geo';
import type { Language } from '@/types/language';

const NO_BREAK_SPACE = '\u00a0';

const joinUnit = (value: string, unit: string) => `${value}${NO_BREAK_SPACE}${unit}`;

function formatClock(totalSec: number): string {
  const wholeSec = Math.max(0, Math.round(totalSec));
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}

function formatPeriod(startYear: number, endYear: number | null): string {
  return endYear === null || endYear === startYear ? String(startYear) : `${startYear}–${endYear}`;
}

/** Five decimals resolve about one metre. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

export function createFormatters(language: Language) {
  const integerFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const dateFormat = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const timeFormat = new Intl.DateTimeFormat(language, {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const minuteUnit = language === 'de' ? 'Min.' : 'min';
  const hourUnit = language === 'de' ? 'Std.' : 'h';

  function formatDistance(distanceM: number): string {
    const stepM = distanceM < 100 ? 5 : 10;
    const roundedM = Math.round(distanceM / stepM) * stepM;
    return roundedM < 1000
      ? joinUnit(String(roundedM), 'm')
      : joinUnit(decimalFormat.format(distanceM / 1000), 'km');
  }

  function formatDuration(durationMin: number): string {
    const wholeMin = Math.max(1, Math.round(durationMin));
    if (wholeMin < 90) return joinUnit(String(wholeMin), minuteUnit);
    const hours = joinUnit(String(Math.floor(wholeMin / 60)), hourUnit);
    return wholeMin % 60 === 0 ? hours : `${hours} ${joinUnit(String(wholeMin % 60), minuteUnit)}`;
  }

  function formatBytes(byteCount: number): string {
    return byteCount <= 999_000
      ? joinUnit(integerFormat.format(Math.ceil(byteCount / 1000)), 'kB')
      : joinUnit(decimalFormat.format(byteCount / 1_000_000), 'MB');
  }

  /** A topic without an end year continues. For a place, that is a single year. */
  function formatTopicPeriod(startYear: number | null, endYear: number | null): string | null {
    if (startYear === null) return null;
    if (endYear !== null) return formatPeriod(startYear, endYear);
    return `${language === 'de' ? 'seit' : 'since'} ${startYear}`;
  }

  return {
    formatBytes,
    formatClock,
    formatDate: (isoDate: string) => dateFormat.format(new Date(isoDate)),
    formatDateTime: (isoDate: string) =>
      [dateFormat, timeFormat].map((format) => format.format(new Date(isoDate))).join(', '),
    formatDecimal: (value: number) => decimalFormat.format(value),
    formatDistance,
    formatDuration,
    formatNumber: (value: number) => integerFormat.format(value),
    formatPeriod,
    formatTopicPeriod,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
