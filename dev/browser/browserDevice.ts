import packageJson from '../../package.json';
import type { AppConfig, DeviceServices } from '../../src/services/device/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserImageCache } from './browserImageCache';
import { browserLinks } from './browserLinks';
import { LeafletMapView } from './map/LeafletMapView';
import { LeafletMarker } from './map/LeafletMarker';
import { LeafletOverlay } from './map/LeafletOverlay';
import { LeafletCircle, LeafletPolyline } from './map/LeafletShapes';
import { createSimulatedLocationTask, simulatedLocationService } from './simulatedLocationService';
import { simulatedNotifications } from './simulatedNotifications';
import { simulatedQrScanner } from './simulatedQrScanner';
import { CONFIG_STORAGE_KEY, readStoredObject } from './storedObject';

export const browserDevice: DeviceServices = {
  config: readStoredObject<AppConfig>(CONFIG_STORAGE_KEY, {
    apiUrl: process.env.EXPO_PUBLIC_PREVIEW_API_URL ?? null,
    hasMapsKey: true,
    version: packageJson.version,
  }),
  map: {
    MapView: LeafletMapView,
    Marker: LeafletMarker,
    Polyline: LeafletPolyline,
    Circle: LeafletCircle,
    Overlay: LeafletOverlay,
  },
  location: simulatedLocationService,
  locationTask: createSimulatedLocationTask(),
  DatePicker: BrowserDatePicker,
  qrScanner: simulatedQrScanner,
  notifications: simulatedNotifications,
  links: browserLinks,
  shareText: (message) => navigator.clipboard.writeText(message),
  imageCache: browserImageCache,
  createFilePart: async ({ uri }) => (await fetch(uri)).blob(),
  // React already logs the error to the browser's console.
  reportCrash: () => {},
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  },
};
