/** What a password form shows after the server rejects a password or locks the form. */

import { useState } from 'react';

import { getApiError } from '../services/api/errors';
import { useCountdown } from './useCountdown';

export interface PasswordRejection {
  passwordError: string | undefined;
  /** Seconds until the next attempt is allowed; zero without a lockout. */
  lockoutSeconds: number;
  /** Returns false, and records nothing, if `error` is not about the password. */
  recordRejection: (error: unknown) => boolean;
  /** Clears "Wrong password". A lockout ends only with its countdown. */
  clearRejection: () => void;
}

export function usePasswordRejection(): PasswordRejection {
  const [isPasswordWrong, setIsPasswordWrong] = useState(false);
  const { remainingSeconds, startCountdown } = useCountdown();

  function recordRejection(error: unknown): boolean {
    const apiError = getApiError(error);
    if (apiError?.code === 'wrong_password') {
      setIsPasswordWrong(true);
      return true;
    }
    if (apiError?.code === 'locked_out' && apiError.retryAfterSeconds !== null) {
      startCountdown(apiError.retryAfterSeconds);
      return true;
    }
    return false;
  }

  function getPasswordError(): string | undefined {
    if (remainingSeconds > 0) return 'Wrong password too many times';
    return isPasswordWrong ? 'Wrong password' : undefined;
  }

  return {
    passwordError: getPasswordError(),
    lockoutSeconds: remainingSeconds,
    recordRejection,
    clearRejection: () => setIsPasswordWrong(false),
  };
}
