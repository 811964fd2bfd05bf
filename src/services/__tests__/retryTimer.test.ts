import { createRetryTimer } from '../retryTimer';

function measureDelaysMs(randomValue) {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const retryTimer = createRetryTimer(jest.fn());
  return Array.from({ length: 7 }, () => {
    const startMs = Date.now();
    retryTimer.scheduleRetry();
    jest.advanceTimersToNextTimer();
    return Date.now() - startMs;
  });
}

describe('createRetryTimer', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => Math.random.mockRestore());

  it('should double the delay up to 10 s', () => {
    expect(measureDelaysMs(1)).toEqual([500, 1_000, 2_000, 4_000, 8_000, 10_000, 10_000]);
  });

  it('should shorten each delay by at most half through jitter', () => {
    expect(measureDelaysMs(0)).toEqual([250, 500, 1_000, 2_000, 4_000, 5_000, 5_000]);
  });
});
