import { calculatePublishDelayMs } from '../publishingRule';

const ORIGIN = { lat: 49.6, lng: 14.2 };
const FOUR_METERS_NORTH = { lat: 49.600036, lng: 14.2 };
const SIX_METERS_NORTH = { lat: 49.600054, lng: 14.2 };
const LAST_SENT = { position: ORIGIN, sentAtMs: 100_000 };

describe('calculatePublishDelayMs', () => {
  it('should make the first position due at once', () => {
    expect(calculatePublishDelayMs(null, ORIGIN, 100_000)).toBe(0);
  });

  it('should wait for the rest of 5 s after 4 m of movement', () => {
    expect(calculatePublishDelayMs(LAST_SENT, FOUR_METERS_NORTH, 102_000)).toBe(3_000);
  });

  it('should make an unchanged position due after 5 s', () => {
    expect(calculatePublishDelayMs(LAST_SENT, ORIGIN, 105_000)).toBe(0);
  });

  it('should make a position due after 6 m of movement', () => {
    expect(calculatePublishDelayMs(LAST_SENT, SIX_METERS_NORTH, 102_000)).toBe(0);
  });

  it('should wait for the rest of 1 s after 6 m of movement', () => {
    expect(calculatePublishDelayMs(LAST_SENT, SIX_METERS_NORTH, 100_300)).toBe(700);
  });

  it('should make a position due after the clock was set back', () => {
    expect(calculatePublishDelayMs(LAST_SENT, ORIGIN, 40_000)).toBe(0);
  });
});
