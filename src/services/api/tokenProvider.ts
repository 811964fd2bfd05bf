/** The one source of the device's token, shared by HTTP requests and the socket handshake. */

import type { AxiosInstance } from 'axios';

import type { TokenStorage } from '../storage/tokenStorage';
import { registerDevice } from './auth';

export interface TokenProvider {
  /** Returns the stored token, or registers the device. Concurrent callers share one request. */
  getToken: () => Promise<string>;
  /** Records that the server refused `token`. Has no effect if it has already been replaced. */
  discardToken: (token: string) => void;
}

export function createTokenProvider(
  anonymousClient: AxiosInstance,
  tokenStorage: TokenStorage,
  deviceId: string
): TokenProvider {
  let currentToken: string | null = null;
  let isStoredTokenRefused = false;
  let pendingToken: Promise<string> | null = null;

  async function requestToken(): Promise<string> {
    const { token } = await registerDevice(anonymousClient, { deviceId });
    await tokenStorage.writeToken(token);
    return token;
  }

  async function loadToken(): Promise<string> {
    const storedToken = isStoredTokenRefused ? null : await tokenStorage.readToken();
    currentToken = storedToken ?? (await requestToken());
    return currentToken;
  }

  return {
    async getToken() {
      if (currentToken !== null) {
        return currentToken;
      }
      pendingToken ??= loadToken().finally(() => {
        pendingToken = null;
      });
      return pendingToken;
    },

    discardToken(token) {
      if (token === currentToken) {
        currentToken = null;
        isStoredTokenRefused = true;
      }
    },
  };
}
