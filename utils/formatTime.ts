import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatCount, joinParts } from './formatText';

/** An RFC 3339 time from the API, or a `Date`. Output is in the device time zone. */
type Instant = string | Date;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "09:39". */
export function formatClockTime(instant: Instant): string {
  return format(instant, 'HH:mm');
}

/** "8 Jan", with the year when it is not that of `now`. */
export function formatDate(instant: Instant, now: Date): string {
  return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy');
}

function getRelativeDayName(instant: Instant, now: Date): string | undefined {
  return ['Today', 'Yesterday'][differenceInCalendarDays(now, instant)];
}

/** "Today 09:39", "Yesterday 23:41", "8 Jan 14:12". */
export function formatDateTime(instant: Instant, now: Date): string {
  const day = getRelativeDayName(instant, now) ?? formatDate(instant, now);
  return `${day} ${formatClockTime(instant)}`;
}

/** "Today", "Yesterday", "Friday 8 January". */
export function formatDayHeading(instant: Instant, now: Date): string {
  return (
    getRelativeDayName(instant, now) ??
    format(
      instant,
      isSameYear(instant, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy'
    )
  );
}

/** "11 min", "19 hours", "4 days", rounded down. */
export function formatDuration(minutes: number): string {
  if (minutes < MINUTES_PER_HOUR) return `${Math.floor(minutes)} min`;
  if (minutes < 2 * MINUTES_PER_DAY) {
    return formatCount(Math.floor(minutes / MINUTES_PER_HOUR), 'hour');
  }
  return formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day');
}

/** "just now", "38 min ago", "19 hours ago", "4 days ago". */
export function formatTimeAgo(instant: Instant, now: Date): string {
  const minutes = differenceInMinutes(now, instant);
  return minutes < 1 ? 'just now' : `${formatDuration(minutes)} ago`;
}

/** The elapsed time within the last hour, and the date and time before that. */
export function formatRecentTime(instant: Instant, now: Date): string {
  return differenceInMinutes(now, instant) < MINUTES_PER_HOUR
    ? formatTimeAgo(instant, now)
    : formatDateTime(instant, now);
}

/** "45 min", "1 hour", "1 hour 30 min". */
export function formatTimeout(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return joinParts(
    [hours > 0 && formatCount(hours, 'hour'), minutes > 0 && `${minutes} min`],
    ' '
  );
}
