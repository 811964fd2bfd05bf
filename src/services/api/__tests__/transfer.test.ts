import { CanceledError } from 'axios';

import { runTransfer } from '../transfer';

/** Starts a request that ends only when it is aborted. */
function startTransfer(options) {
  const sendRequest = jest.fn(
    ({ signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new CanceledError()));
      })
  );
  const onError = jest.fn();
  runTransfer(sendRequest, options).catch(onError);
  return { config: sendRequest.mock.calls[0][0], onError };
}

describe('runTransfer', () => {
  beforeEach(() => jest.useFakeTimers());

  it('should switch off the request timeout', () => {
    expect(startTransfer().config.timeout).toBe(0);
  });

  it.each(['onUploadProgress', 'onDownloadProgress'])('should report %s', (callbackName) => {
    const onProgress = jest.fn();
    const { config } = startTransfer({ onProgress });

    config[callbackName]({ progress: 0.25 });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  it('should time out after 30 s without progress', async () => {
    const { onError } = startTransfer();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'ETIMEDOUT' }));
  });

  it('should continue for as long as there is progress', async () => {
    const { config, onError } = startTransfer();

    for (const progress of [0.1, 0.2, 0.3]) {
      await jest.advanceTimersByTimeAsync(29_000);
      config.onDownloadProgress({ progress });
    }

    expect(onError).not.toHaveBeenCalled();
  });

  it("should be cancelled by the caller's signal", async () => {
    const controller = new AbortController();
    const { onError } = startTransfer({ signal: controller.signal });

    controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'ERR_CANCELED' }));
  });
});
