/** In-memory `DeviceServices`. Each method is a Jest mock that a test can inspect or override. */

import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { LocationAccess, LocationFix } from '../core/location';
import type { DeviceServices } from '../services/device/types';
import { buildFix } from './factories';

/** A still phone with GPS reception: a request yields a new fix, and the watcher is silent. */
export function createFakeLocationService(access: LocationAccess = 'granted') {
  const watchers = new Set<{ onFix: (fix: LocationFix) => void; onError: () => void }>();
  const headingListeners = new Set<(headingDegrees: number | null) => void>();
  return {
    getAccess: jest.fn(async () => access),
    requestAccess: jest.fn(async () => access),
    openSettings: jest.fn(async () => undefined),
    getCurrentFix: jest.fn(async () => buildFix()),
    watchFixes: jest.fn(async (onFix, onError) => {
      const watcher = { onFix, onError };
      watchers.add(watcher);
      return { remove: () => watchers.delete(watcher) };
    }),
    watchHeading: jest.fn(async (onHeading) => {
      headingListeners.add(onHeading);
      return { remove: () => headingListeners.delete(onHeading) };
    }),

    emitHeading: (degrees: number | null) =>
      headingListeners.forEach((listener) => listener(degrees)),
    emitFix: (fix: LocationFix) => watchers.forEach(({ onFix }) => onFix(fix)),
    failWatchers() {
      watchers.forEach(({ onError }) => onError());
      watchers.clear();
    },
    getWatcherCount: () => watchers.size,
  };
}

function createFakeLocationTask() {
  let isRunning = false;
  let definedTask: (fixes: LocationFix[]) => Promise<void>;
  return {
    defineTask: jest.fn((runTask) => void (definedTask = runTask)),
    startTask: jest.fn(async () => void (isRunning = true)),
    stopTask: jest.fn(async () => void (isRunning = false)),

    deliverFixes: (fixes: LocationFix[]) => definedTask(fixes),
    isRunning: () => isRunning,
  };
}

function createFakeSecureStorage() {
  const valueByKey = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => valueByKey.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void valueByKey.set(key, value)),
  };
}

function createFakeImageCache() {
  let fileNames: string[] = [];
  const getUri = (fileName: string) => `file:///cache/${fileName}`;
  return {
    findImage: jest.fn(async (fileName) =>
      fileNames.includes(fileName) ? getUri(fileName) : null
    ),
    writeImage: jest.fn(async (fileName) => {
      fileNames.push(fileName);
      return getUri(fileName);
    }),
    deleteImagesExcept: jest.fn(async (keptFileName) => {
      fileNames = fileNames.filter((fileName) => fileName === keptFileName);
    }),

    getFileNames: () => fileNames,
  };
}

function createFakePrimitive(testID: string, handle = {}) {
  return function FakePrimitive({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    return <View testID={testID} {...props} />;
  };
}

/** Each primitive renders a View that carries its props, under a `testID` such as `map-marker`. */
function createFakeMap() {
  const mapHandle = {
    animateCamera: jest.fn(),
    setCamera: jest.fn(),
    getCamera: jest.fn(),
    fitToCoordinates: jest.fn(),
  };
  const markerHandle = { redraw: jest.fn() };
  return {
    MapView: createFakePrimitive('map-view', mapHandle),
    Marker: createFakePrimitive('map-marker', markerHandle),
    Polyline: createFakePrimitive('map-polyline'),
    Circle: createFakePrimitive('map-circle'),
    Overlay: createFakePrimitive('map-overlay'),
    mapHandle,
    markerHandle,
  };
}

/** `ScannerView` renders under the `testID` `qr-scanner`; fire `scan` or `error` on it. */
export function createFakeQrScanner(access = 'granted') {
  return {
    ScannerView: createFakePrimitive('qr-scanner'),
    getAccess: jest.fn(async () => access),
    requestAccess: jest.fn(async () => access),
    openSettings: jest.fn(async () => undefined),
  };
}

export function createFakeLinkService(initialUrl: string | null = null) {
  const listeners = new Set<(url: string) => void>();
  return {
    getInitialUrl: jest.fn(async () => initialUrl),
    watchUrls: jest.fn((onUrl) => {
      listeners.add(onUrl);
      return { remove: () => listeners.delete(onUrl) };
    }),

    emitUrl: (url: string) => listeners.forEach((listener) => listener(url)),
  };
}

export function createFakeDevice(overrides: Partial<DeviceServices> = {}) {
  return {
    config: { apiUrl: 'http://api.test', hasMapsKey: true, version: '1.2.3' },
    map: createFakeMap(),
    DatePicker: createFakePrimitive('date-picker'),
    location: createFakeLocationService(),
    locationTask: createFakeLocationTask(),
    secureStorage: createFakeSecureStorage(),
    createFilePart: jest.fn(async ({ uri, type }) => new Blob([uri], { type })),
    imageCache: createFakeImageCache(),
    qrScanner: createFakeQrScanner(),
    links: createFakeLinkService(),
    shareText: jest.fn(async () => undefined),
    notifications: {
      requestPermission: jest.fn(async () => true),
      showNotification: jest.fn(async () => undefined),
    },
    reportCrash: jest.fn(),
    ...overrides,
  };
}
