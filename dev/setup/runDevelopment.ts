/** Runs a server, Metro for phones and the browser preview until Ctrl-C or the first exit. */
import concurrently, { type ConcurrentlyResult } from 'concurrently';

import { requireFreePort, requireUv, waitForUrl } from './prerequisites';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY, settings } from './settings';
import { reportFailure } from './SetupError';

export interface DevelopmentServer {
  /** The program and arguments for `uv run`. */
  command: string[];
  /** Does what must precede the server's start, and resolves to its environment variables. */
  prepareEnvironment(): Promise<Record<string, string | undefined>>;
  startDemo?(apiUrl: string): Promise<unknown>;
  /** Labels and values to print after the addresses. */
  demoSummary: Record<string, string>;
}

const ALL_INTERFACES = '0.0.0.0';
const API_URL = `http://127.0.0.1:${settings.apiPort}`;
const PREVIEW_URL = `http://localhost:${settings.previewPort}`;

export function runDevelopment(server: DevelopmentServer): void {
  startDevelopment(server).catch(reportFailure);
}

async function startDevelopment(server: DevelopmentServer): Promise<void> {
  requireUv();
  await requireFreePort(settings.apiPort, 'PORT');
  await requireFreePort(settings.metroPort, 'METRO_PORT');
  await requireFreePort(settings.previewPort, 'PREVIEW_PORT');
  const environment = await server.prepareEnvironment();

  const { commands, result } = startProcesses(server.command, environment);
  // Simulated players run in this process and would keep it alive.
  result.then(
    () => process.exit(),
    () => process.exit(1)
  );

  try {
    await waitForUrl(`${API_URL}/health`);
    await Promise.all([server.startDemo?.(API_URL), compilePreview()]);
  } catch (error) {
    commands.forEach((command) => command.kill());
    throw error;
  }
  printSummary(server.demoSummary);
}

function startProcesses(
  serverCommand: string[],
  serverEnvironment: Record<string, unknown>
): ConcurrentlyResult {
  return concurrently(
    [
      {
        name: 'server',
        command: `uv run ${serverCommand.join(' ')}`,
        cwd: SERVER_DIRECTORY,
        env: { ...serverEnvironment, HOST: ALL_INTERFACES, PORT: settings.apiPort },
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

function printSummary(demoSummary: Record<string, string>): void {
  const lines = Object.entries({
    'Browser preview': PREVIEW_URL,
    Server: API_URL,
    'Metro for phones': `http://localhost:${settings.metroPort} (scan its QR code with a development build)`,
    ...demoSummary,
  }).map(([label, value]) => `  ${label.padEnd(20)}${value}`);
  console.log(`\nSquadgrid is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`);
}
