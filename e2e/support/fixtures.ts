/** Gives each test its own server and database, and fails it on an uncaught error in the app. */
import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import type { GpsState } from '../../dev/browser/gpsState';
import { createDatabase, dropDatabase } from '../../dev/setup/database';
import type { AppConfig } from '../../src/services/device/types';
import { launchDevice, type Device } from './Device';
import { saveCallsign } from './flows';
import { Simulator } from './Simulator';
import { generateDatabaseName, TestServer } from './TestServer';

export interface DeviceOptions {
  /** With a callsign the device opens on the Lobby; without one, on the Callsign screen. */
  callsign?: string;
  gps?: Partial<GpsState>;
  config?: Partial<AppConfig>;
}

interface Fixtures {
  /** Environment variables for the server; set them with `test.use`. */
  serverSettings: Record<string, string>;
  server: TestServer;
  simulator: Simulator;
  openDevice: (options?: DeviceOptions) => Promise<Device>;
}

export const test = baseTest.extend<Fixtures>({
  serverSettings: [{}, { option: true }],

  server: async ({ serverSettings }, use, testInfo) => {
    const databaseName = generateDatabaseName();
    await createDatabase(databaseName, process.env.E2E_TEMPLATE_DATABASE);
    const server = await TestServer.createOnFreePort(databaseName, {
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

  openDevice: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async ({ callsign, gps = {}, config } = {}) => {
      const context = await browser.newContext({ baseURL: process.env.E2E_APP_URL });
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      const device = await launchDevice(context, { apiUrl: server.url, ...config }, gps);
      if (callsign !== undefined) {
        await saveCallsign(device.page, callsign);
      }
      return device;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors.map(({ stack }) => stack)).toEqual([]);
  },
});
