/** `npm run test:server`: pytest, with the settings of `.env` and one-line prerequisite errors. */
import { spawnSync } from 'node:child_process';

import { runQuery } from './setup/database';
import { requireUv } from './setup/prerequisites';
import { SERVER_DIRECTORY } from './setup/settings';
import { reportFailure } from './setup/SetupError';

async function runPytest(): Promise<void> {
  requireUv();
  await runQuery('SELECT 1');
  const { status } = spawnSync('uv', ['run', 'pytest', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}

runPytest().catch(reportFailure);
