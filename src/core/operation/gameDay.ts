/** A game day is a calendar date (YYYY-MM-DD) in the time zone of the commander's phone. */

import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

const MAX_LEAD_DAYS = 60;

export function getGameDayRange(nowMs: number): { start: Date; end: Date } {
  return { start: startOfDay(nowMs), end: endOfDay(addDays(nowMs, MAX_LEAD_DAYS)) };
}

/** Adds the instant from which the server counts the automatic end. */
export function createGameDay(date: string | null): { date: string; endsAt: string } | null {
  return date === null ? null : { date, endsAt: endOfDay(parseISO(date)).toISOString() };
}
