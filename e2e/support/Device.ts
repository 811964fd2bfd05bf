import type { BrowserContext, Page } from '@playwright/test';

import type { CameraState } from '../../dev/browser/cameraState';
import type { GpsState } from '../../dev/browser/gpsState';
import type { NotificationState } from '../../dev/browser/simulatedNotifications';
import { NOTIFICATIONS_STORAGE_KEY } from '../../dev/browser/storedObject';
import { installNetworkSwitch } from './networkSwitch';
import { seedStorage, type InitialState } from './seedStorage';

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

export interface LaunchOptions extends InitialState {
  /** The deep link that launches the app. */
  initialLink?: string;
}

/** Resolves once the app shows its first screen. */
export async function launchDevice(
  context: BrowserContext,
  { initialLink = '', ...initialState }: LaunchOptions
): Promise<Device> {
  const setOffline = await installNetworkSwitch(context);
  await seedStorage(context, initialState);
  const page = await context.newPage();
  await page.goto(`/#${initialLink}`);
  await page.locator('#root', { hasText: /\S/ }).waitFor();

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
