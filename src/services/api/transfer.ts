/** Image transfers, which may take minutes on a weak signal and so time out only when they stall. */

import { AxiosError, type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';

const STALL_TIMEOUT_MS = 30_000;

export interface TransferOptions {
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** `sendRequest` must pass the config that it receives to axios. */
export async function runTransfer<TResponse>(
  sendRequest: (config: AxiosRequestConfig) => Promise<TResponse>,
  { onProgress, signal }: TransferOptions = {}
): Promise<TResponse> {
  const stallController = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function restartStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => stallController.abort(), STALL_TIMEOUT_MS);
  }

  function handleProgress({ progress }: AxiosProgressEvent): void {
    restartStallTimer();
    if (progress !== undefined) {
      onProgress?.(progress);
    }
  }

  restartStallTimer();
  try {
    return await sendRequest({
      timeout: 0,
      signal: AbortSignal.any(signal ? [signal, stallController.signal] : [stallController.signal]),
      onUploadProgress: handleProgress,
      onDownloadProgress: handleProgress,
    });
  } catch (error) {
    throw stallController.signal.aborted
      ? new AxiosError(`Transfer made no progress for ${STALL_TIMEOUT_MS} ms`, AxiosError.ETIMEDOUT)
      : error;
  } finally {
    clearTimeout(stallTimer);
  }
}
