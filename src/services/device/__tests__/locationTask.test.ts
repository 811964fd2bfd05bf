import * as Location from 'expo-location';

import { locationTask } from '../locationTask';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({}));

describe('locationTask', () => {
  beforeEach(() => jest.clearAllMocks());

  it.each([
    ['reports a still phone', { distanceInterval: 0, pausesUpdatesAutomatically: false }],
    ['shows the iOS indicator', { showsBackgroundLocationIndicator: true }],
    [
      'shows an Android notification',
      { foregroundService: { notificationTitle: 'Sharing your position' } },
    ],
    ['ends with the Android app', { foregroundService: { killServiceOnDestroy: true } }],
  ])('should start a task that %s', async (_description, expectedOptions) => {
    await locationTask.startTask();

    const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
    expect(options).toMatchObject(expectedOptions);
  });

  it('should not stop a task that is not registered', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await locationTask.stopTask();

    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('should finish a stop before the start that follows it', async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await Promise.all([locationTask.stopTask(), locationTask.startTask()]);

    expect(Location.startLocationUpdatesAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
      Location.stopLocationUpdatesAsync.mock.invocationCallOrder[0]
    );
  });
});
