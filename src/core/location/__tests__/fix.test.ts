import { buildFix } from '../../../tests/factories';
import { calculateRemainingLifetimeMs } from '../fix';

const NOW_MS = 1_800_000_000_000;
const TWO_HOURS_MS = 7_200_000;

describe('calculateRemainingLifetimeMs', () => {
  it.each([
    [0, 20_000],
    [15_000, 5_000],
    [20_000, 0],
    [240_000, 0],
  ])('should leave a fix of age %i ms a lifetime of %i ms', (ageMs, expectedMs) => {
    const fix = buildFix({ timestampMs: NOW_MS - ageMs });

    expect(calculateRemainingLifetimeMs(fix, NOW_MS, NOW_MS)).toBe(expectedMs);
  });

  describe('on a phone whose clock is 2 h ahead', () => {
    const deviceNowMs = NOW_MS + TWO_HOURS_MS;

    it.each([
      ['the phone clock', deviceNowMs],
      ['satellite time', NOW_MS],
    ])('should accept a new fix stamped with %s', (_clockName, timestampMs) => {
      const fix = buildFix({ timestampMs });

      expect(calculateRemainingLifetimeMs(fix, deviceNowMs, NOW_MS)).toBe(20_000);
    });

    it('should expire a fix that is 4 minutes old', () => {
      const fix = buildFix({ timestampMs: deviceNowMs - 240_000 });

      expect(calculateRemainingLifetimeMs(fix, deviceNowMs, NOW_MS)).toBe(0);
    });
  });
});
