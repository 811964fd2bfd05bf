/** Gives each test its own server and database, and fails it on an uncaught error in the app. */
import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import getPort from 'get-port';

import { createDatabase, dropDatabase } from '../../dev/setup/database';
import type { UnitPath } from '../../dev/simulator/operationPlan';
import type { Operation } from '../../src/services/api/schema.generated';
import { launchDevice, type Device, type LaunchOptions } from './Device';
import { joinAsCommander } from './flows';
import { hideAerialImage } from './hideAerialImage';
import { Simulator } from './Simulator';
import { generateDatabaseName, TestServer } from './TestServer';

export interface TestOptions {
  isAerialImageDrawn: boolean;
  /** A program in the server's virtual environment, and its arguments. */
  serverCommand: string[];
  /** Environment variables for the server; set them with `test.use`. */
  serverSettings: Record<string, string>;
}

interface Fixtures {
  server: TestServer;
  simulator: Simulator;
  openDevice: (options?: LaunchOptions) => Promise<Device>;
  /** Opens a device on the Field Map as the commander of an operation that `simulator` created. */
  openCommanderDevice: (
    operation: Operation,
    options?: LaunchOptions & { unit?: UnitPath }
  ) => Promise<Device>;
}

// Below the ephemeral range, where the system could assign the port while the server is stopped.
const PREFERRED_SERVER_PORT = 20_000 + (process.pid % 10_000);

export const test = baseTest.extend<TestOptions & Fixtures, { serverPort: number }>({
  isAerialImageDrawn: [true, { option: true }],
  serverCommand: [['squadgrid-server'], { option: true }],
  serverSettings: [{}, { option: true }],

  serverPort: [
    async ({}, use) => use(await getPort({ port: PREFERRED_SERVER_PORT })),
    { scope: 'worker' },
  ],

  server: async ({ serverCommand, serverSettings, serverPort }, use, testInfo) => {
    const databaseName = generateDatabaseName();
    await createDatabase(databaseName, process.env.E2E_TEMPLATE_DATABASE);
    const server = await TestServer.createOnFreePort(serverCommand, databaseName, {
      PORT: String(serverPort),
      UPLOAD_DIRECTORY: testInfo.outputPath('uploads'),
      ...serverSettings,
    });
    try {
      await server.startProcess();
      await use(server);
    } finally {
      await server.stopProcess();
      await dropDatabase(databaseName);
    }
  },

  simulator: async ({ server }, use) => {
    const simulator = new Simulator(server.url);
    await use(simulator);
    simulator.closeSockets();
  },

  openDevice: async ({ browser, server, isAerialImageDrawn }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async ({ config, ...launchOptions } = {}) => {
      const context = await browser.newContext({ baseURL: process.env.E2E_APP_URL });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      if (!isAerialImageDrawn) {
        await hideAerialImage(context);
      }
      return launchDevice(context, {
        ...launchOptions,
        config: { apiUrl: server.url, ...config },
      });
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors.map(({ stack }) => stack)).toEqual([]);
  },

  openCommanderDevice: async ({ openDevice, simulator }, use) => {
    await use(async (operation, { unit, ...launchOptions } = {}) => {
      const { callsign, deviceId } = simulator.getCommander(operation);
      const device = await openDevice({ callsign, deviceId, ...launchOptions });
      await joinAsCommander(device.page, { operationName: operation.name, unit });
      return device;
    });
  },
});
