import { act } from '@testing-library/react-native';

/** Advances Jest's fake clock, and flushes the promises and renders that result. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
