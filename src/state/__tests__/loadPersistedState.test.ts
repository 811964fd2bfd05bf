import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAlertStore } from '../alertStore';
import { loadPersistedState } from '../loadPersistedState';
import { useProfileStore } from '../profileStore';
import { useSessionStore } from '../sessionStore';
import { useSettingsStore } from '../settingsStore';
import { useSharingLeaseStore } from '../sharingLeaseStore';
import { useSosOutboxStore } from '../sosOutboxStore';

// Values as released versions wrote them. Every later version must still read them.
const VERSION_1_PROFILE =
  '{"state":{"callsign":"Viper-1","deviceId":"device-1","lastOperationId":"operation-1"},"version":1}';
const VERSION_1_SESSION =
  '{"state":{"session":{"operationId":"operation-1","unitId":"red-alpha","unlockedUnitIds":["blue-beta"],"target":{"lat":49.6,"lng":14.2}},"pendingLeaveOperationId":null},"version":1}';
const VERSION_1_SETTINGS =
  '{"state":{"isBackgroundSharingEnabled":true,"isKeepAwakeEnabled":true},"version":1}';
const VERSION_1_LEASE = '{"state":{"lease":{"lastOpenAtMs":1000,"renewedAtMs":21000}},"version":1}';
const VERSION_1_SOS_OUTBOX =
  '{"state":{"unsentSos":{"operationId":"operation-1","alertId":"alert-2","fix":{"lat":49.6,"lng":14.2,"accuracyM":4,"timestampMs":1000}},"unsentCancellations":[{"operationId":"operation-1","alertId":"alert-1"}]},"version":1}';
const VERSION_1_ALERTS =
  '{"state":{"alerts":[{"id":"alert-1","kind":"sos","senderPlayerNumber":2,"senderCallsign":"Juno","message":null,"lat":49.6,"lng":14.2,"positionReceivedAt":"2026-06-06T10:00:00Z","createdAt":"2026-06-06T10:00:00Z","expiresAt":null,"acknowledgedPlayerNumbers":[],"acknowledgedCallsigns":[]}],"dismissedAlertIds":[],"shownNotificationIds":["alert-1"]},"version":1}';

describe('loadPersistedState', () => {
  it('should store the deviceId that the first launch generates', async () => {
    const { deviceId } = await loadPersistedState();

    expect(JSON.parse(await AsyncStorage.getItem('squadgrid.profile'))).toMatchObject({
      state: { deviceId },
      version: 1,
    });
  });

  it('should read a version 1 profile', async () => {
    await AsyncStorage.setItem('squadgrid.profile', VERSION_1_PROFILE);

    await loadPersistedState();

    expect(useProfileStore.getState()).toMatchObject({
      callsign: 'Viper-1',
      deviceId: 'device-1',
      lastOperationId: 'operation-1',
    });
  });

  it('should read a version 1 session', async () => {
    await AsyncStorage.setItem('squadgrid.session', VERSION_1_SESSION);

    await loadPersistedState();

    expect(useSessionStore.getState().session).toMatchObject({
      operationId: 'operation-1',
      unitId: 'red-alpha',
      unlockedUnitIds: ['blue-beta'],
      isMarshal: false,
      target: { lat: 49.6, lng: 14.2 },
    });
  });

  it('should read version 1 settings', async () => {
    await AsyncStorage.setItem('squadgrid.settings', VERSION_1_SETTINGS);

    await loadPersistedState();

    expect(useSettingsStore.getState()).toMatchObject({
      isBackgroundSharingEnabled: true,
      isKeepAwakeEnabled: true,
    });
  });

  it('should read a version 1 sharing lease', async () => {
    await AsyncStorage.setItem('squadgrid.sharingLease', VERSION_1_LEASE);

    await loadPersistedState();

    expect(useSharingLeaseStore.getState().lease).toEqual({
      lastOpenAtMs: 1_000,
      renewedAtMs: 21_000,
    });
  });

  it('should read a version 1 SOS outbox', async () => {
    await AsyncStorage.setItem('squadgrid.sosOutbox', VERSION_1_SOS_OUTBOX);

    await loadPersistedState();

    expect(useSosOutboxStore.getState()).toMatchObject({
      unsentSos: { alertId: 'alert-2', fix: { lat: 49.6, lng: 14.2 } },
      unsentCancellations: [{ alertId: 'alert-1' }],
    });
  });

  it('should read version 1 alerts', async () => {
    await AsyncStorage.setItem('squadgrid.alerts', VERSION_1_ALERTS);

    await loadPersistedState();

    expect(useAlertStore.getState()).toMatchObject({
      alerts: [{ id: 'alert-1', senderCallsign: 'Juno' }],
      shownNotificationIds: ['alert-1'],
    });
  });

  it('should not replace newer state in memory when called again', async () => {
    await loadPersistedState();
    await AsyncStorage.setItem('squadgrid.session', VERSION_1_SESSION);

    await loadPersistedState();

    expect(useSessionStore.getState().session).toBeNull();
  });

  it('should give concurrent callers the same deviceId', async () => {
    const [first, second] = await Promise.all([loadPersistedState(), loadPersistedState()]);

    expect(first.deviceId).toBe(second.deviceId);
  });

  it.each([
    ['truncated JSON', '{"state":{"sess'],
    ['a wrong field type', '{"state":{"session":7,"pendingLeaveOperationId":null},"version":1}'],
  ])('should start without a session when the stored one has %s', async (_description, json) => {
    await AsyncStorage.setItem('squadgrid.session', json);

    await loadPersistedState();

    expect(useSessionStore.getState().session).toBeNull();
  });

  it('should keep the stored identity through a failed read', async () => {
    await AsyncStorage.setItem('squadgrid.profile', VERSION_1_PROFILE);
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked'));

    await expect(loadPersistedState()).rejects.toThrow('Failed to read AsyncStorage key');

    await expect(loadPersistedState()).resolves.toEqual({ deviceId: 'device-1' });
  });
});
