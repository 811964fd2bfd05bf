/** Reads the settings that `app.config.ts` embedded in the build. */

import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { AppConfig } from './types';

const DEFAULT_API_PORT = '8000';

interface ExtraConfig {
  apiUrl?: string;
  apiPort?: string;
  sentryDsn?: string;
  hasMapsKey?: Partial<Record<typeof Platform.OS, boolean>>;
}

function readExtraConfig(): ExtraConfig {
  return Constants.expoConfig?.extra ?? {};
}

function parseApiUrl(text: string): string | null {
  return z.url({ protocol: /^https?$/ }).safeParse(text).data ?? null;
}

/** In development the server runs on Metro's host. A release build has no `hostUri`. */
function getDevelopmentApiUrl(hostUri: string | undefined, apiPort: string): string | null {
  return hostUri ? `http://${new URL(`http://${hostUri}`).hostname}:${apiPort}` : null;
}

export function readSentryDsn(): string | null {
  return readExtraConfig().sentryDsn?.trim() || null;
}

export function readAppConfig(): AppConfig {
  const { apiUrl, apiPort, hasMapsKey } = readExtraConfig();
  return {
    apiUrl: apiUrl
      ? parseApiUrl(apiUrl)
      : getDevelopmentApiUrl(Constants.expoConfig?.hostUri, apiPort || DEFAULT_API_PORT),
    hasMapsKey: hasMapsKey?.[Platform.OS] ?? false,
    version: Constants.expoConfig?.version ?? '',
  };
}
