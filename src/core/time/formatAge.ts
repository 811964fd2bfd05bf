/** Compact relative times for list rows and cards, rounded down to the largest whole unit. */
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

/**
 * Formats how long before `now` the `timestamp` was. Both are ISO 8601 strings or epoch
 * milliseconds on the server's clock. A `timestamp` after `now` reads "just now".
 */
export function formatAge(timestamp: string | number, now: string | number): string {
  const ageMinutes = differenceInMinutes(now, timestamp);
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
