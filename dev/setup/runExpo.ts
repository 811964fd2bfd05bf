import { execFileSync } from 'node:child_process';

import { PROJECT_DIRECTORY } from './settings';

/** Runs the Expo CLI without network access and returns its standard output. */
export function runExpo(
  commandArguments: string[],
  environment: Record<string, string> = {}
): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
