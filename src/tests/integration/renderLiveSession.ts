/** Runs the app's synchronization for a player who has joined, without any screen. */

import { act } from '@testing-library/react-native';

import { useLiveSync } from '../../hooks/sync/useLiveSync';
import { useAnnouncements, useSosAlerts } from '../../hooks/useAlerts';
import { useLinkStatus } from '../../hooks/useLinkStatus';
import { useLiveOperation, useMarkerPlayers } from '../../hooks/useLiveOperation';
import { useOverlayImage } from '../../hooks/useOverlayImage';
import { useOwnSos } from '../../hooks/useOwnSos';
import { useSessionStore } from '../../state/sessionStore';
import { advanceTime } from '../advanceTime';
import { buildPlayersEvent, buildSnapshot } from '../factories';
import { createFakeDevice } from '../fakeDevice';
import { renderHookWithServices } from '../renderWithServices';

const OWN_POSITION_ECHO = buildPlayersEvent({ positions: [[1, 49_600_000, 14_200_000, 4]] });

function useLiveSession() {
  useLiveSync();
  const operation = useLiveOperation();
  const overlayImage = useOverlayImage(operation?.overlay ?? null);
  return {
    operation,
    overlayImage,
    sos: useOwnSos(),
    sosAlerts: useSosAlerts(),
    announcements: useAnnouncements().announcements,
    linkStatus: useLinkStatus(),
    markerPlayers: useMarkerPlayers(),
  };
}

/** Requires fake timers. The server echoes each position until `setEchoEnabled(false)`. */
export async function renderLiveSession({
  device = createFakeDevice(),
  snapshot = buildSnapshot(),
} = {}) {
  useSessionStore.getState().startSession('operation-1', 'blue-alpha');
  const { result, socket } = renderHookWithServices(useLiveSession, { device });

  let isEchoEnabled = true;
  socket.onClientEvent = (eventName) => {
    if (eventName === 'pos' && isEchoEnabled) socket.deliverEvent('players', OWN_POSITION_ECHO);
  };

  function completeJoin(response = snapshot) {
    act(() => socket.acceptConnection());
    act(() => socket.acknowledgeRequest('join', response));
  }

  completeJoin();
  await advanceTime(0);

  return {
    socket,
    location: device.location,
    completeJoin,
    setEchoEnabled: (isEnabled) => (isEchoEnabled = isEnabled),
    getOperation: () => result.current.operation,
    getOverlayImage: () => result.current.overlayImage,
    raiseSos: () => act(async () => result.current.sos.raiseSos()),
    cancelSos: () => act(async () => result.current.sos.cancelSos()),
    getSosStatus: () => result.current.sos.ownSos?.status ?? null,
    getSosCallsigns: () => result.current.sosAlerts.map((alert) => alert.senderCallsign),
    getAnnouncementMessages: () => result.current.announcements.map((alert) => alert.message),
    getLinkStatus: () => result.current.linkStatus,
    getMarkerCallsigns: () => result.current.markerPlayers.map((player) => player.displayCallsign),
    getMarkerLatitudes: () => result.current.markerPlayers.map((player) => player.lat),
    getSentLatitudes: () => socket.getSentPayloads('pos').map((report) => report.lat),
  };
}
