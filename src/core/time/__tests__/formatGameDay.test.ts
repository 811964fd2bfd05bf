import { formatGameDay } from '../formatGameDay';

const LATE_THURSDAY_MS = new Date('2026-06-11T23:59:00').getTime();

describe('formatGameDay', () => {
  it.each([
    ['2026-06-10', 'Wed 10 Jun'],
    ['2026-06-11', 'Today'],
    ['2026-06-12', 'Tomorrow'],
    ['2026-06-13', 'Sat 13 Jun'],
  ])('should format %s as "%s" late on 11 June, local time', (gameDay, expectedText) => {
    expect(formatGameDay(gameDay, LATE_THURSDAY_MS)).toBe(expectedText);
  });
});
