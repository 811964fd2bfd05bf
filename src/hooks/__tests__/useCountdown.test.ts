import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from '../useCountdown';

function renderStartedCountdown(durationSeconds: number) {
  const { result } = renderHook(useCountdown);
  act(() => result.current.startCountdown(durationSeconds));
  return result;
}

describe('useCountdown', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('should count down once a second', () => {
    const result = renderStartedCountdown(60);

    act(() => jest.advanceTimersByTime(3000));

    expect(result.current.remainingSeconds).toBe(57);
  });

  it('should count the time during which timers were suspended', () => {
    const result = renderStartedCountdown(60);

    jest.setSystemTime(Date.now() + 40_000);
    act(() => jest.advanceTimersByTime(1000));

    expect(result.current.remainingSeconds).toBe(19);
  });

  it('should stop at zero', () => {
    const result = renderStartedCountdown(2);

    act(() => jest.advanceTimersByTime(5000));

    expect(result.current.remainingSeconds).toBe(0);
  });
});
