import type { BrowserContext } from '@playwright/test';

import type { CameraState } from '../../dev/browser/cameraState';
import type { GpsState } from '../../dev/browser/gpsState';
import {
  CAMERA_STORAGE_KEY,
  CONFIG_STORAGE_KEY,
  GPS_STORAGE_KEY,
  NOTIFICATIONS_STORAGE_KEY,
} from '../../dev/browser/storedObject';
import type { AppConfig } from '../../src/services/device/types';

export interface InitialState {
  /** With a callsign the app opens on the Lobby; without one, on the Callsign screen. */
  callsign?: string;
  /** Makes the device the same account as a simulated player. */
  deviceId?: string;
  /** Null means that the app has not asked yet, and asks on joining. The default is false. */
  isBackgroundSharingEnabled?: boolean | null;
  gps?: Partial<GpsState>;
  camera?: Partial<CameraState>;
  config?: Partial<AppConfig>;
}

/** Fills localStorage before the first launch. A reload keeps what the app has stored since. */
export async function seedStorage(
  context: BrowserContext,
  {
    callsign,
    deviceId,
    isBackgroundSharingEnabled = false,
    gps = {},
    camera = {},
    config = {},
  }: InitialState
): Promise<void> {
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
      // Both stores have format version 1, which every release of the app has to open.
      'squadgrid.settings': {
        version: 1,
        state: { isBackgroundSharingEnabled, isKeepAwakeEnabled: false },
      },
      ...((callsign ?? deviceId) && {
        'squadgrid.profile': {
          version: 1,
          state: { callsign: callsign ?? null, deviceId: deviceId ?? null, lastOperationId: null },
        },
      }),
    }
  );
}
