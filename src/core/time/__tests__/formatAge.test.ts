import { formatAge } from '../formatAge';

const NOW_MS = Date.parse('2026-05-16T12:00:00Z');

describe('formatAge', () => {
  it.each([
    ['2026-05-16T12:00:00Z', 'just now'],
    ['2026-05-16T11:59:01Z', 'just now'],
    ['2026-05-16T11:59:00Z', '1 min ago'],
    ['2026-05-16T11:00:01Z', '59 min ago'],
    ['2026-05-16T11:00:00Z', '1 h ago'],
    ['2026-05-15T12:00:01Z', '23 h ago'],
    ['2026-05-15T12:00:00Z', '1 d ago'],
    ['2026-03-17T12:00:00Z', '60 d ago'],
  ])('should format %s as "%s"', (timestamp, expectedAge) => {
    expect(formatAge(timestamp, NOW_MS)).toBe(expectedAge);
  });

  it('should never format a negative age', () => {
    expect(formatAge('2026-05-16T14:00:00Z', NOW_MS)).toBe('just now');
  });

  it('should accept epoch milliseconds', () => {
    expect(formatAge(NOW_MS - 42 * 60_000, NOW_MS)).toBe('42 min ago');
  });
});
