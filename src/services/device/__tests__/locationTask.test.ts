import * as Location from 'expo-location';

import { locationTask } from '../locationTask';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({}));

describe('locationTask', () => {
  beforeEach(() => jest.clearAllMocks());

  it('should start visibly, without pausing, and end with the app', async () => {
    await locationTask.startTask();

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Sharing your position', killServiceOnDestroy: true },
    });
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
