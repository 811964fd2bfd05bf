import { MutationObserver, onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { createQueryClient } from '../queryClient';

const REQUEST_RUNNERS = {
  query: (queryFn) => createQueryClient().fetchQuery({ queryKey: ['test'], queryFn }),
  mutation: (mutationFn) => new MutationObserver(createQueryClient(), { mutationFn }).mutate(),
};

describe.each(Object.entries(REQUEST_RUNNERS))('a %s', (_kind, runRequest) => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));
  afterEach(() => onlineManager.setOnline(true));

  it('should retry a timeout twice with backoff', async () => {
    const attemptTimesMs = [];

    runRequest(async () => {
      attemptTimesMs.push(Date.now());
      throw new AxiosError('timeout of 10000ms exceeded', 'ECONNABORTED');
    }).catch(() => undefined);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(attemptTimesMs).toEqual([0, 1_000, 3_000]);
  });

  it('should run while NetInfo reports no network', async () => {
    onlineManager.setOnline(false);

    await expect(runRequest(async () => 'response')).resolves.toBe('response');
  });
});
