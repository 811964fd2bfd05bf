/** Prepares what all tests of a run share: a migrated template database and the browser bundle. */
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { createDatabase, dropDatabase, migrateDatabase } from '../../dev/setup/database';
import { requireUv } from '../../dev/setup/prerequisites';
import { runExpo } from '../../dev/setup/commands';
import { PROJECT_DIRECTORY } from '../../dev/setup/settings';
import { generateDatabaseName } from './TestServer';

export default async function setUpRun(): Promise<() => Promise<void>> {
  requireUv();
  const bundleDirectory = path.join(PROJECT_DIRECTORY, `dev/dist/${process.env.E2E_RUN_ID}`);
  const templateName = generateDatabaseName();
  const tearDownRun = async () => {
    rmSync(bundleDirectory, { recursive: true, force: true });
    await dropDatabase(templateName);
  };

  await createDatabase(templateName);
  try {
    migrateDatabase(templateName);
    runExpo(['export', '--no-minify', '--platform', 'web', '--output-dir', bundleDirectory, 'dev']);
  } catch (error) {
    await tearDownRun();
    throw error;
  }

  process.env.E2E_TEMPLATE_DATABASE = templateName;
  process.env.E2E_APP_URL = await serveDirectory(bundleDirectory);
  return tearDownRun;
}

async function serveDirectory(directory: string): Promise<string> {
  const server = createServer(sirv(directory, { single: true })).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
