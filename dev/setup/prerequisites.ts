import getPort from 'get-port';
import waitOn from 'wait-on';
import which from 'which';

import { settings } from './settings';
import { SetupError } from './SetupError';

/** Chromium without its toolbar, which costs about one CPU second in every browser context. */
const HEADLESS_SHELL = 'chromium-headless-shell';

function hasCommand(command: string): boolean {
  return which.sync(command, { nothrow: true }) !== null;
}

export function requireUv(): void {
  if (!hasCommand('uv')) {
    throw new SetupError(
      'uv is not on PATH: install it (https://docs.astral.sh/uv/), then run "uv sync --project server".'
    );
  }
}

export function findChromiumPath(): string {
  const command =
    settings.chromiumPath || (hasCommand(HEADLESS_SHELL) ? HEADLESS_SHELL : 'chromium');
  if (!hasCommand(command)) {
    throw new SetupError(
      `"${command}" was not found: install Chromium, or set CHROMIUM_PATH in .env to a Chromium or Chrome executable.`
    );
  }
  return which.sync(command);
}

export async function requireFreePort(port: number, settingName: string): Promise<void> {
  if ((await getPort({ port })) !== port) {
    throw new SetupError(
      `Port ${port} is in use: stop the program that listens on it, or set ${settingName} in .env.`
    );
  }
}

export async function waitForUrl(url: string): Promise<void> {
  // @ts-expect-error wait-on documents `proxy: false`, which its type declarations lack.
  await waitOn({ resources: [url], interval: 100, timeout: 60_000, proxy: false });
}
