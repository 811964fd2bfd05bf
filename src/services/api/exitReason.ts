/** Recognizes the errors that mean the device is no longer in the operation. */

import { getApiError } from './errors';
import type { ErrorCode } from './schema.generated';

export type ExitReason = 'ended' | 'removed' | 'notMember';

const EXIT_REASON_BY_CODE: Partial<Record<ErrorCode, ExitReason>> = {
  operation_ended: 'ended',
  not_found: 'ended',
  player_removed: 'removed',
  not_member: 'notMember',
};

export function getExitReason(code: ErrorCode): ExitReason | null {
  return EXIT_REASON_BY_CODE[code] ?? null;
}

/** As `getExitReason`, for the error of a failed request. */
export function getRequestExitReason(error: unknown): ExitReason | null {
  const apiError = getApiError(error);
  return apiError && getExitReason(apiError.code);
}
