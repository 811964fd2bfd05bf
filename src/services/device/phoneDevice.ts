/** The `DeviceServices` of a real phone. */

import DateTimePicker from '@react-native-community/datetimepicker';
import { Share } from 'react-native';
import MapView, { Circle, Marker, Overlay, Polyline } from 'react-native-maps';

import { readAppConfig } from './appConfig';
import { reportCrash } from './crashReporting';
import { imageCache } from './imageCache';
import { linkService } from './linkService';
import { locationService } from './locationService';
import { locationTask } from './locationTask';
import { notificationService } from './notificationService';
import { qrScanner } from './qrScanner';
import { secureStorage } from './secureStorage';
import type { DeviceServices } from './types';

export function createPhoneDevice(): DeviceServices {
  return {
    config: readAppConfig(),
    map: { MapView, Marker, Polyline, Circle, Overlay },
    DatePicker: DateTimePicker,
    location: locationService,
    locationTask,
    secureStorage,
    // React Native's FormData takes the descriptor itself and streams the file from disk.
    createFilePart: async (file) => file as unknown as Blob,
    imageCache,
    qrScanner,
    links: linkService,
    notifications: notificationService,
    async shareText(message) {
      await Share.share({ message });
    },
    reportCrash,
  };
}
