import { useProfileStore } from '../../state/profileStore';
import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';
import { useSharingLeaseStore } from '../../state/sharingLeaseStore';

/** Puts the stores in the state of a player who has joined with "Share with screen off" on. */
export function enterSharingSession() {
  useProfileStore.getState().setDeviceId('device-1');
  useSessionStore.getState().startSession('operation-1', 'blue-alpha');
  useSettingsStore.getState().setBackgroundSharingEnabled(true);
  useSharingLeaseStore.getState().grantLease();
}
