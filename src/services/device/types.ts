/** What only a phone has. Each entry point builds one `DeviceServices` and passes it to `App`. */

import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import type { JSXElementConstructor, RefAttributes } from 'react';
import type NativeMapView from 'react-native-maps';
import type {
  MapCircleProps,
  MapMarker,
  MapMarkerProps,
  MapOverlayProps,
  MapPolylineProps,
  MapViewProps,
} from 'react-native-maps';

import type { LocationAccess, LocationFix } from '../../core/location';
import type { LocalNotification } from '../../core/notifications';

export type MapViewHandle = Pick<
  NativeMapView,
  'animateCamera' | 'setCamera' | 'getCamera' | 'fitToCoordinates'
>;
export type MarkerHandle = Pick<MapMarker, 'redraw'>;

interface MapPrimitives {
  MapView: JSXElementConstructor<MapViewProps & RefAttributes<MapViewHandle>>;
  Marker: JSXElementConstructor<MapMarkerProps & RefAttributes<MarkerHandle>>;
  Polyline: JSXElementConstructor<MapPolylineProps>;
  Circle: JSXElementConstructor<MapCircleProps>;
  Overlay: JSXElementConstructor<MapOverlayProps>;
}

export interface Subscription {
  remove(): void;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt if the system still allows it. */
  requestAccess(): Promise<LocationAccess>;
  openSettings(): Promise<void>;
  getCurrentFix(): Promise<LocationFix>;
  /** `onError` means that the watcher has ended and must be started again. */
  watchFixes(onFix: (fix: LocationFix) => void, onError: () => void): Promise<Subscription>;
  /** Reports degrees clockwise from true north, or null while unknown. */
  watchHeading(onHeading: (headingDegrees: number | null) => void): Promise<Subscription>;
}

/** Location updates that continue in the background, with the system's indicator showing. */
export interface LocationTask {
  /** The system keeps JavaScript running until the promise of `runTask` settles. */
  defineTask(runTask: (fixes: LocationFix[]) => Promise<void>): void;
  /** Works only in the foreground. Restarts a task that is running. */
  startTask(): Promise<void>;
  /** Has no effect if the task is not running. */
  stopTask(): Promise<void>;
}

export interface SecureStorage {
  /** Resolves to null for a missing key; rejects when the value cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Image files that outlive a restart. A URI from it loads in `Overlay` and `Image`. */
export interface ImageCache {
  /** Resolves to the file's URI, or to null if it is not cached. */
  findImage(fileName: string): Promise<string | null>;
  /** Resolves to the file's URI. An interrupted write leaves no file under `fileName`. */
  writeImage(fileName: string, content: ArrayBuffer): Promise<string>;
  deleteImagesExcept(keptFileName: string | null): Promise<void>;
}

export type DatePickerProps = Pick<
  IOSNativeProps,
  | 'value'
  | 'minimumDate'
  | 'maximumDate'
  | 'display'
  | 'accentColor'
  | 'onValueChange'
  | 'onDismiss'
>;

export interface LocalFile {
  uri: string;
  name: string;
  /** The MIME type. */
  type: string;
}

export type CameraAccess = 'granted' | 'undetermined' | 'denied';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (text: string) => void;
  /** The camera could not be started. */
  onError: () => void;
}

export interface QrScanner {
  /** Fills its parent with the camera preview. Mount it only while access is granted. */
  ScannerView: JSXElementConstructor<ScannerViewProps>;
  getAccess(): Promise<CameraAccess>;
  /** Shows the system prompt if the system still allows it. */
  requestAccess(): Promise<CameraAccess>;
  openSettings(): Promise<void>;
}

export interface LinkService {
  /** Resolves to the URL that launched the app, or to null. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs that open the app while it is running. */
  watchUrls(onUrl: (url: string) => void): Subscription;
}

export interface NotificationService {
  /** Shows the system prompt if the system still allows it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
}

export interface AppConfig {
  apiUrl: string | null;
  hasMapsKey: boolean;
  version: string;
}

export interface DeviceServices {
  config: AppConfig;
  map: MapPrimitives;
  /** A calendar in the layout on iOS; on Android, a dialog that is open while it is mounted. */
  DatePicker: JSXElementConstructor<DatePickerProps>;
  location: LocationService;
  locationTask: LocationTask;
  secureStorage: SecureStorage;
  imageCache: ImageCache;
  qrScanner: QrScanner;
  links: LinkService;
  notifications: NotificationService;
  /** Opens the system's share sheet. Cancelling it is not an error. */
  shareText(message: string): Promise<void>;
  /** Resolves to what `FormData.append` takes in order to upload `file`. */
  createFilePart(file: LocalFile): Promise<Blob>;
  /** Reports an error that the error boundary caught. */
  reportCrash(error: unknown, componentStack: string | null): void;
}
