/** Reads the Android manifest and Info.plist that the config plugins would generate. */
import {
  AndroidConfig,
  IOSConfig,
  type AndroidManifest,
  type InfoPlist,
} from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { runExpo } from '../../dev/setup/commands';

interface NativeFiles {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

const config = JSON.parse(
  runExpo(['config', '--type', 'introspect', '--json'], {
    API_URL: 'https://squadgrid.example.com',
    APP_SENTRY_DSN: 'https://key@sentry.example.com/1',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
  })
);
const { android, ios }: NativeFiles = config._internal.modResults;
const { manifest } = android.manifest;
const application = manifest.application?.[0];

function hasAndroidPermission(name: string): boolean {
  return (manifest['uses-permission'] ?? []).some(
    ({ $ }) => $['android:name'] === `android.permission.${name}` && $['tools:node'] !== 'remove'
  );
}

function findAndroidMetadata(name: string): Record<string, string | undefined> | undefined {
  return application?.['meta-data']?.find(({ $ }) => $['android:name'] === name)?.$;
}

void describe('on both platforms', () => {
  void it('should pass API_URL to the app', () => {
    assert.equal(config.extra.apiUrl, 'https://squadgrid.example.com');
  });

  void it('should pass APP_SENTRY_DSN to the app', () => {
    assert.equal(config.extra.sentryDsn, 'https://key@sentry.example.com/1');
  });

  void it('should not ask for the microphone', () => {
    assert.equal(hasAndroidPermission('RECORD_AUDIO'), false);
    assert.equal(ios.infoPlist.NSMicrophoneUsageDescription, undefined);
  });
});

void describe('on Android', () => {
  void it('should put the Maps key in the Android manifest', () => {
    const entry = findAndroidMetadata('com.google.android.geo.API_KEY');

    assert.equal(entry?.['android:value'], 'android-maps-key');
  });

  for (const permission of [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'VIBRATE',
    'RECEIVE_BOOT_COMPLETED',
  ]) {
    void it(`should declare ${permission}`, () => {
      assert.ok(hasAndroidPermission(permission));
    });
  }

  void it('should not declare ACCESS_BACKGROUND_LOCATION, which a foreground service does not need', () => {
    assert.equal(hasAndroidPermission('ACCESS_BACKGROUND_LOCATION'), false);
  });

  void it('should keep the device identity out of Android backups', () => {
    assert.equal(
      application?.$['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules'
    );
  });

  void it('should open squadgrid:// links', () => {
    assert.ok(AndroidConfig.Scheme.hasScheme('squadgrid', android.manifest));
  });

  void it('should get POST_NOTIFICATIONS from the library manifest that Gradle merges', () => {
    const manifestPath = 'node_modules/expo-notifications/android/src/main/AndroidManifest.xml';

    assert.match(readFileSync(manifestPath, 'utf8'), /android\.permission\.POST_NOTIFICATIONS/);
  });

  void it('should give Android notifications their own icon', () => {
    const entry = findAndroidMetadata('expo.modules.notifications.default_notification_icon');

    assert.equal(entry?.['android:resource'], '@drawable/notification_icon');
  });

  void it('should rotate without restarting the activity', () => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest).$;

    assert.equal(attributes['android:screenOrientation'], 'unspecified');
    assert.match(String(attributes['android:configChanges']), /orientation\|screenSize/);
  });
});

void describe('on iOS', () => {
  void it('should put the Maps key in Info.plist', () => {
    assert.equal(ios.infoPlist.GMSApiKey, 'ios-maps-key');
  });

  void it('should declare the location background mode', () => {
    assert.ok(ios.infoPlist.UIBackgroundModes?.includes('location'));
  });

  void it('should explain the use of location', () => {
    assert.match(
      String(ios.infoPlist.NSLocationWhenInUseUsageDescription),
      /position to your team/
    );
  });

  void it('should explain the use of the photo library', () => {
    assert.match(String(ios.infoPlist.NSPhotoLibraryUsageDescription), /field map/);
  });

  void it('should leave no default permission text of a plugin in Info.plist', () => {
    const defaultEntries = Object.entries(ios.infoPlist).filter(([, value]) =>
      String(value).startsWith('Allow $(PRODUCT_NAME)')
    );

    assert.deepEqual(defaultEntries, []);
  });

  void it('should explain the use of the camera', () => {
    assert.match(String(ios.infoPlist.NSCameraUsageDescription), /invite/);
  });

  void it('should open squadgrid:// links', () => {
    assert.ok(IOSConfig.Scheme.hasScheme('squadgrid', ios.infoPlist));
  });

  void it('should have no push entitlement', () => {
    assert.equal(ios.entitlements['aps-environment'], undefined);
  });

  void it('should allow both landscape orientations', () => {
    const orientations = ios.infoPlist.UISupportedInterfaceOrientations;

    assert.ok(orientations?.includes('UIInterfaceOrientationLandscapeLeft'));
    assert.ok(orientations?.includes('UIInterfaceOrientationLandscapeRight'));
  });
});
