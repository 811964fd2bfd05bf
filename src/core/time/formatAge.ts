/** Compact relative times for list rows and cards, rounded down to the largest whole unit. */
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

/**
 * Formats how long before `nowMs` the `timestamp` (ISO 8601 or epoch milliseconds) was, both on
 * the server's clock. A `timestamp` after `nowMs` reads "just now".
 */
export function formatAge(timestamp: string | number, nowMs: number): string {
  const ageMinutes = differenceInMinutes(nowMs, timestamp);
  if (ageMinutes < 1) {
    return 'just now';
  }
  if (ageMinutes < minutesInHour) {
    return `${ageMinutes} min ago`;
  }
  if (ageMinutes < minutesInDay) {
    return `${Math.floor(ageMinutes / minutesInHour)} h ago`;
  }
  return `${Math.floor(ageMinutes / minutesInDay)} d ago`;
}
