/** Native configuration. Addresses and keys come from the environment: see `.env.example`. */

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.squadgrid';
const BRAND_NAVY = '#0D2137';
const CAMERA_PURPOSE = 'Squadgrid uses the camera to scan invite codes.';
const LOCATION_PURPOSE =
  'Squadgrid shows your position to your team while you are in an operation.';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

const config: ExpoConfig = {
  name: 'Squadgrid',
  slug: 'squadgrid',
  scheme: 'squadgrid',
  version,
  platforms: ['ios', 'android'],
  // iOS rotates only to orientations declared here. RootNavigator restricts them for each screen.
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  backgroundColor: BRAND_NAVY,
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // expo-task-manager schedules persisted jobs, which crash without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_NAVY },
  },
  experiments: { reactCompiler: true },
  plugins: [
    // Its backup rules keep the device identity out of Android backups and device transfers.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_NAVY },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        // Never requested, but the App Store requires a description for every API that is linked.
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        motionUsagePermission: 'Squadgrid does not use your motion or fitness data.',
        locationAlwaysPermission: false,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Squadgrid uses the image you choose as the field map of your operation.',
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    // Android draws only an icon's alpha channel, so the default launcher icon would be a blank tile.
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: BRAND_NAVY } } } },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    apiPort: process.env.API_PORT,
    sentryDsn: process.env.APP_SENTRY_DSN,
    hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

// expo-notifications always adds the push entitlement, but every notification here is local.
export default withEntitlementsPlist(config, (entitlementsConfig) => {
  delete entitlementsConfig.modResults['aps-environment'];
  return entitlementsConfig;
});
