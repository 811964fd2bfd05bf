import { useLiveOperationStore } from '../state/liveOperationStore';
import { useLocationStore } from '../state/locationStore';
import { useSessionStore } from '../state/sessionStore';
import { buildFix, buildSnapshot } from './factories';

/** Puts the stores in the state of a connected player of BLUE FORCE / Alpha with a GPS fix. */
export function enterOperation(snapshot = buildSnapshot()) {
  useSessionStore.getState().startSession('operation-1', 'blue-alpha');
  useLiveOperationStore.getState().applySnapshot(snapshot);
  useLiveOperationStore.getState().setConnectionStatus('joined');
  useLocationStore.getState().recordFix(buildFix());
}
