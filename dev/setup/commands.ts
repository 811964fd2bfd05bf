import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

import { PROJECT_DIRECTORY } from './settings';

/** Returns the command's standard output, or throws an error that holds its standard error. */
export function runCommand(
  command: string,
  commandArguments: string[],
  options: SpawnSyncOptions
): string {
  const result = spawnSync(command, commandArguments, { ...options, encoding: 'utf8' });
  if (result.status !== 0) {
    throw new Error(
      `"${command} ${commandArguments.join(' ')}" failed:\n${result.error ?? result.stderr}`
    );
  }
  return result.stdout;
}

/** Runs the Expo CLI without network access. */
export function runExpo(
  commandArguments: string[],
  environment: Record<string, string> = {}
): string {
  return runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', ...environment },
  });
}
