import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

import type { CameraState } from '../../dev/browser/cameraState';
import type { GpsState } from '../../dev/browser/gpsState';
import type { NotificationState } from '../../dev/browser/simulatedNotifications';
import {
  CAMERA_STORAGE_KEY,
  CONFIG_STORAGE_KEY,
  GPS_STORAGE_KEY,
  NOTIFICATIONS_STORAGE_KEY,
} from '../../dev/browser/storedObject';
import type { AppConfig } from '../../src/services/device/types';

/** One phone: a browser context with its own storage, GPS and network. */
export interface Device {
  page: Page;
  /** Changes the simulated GPS. The state survives `page.reload()`, which restarts the app. */
  setGps(changes: Partial<GpsState>): Promise<void>;
  setCamera(changes: Partial<CameraState>): Promise<void>;
  /** Delivers a deep link to the running app. */
  openLink(link: string): Promise<void>;
  /** Returns the text that the app last passed to the share sheet. */
  readSharedText(): Promise<string>;
  readNotifications(): Promise<NotificationState['shownNotifications']>;
  /** Switches airplane mode, which also closes the open WebSocket. */
  setOffline(isOffline: boolean): Promise<void>;
}

export interface LaunchOptions {
  /** Makes the device the same account as a simulated player. */
  deviceId?: string;
  /** Null means that the app has not asked yet, and asks on joining. The default is false. */
  isBackgroundSharingEnabled?: boolean | null;
  gps?: Partial<GpsState>;
  camera?: Partial<CameraState>;
  /** The deep link that launches the app. */
  initialLink?: string;
  config?: Partial<AppConfig>;
}

export async function launchDevice(
  context: BrowserContext,
  {
    deviceId,
    isBackgroundSharingEnabled = false,
    gps = {},
    camera = {},
    initialLink = '',
    config = {},
  }: LaunchOptions
): Promise<Device> {
  const setOffline = await installNetworkSwitch(context);
  await context.addInitScript(
    (initialValues) => {
      for (const [key, value] of Object.entries(initialValues)) {
        // The script also runs on about:blank, which has no storage.
        if (location.protocol === 'http:' && localStorage.getItem(key) === null) {
          localStorage.setItem(key, JSON.stringify(value));
        }
      }
    },
    {
      [CONFIG_STORAGE_KEY]: config,
      [GPS_STORAGE_KEY]: gps,
      [CAMERA_STORAGE_KEY]: camera,
      [NOTIFICATIONS_STORAGE_KEY]: { shownNotifications: [] },
      // Format version 1, which every release of the app has to open.
      'squadgrid.settings': {
        version: 1,
        state: { isBackgroundSharingEnabled, isKeepAwakeEnabled: false },
      },
      ...(deviceId && {
        'squadgrid.profile': {
          version: 1,
          state: { deviceId, callsign: null, lastOperationId: null },
        },
      }),
    }
  );
  const page = await context.newPage();
  await page.goto(`/#${initialLink}`);

  return {
    page,
    setOffline,
    setGps: (changes) => page.evaluate((gpsChanges) => window.updateGpsState(gpsChanges), changes),
    setCamera: (changes) =>
      page.evaluate((cameraChanges) => window.updateCameraState(cameraChanges), changes),
    openLink: (link) => page.evaluate((fragment) => location.assign(fragment), `#${link}`),
    readNotifications: () =>
      page.evaluate(
        (key) => JSON.parse(localStorage[key]).shownNotifications,
        NOTIFICATIONS_STORAGE_KEY
      ),
    readSharedText: () => page.evaluate(() => navigator.clipboard.readText()),
  };
}

async function installNetworkSwitch(context: BrowserContext): Promise<Device['setOffline']> {
  const openSockets: WebSocketRoute[] = [];
  let isNetworkDown = false;

  await context.routeWebSocket(/socket\.io/, async (socket) => {
    if (isNetworkDown) {
      await socket.close();
    } else {
      openSockets.push(socket, socket.connectToServer());
    }
  });

  return async (isOffline) => {
    isNetworkDown = isOffline;
    if (isOffline) {
      await Promise.all(openSockets.splice(0).map((socket) => socket.close()));
    }
    await context.setOffline(isOffline);
  };
}
