import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import { useAlertStore } from '../../../state/alertStore';
import { useLiveOperationStore } from '../../../state/liveOperationStore';
import { useSessionStore } from '../../../state/sessionStore';
import { useSettingsStore } from '../../../state/settingsStore';
import { advanceTime } from '../../../tests/advanceTime';
import {
  buildAlert,
  buildPlayer,
  buildPlayersEvent,
  buildSnapshot,
} from '../../../tests/factories';
import { createFakeDevice, createFakeLocationService } from '../../../tests/fakeDevice';
import { pressButton } from '../../../tests/userActions';
import { pressMap, renderFieldMap } from './renderFieldMap';

jest.mock('expo-keep-awake');

describe('markers', () => {
  it('should render one player marker when one of 150 players moves', async () => {
    const device = createFakeDevice();
    const renderMarker = jest.spyOn(device.map, 'Marker');
    const players = Array.from({ length: 150 }, (_, index) =>
      buildPlayer({
        playerNumber: index + 1,
        displayCallsign: `Player ${index + 1}`,
        lat: 49.6 + Math.floor(index / 10) / 1e4,
        lng: 14.2 + (index % 10) / 1e4,
      })
    );
    await renderFieldMap({ device, snapshot: buildSnapshot({ players }) });
    renderMarker.mockClear();

    act(() => {
      useLiveOperationStore
        .getState()
        .applyPlayersEvent(buildPlayersEvent({ positions: [[45, 49_600_410, 14_200_400, 4]] }));
    });

    const renderedLabels = renderMarker.mock.calls.map(([props]) => props.accessibilityLabel);
    expect(renderedLabels.filter((label) => label.startsWith('Player'))).toEqual(['Player 45']);
  });
});

describe('target', () => {
  it('should store a pressed position as the target', async () => {
    await renderFieldMap();

    pressMap();

    expect(useSessionStore.getState().session.target).toEqual({ lat: 49.601, lng: 14.2 });
  });

  it('should remove the target on Clear', async () => {
    await renderFieldMap();
    pressMap();

    await pressButton('Clear');

    expect(useSessionStore.getState().session.target).toBeNull();
  });
});

describe('Keep screen on', () => {
  let isScreenKeptOn = false;

  beforeEach(() => {
    useKeepAwake.mockImplementation(function useFakeKeepAwake() {
      useEffect(() => {
        isScreenKeptOn = true;
        return () => {
          isScreenKeptOn = false;
        };
      }, []);
    });
  });

  it('should not keep the screen on by default', async () => {
    await renderFieldMap();

    expect(isScreenKeptOn).toBe(false);
  });

  it('should keep the screen on while the map is open', async () => {
    useSettingsStore.getState().setKeepAwakeEnabled(true);

    await renderFieldMap();

    expect(isScreenKeptOn).toBe(true);
  });

  it('should release the screen when another screen covers the map', async () => {
    useSettingsStore.getState().setKeepAwakeEnabled(true);
    await renderFieldMap();

    await pressButton('Info');

    expect(isScreenKeptOn).toBe(false);
  });
});

describe('leaving', () => {
  it('should ask before leaving', async () => {
    await renderFieldMap();

    await pressButton('Leave');

    expect(screen.getByText('Leave Pine Ridge?')).toBeOnTheScreen();
  });

  it('should say that a received SOS stays open', async () => {
    useAlertStore.getState().upsertAlert(buildAlert({ kind: 'sos', senderPlayerNumber: 1 }));
    await renderFieldMap();

    await pressButton('Leave');

    expect(screen.getByText(/Your SOS stays open/)).toBeOnTheScreen();
  });

  it('should keep the session on Stay', async () => {
    await renderFieldMap();
    await pressButton('Leave');

    await pressButton('Stay');

    expect(screen.queryByText('Leave Pine Ridge?')).toBeNull();
    expect(useSessionStore.getState().session).not.toBeNull();
  });

  it('should end the session when Leave is confirmed', async () => {
    await renderFieldMap();
    await pressButton('Leave');

    const [, dialogButton] = screen.getAllByRole('button', { name: 'Leave' });
    fireEvent.press(dialogButton);

    expect(useSessionStore.getState().session).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('should ask before leaving on Android Back', async () => {
      await renderFieldMap();

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByText('Leave Pine Ridge?')).toBeOnTheScreen();
    });
  }
});

describe('without location access', () => {
  const createDeniedDevice = () =>
    createFakeDevice({ location: createFakeLocationService('denied') });

  it('should block the map with the location card', async () => {
    await renderFieldMap({ device: createDeniedDevice() });

    expect(screen.getByText('Location is needed to play')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Recenter' })).toBeNull();
  });

  it('should close a screen above the map when access is revoked', async () => {
    const device = createFakeDevice();
    await renderFieldMap({ device });
    await pressButton('Info');

    device.location.getAccess.mockResolvedValue('denied');
    await advanceTime(3_100);

    expect(screen.getByText('Location is needed to play')).toBeVisible();
  });

  it('should still offer to leave', async () => {
    await renderFieldMap({ device: createDeniedDevice() });

    await pressButton('Leave Operation');

    // Testing Library hides the siblings of an `aria-modal` view, even a native modal above it.
    expect(
      screen.getByText('Leave Pine Ridge?', { includeHiddenElements: true })
    ).toBeOnTheScreen();
  });
});
