const MS_PER_DAY = 24 * 60 * 60 * 1000;

const toDayNumber = (date: Date) =>
  Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;

/** Calendar days in the phone's time zone: 1 is yesterday. A date in the future gives 0. */
export function countDaysSince(isoDate: string, now = new Date()): number {
  return Math.max(0, toDayNumber(now) - toDayNumber(new Date(isoDate)));
}
