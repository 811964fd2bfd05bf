/** `LocationTask` on expo-location and expo-task-manager. It needs only the foreground permission. */

import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { convertToFix, LOCATION_OPTIONS } from './locationService';
import type { LocationTask } from './types';

const TASK_NAME = 'squadgrid.backgroundSharing';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...LOCATION_OPTIONS,
  // iOS defaults to true, which would end sharing for a player who lies still.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your position',
    notificationBody: 'Your team can see you. Leave the operation or close Squadgrid to stop.',
    killServiceOnDestroy: true,
  },
};

let lastCommand = Promise.resolve();

/** Stopping takes two native calls, and a start must not run between them. */
function enqueueCommand(runCommand: () => Promise<void>): Promise<void> {
  lastCommand = lastCommand.then(runCommand, runCommand);
  return lastCommand;
}

export const locationTask: LocationTask = {
  defineTask(runTask) {
    // A location error runs the task without locations.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      TASK_NAME,
      ({ data }) => runTask(data?.locations?.map(convertToFix) ?? [])
    );
  },

  startTask: () =>
    enqueueCommand(() => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS)),

  stopTask: () =>
    enqueueCommand(async () => {
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    }),
};
