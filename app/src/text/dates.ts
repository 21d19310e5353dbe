// Moments in words: "10 min ago", "7 January 2027".
import { t } from './t';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const midnightOf = (moment: string | number): number => new Date(moment).setHours(0, 0, 0, 0);

export function formatDate(moment: string): string {
  return new Date(moment).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

/** A moment ahead of this device's clock counts as now. */
export function timeAgo(moment: string, now = Date.now()): string {
  const passed = now - Date.parse(moment);
  if (passed < MINUTE) return t.common.ago.now;
  if (passed < HOUR) return t.common.ago.minutes(Math.floor(passed / MINUTE));
  const days = Math.round((midnightOf(now) - midnightOf(moment)) / DAY);
  if (passed < DAY || days === 0) return t.common.ago.hours(Math.floor(passed / HOUR));
  return days < 7 ? t.common.ago.days(days) : formatDate(moment);
}
