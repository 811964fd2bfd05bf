/** `npm run dev`: prepares the database, then runs everything until Ctrl-C or the first exit. */
import concurrently, { type ConcurrentlyResult } from 'concurrently';

import {
  buildServerEnvironment,
  createDatabase,
  getDevelopmentDatabaseName,
  hasDatabase,
  migrateDatabase,
} from './setup/database';
import { requireFreePort, requireUv, waitForUrl } from './setup/prerequisites';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY, settings } from './setup/settings';
import { DEMO_OPERATION } from './simulator/demoOperation';
import { runSimulator } from './simulator/runSimulator';

const API_URL = `http://127.0.0.1:${settings.apiPort}`;
const METRO_URL = `http://localhost:${settings.metroPort}`;
const PREVIEW_URL = `http://localhost:${settings.previewPort}`;

async function main(): Promise<void> {
  requireUv();
  await requireFreePort(settings.apiPort, 'PORT');
  await requireFreePort(settings.metroPort, 'METRO_PORT');
  await requireFreePort(settings.previewPort, 'PREVIEW_PORT');

  const databaseName = getDevelopmentDatabaseName();
  if (!(await hasDatabase(databaseName))) {
    await createDatabase(databaseName);
  }
  migrateDatabase(databaseName);

  const { commands, result } = startProcesses(databaseName);
  // The simulated players run in this process and would keep it alive.
  result.then(
    () => process.exit(),
    () => process.exit(1)
  );

  try {
    await waitForUrl(`${API_URL}/health`);
    await Promise.all([runSimulator(API_URL), compilePreview()]);
  } catch (error) {
    commands.forEach((command) => command.kill());
    throw error;
  }
  printSummary();
}

function startProcesses(databaseName: string): ConcurrentlyResult {
  return concurrently(
    [
      {
        name: 'server',
        command: 'uv run squadgrid-server',
        cwd: SERVER_DIRECTORY,
        env: {
          ...buildServerEnvironment(databaseName),
          HOST: '0.0.0.0',
          PORT: settings.apiPort,
          UPLOAD_DIRECTORY: settings.uploadDirectory,
        },
      },
      {
        name: 'preview',
        command: `expo start dev --web --port ${settings.previewPort}`,
        env: {
          EXPO_OFFLINE: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
          BROWSER: 'none',
          EXPO_PUBLIC_PREVIEW_API_URL: API_URL,
        },
      },
      {
        name: 'phone',
        command: `expo start --dev-client --port ${settings.metroPort}`,
        env: { EXPO_OFFLINE: '1', API_PORT: settings.apiPort },
        // Expo prints its QR code only when it has the terminal.
        raw: true,
      },
    ],
    { cwd: PROJECT_DIRECTORY, killOthersOn: ['success', 'failure'], successCondition: 'first' }
  );
}

/** Requests the bundle once, so that the printed address opens without a blank page. */
async function compilePreview(): Promise<void> {
  await waitForUrl(`${PREVIEW_URL}/status`);
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  await (await fetch(`${PREVIEW_URL}${bundlePath}`)).arrayBuffer();
}

function printSummary(): void {
  const unitPasswords = DEMO_OPERATION.forces.flatMap((force) =>
    force.units
      .filter((unit) => unit.password !== undefined)
      .map((unit) => `${force.name} / ${unit.name}: ${unit.password}`)
  );
  console.log(`
Squadgrid is running. Ctrl-C stops it.

  Browser preview   ${PREVIEW_URL}
  Server            ${API_URL}
  Metro for phones  ${METRO_URL} (scan its QR code with a development build)

  Demo operation    ${DEMO_OPERATION.name}
  Password          ${DEMO_OPERATION.password}
  Unit passwords    ${unitPasswords.join(', ')}
`);
}

main().catch((error: Error) => {
  console.error(error.stack);
  process.exitCode = 1;
});
