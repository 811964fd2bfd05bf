/** A game day is a calendar date, so it is compared with today in the phone's time zone. */

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats `gameDay` (YYYY-MM-DD) as "Today", "Tomorrow" or a date such as "Sat 13 Jun". */
export function formatGameDay(gameDay: string, nowMs: number): string {
  const date = parseISO(gameDay);
  switch (differenceInCalendarDays(date, nowMs)) {
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    default:
      return format(date, 'EEE d MMM');
  }
}
