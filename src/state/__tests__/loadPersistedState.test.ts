import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadPersistedState } from '../loadPersistedState';
import { useProfileStore } from '../profileStore';
import { useSessionStore } from '../sessionStore';
import { useSettingsStore } from '../settingsStore';

// Values as released versions wrote them. Every later version must still read them.
const VERSION_1_PROFILE =
  '{"state":{"callsign":"Viper-1","deviceId":"device-1","lastOperationId":"operation-1"},"version":1}';
const VERSION_1_SESSION =
  '{"state":{"session":{"operationId":"operation-1","unitId":"red-alpha","unlockedUnitIds":["blue-beta"],"target":{"lat":49.6,"lng":14.2}},"pendingLeaveOperationId":null},"version":1}';
const VERSION_1_SETTINGS =
  '{"state":{"isBackgroundSharingEnabled":true,"isKeepAwakeEnabled":true},"version":1}';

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
