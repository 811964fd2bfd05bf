/** Recognizes the failed requests that mean the device cannot join, so a retry would not help. */

import type { JoinRefusal } from '../../core/operation';
import { getApiError } from './errors';
import type { ErrorCode } from './schema.generated';

const REFUSAL_BY_CODE: Partial<Record<ErrorCode, JoinRefusal>> = {
  operation_ended: 'ended',
  not_found: 'ended',
  player_removed: 'removed',
  forces_locked: 'forcesLocked',
  invalid_invite: 'inviteReplaced',
};

export function getErrorRefusal(error: unknown): JoinRefusal | null {
  const code = getApiError(error)?.code;
  return (code && REFUSAL_BY_CODE[code]) ?? null;
}
