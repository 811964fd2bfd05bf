import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { locationService } from '../locationService';

jest.mock('expo-location');

const GRANTED = { granted: true, status: 'granted' };
const PRECISE = Platform.select({
  ios: { ios: { accuracy: 'full' } },
  android: { android: { accuracy: 'fine' } },
});
const APPROXIMATE = Platform.select({
  ios: { ios: { accuracy: 'reduced' } },
  android: { android: { accuracy: 'coarse' } },
});
const NATIVE_LOCATION = {
  coords: { latitude: 49.6, longitude: 14.2, accuracy: 3.5 },
  timestamp: 1_800_000_000_000,
};
const EXPECTED_FIX = { lat: 49.6, lng: 14.2, accuracyM: 3.5, timestampMs: 1_800_000_000_000 };

describe('locationService', () => {
  beforeEach(() => {
    jest.clearAllMocks();
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
  });

  it.each([
    ['granted', { ...GRANTED, ...PRECISE }],
    ['approximate', { ...GRANTED, ...APPROXIMATE }],
    ['denied', { granted: false, status: 'denied' }],
    ['undetermined', { granted: false, status: 'undetermined' }],
  ])('should report %s access', async (expectedAccess, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    await expect(locationService.getAccess()).resolves.toBe(expectedAccess);
  });

  it('should report servicesOff despite a granted permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...PRECISE });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(locationService.getAccess()).resolves.toBe('servicesOff');
  });

  it('should report the answer to the system prompt', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...APPROXIMATE });

    await expect(locationService.requestAccess()).resolves.toBe('approximate');
  });

  it('should convert a requested location', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION);

    await expect(locationService.getCurrentFix()).resolves.toEqual(EXPECTED_FIX);
  });

  it('should convert a watched location', async () => {
    const onFix = jest.fn();
    Location.watchPositionAsync.mockImplementationOnce((_options, onLocation) =>
      onLocation(NATIVE_LOCATION)
    );

    await locationService.watchFixes(onFix, jest.fn());

    expect(onFix).toHaveBeenCalledWith(EXPECTED_FIX);
  });

  it('should watch every second with no distance filter and an error callback', async () => {
    const onError = jest.fn();

    await locationService.watchFixes(jest.fn(), onError);

    expect(Location.watchPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        accuracy: Location.Accuracy.High,
        timeInterval: 1_000,
        distanceInterval: 0,
      }),
      expect.any(Function),
      onError
    );
  });

  it.each([
    [40, 40],
    [-8, 352],
    [-1, null],
  ])('should report a trueHeading of %i as %p', async (trueHeading, expectedHeading) => {
    const onHeading = jest.fn();
    Location.watchHeadingAsync.mockImplementationOnce((listener) => listener({ trueHeading }));

    await locationService.watchHeading(onHeading);

    expect(onHeading).toHaveBeenCalledWith(expectedHeading);
  });

  it("should open the app's settings while location services are on", async () => {
    await locationService.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('should open the system location switch on Android only', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    await locationService.openSettings();

    expect(Linking.sendIntent.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['android.settings.LOCATION_SOURCE_SETTINGS']] })
    );
  });
});
