import { act, screen, waitFor } from '@testing-library/react-native';

import { useAlertStore } from '../../../state/alertStore';
import { useLiveOperationStore } from '../../../state/liveOperationStore';
import { useSessionStore } from '../../../state/sessionStore';
import { advanceTime } from '../../../tests/advanceTime';
import { apiMock, getRequests } from '../../../tests/apiMock';
import { enterOperation } from '../../../tests/enterOperation';
import {
  buildAlert,
  buildForce,
  buildOperation,
  buildPlayer,
  buildPlayersEvent,
  buildSnapshot,
  buildUnit,
  SERVER_TIME,
} from '../../../tests/factories';
import { renderWithServices } from '../../../tests/renderWithServices';
import { pressButton } from '../../../tests/userActions';
import { OperationInfoWrapper } from '../OperationInfoWrapper';

const END_URL = '/operations/operation-1/end';

const PLAYERS = [
  buildPlayer({
    playerNumber: 2,
    displayCallsign: 'Sable',
    state: 'stale',
    lat: 49.601,
    accuracyM: 12,
    lastSeen: '2026-06-06T09:56:00Z',
  }),
  buildPlayer({ playerNumber: 3, displayCallsign: 'ghost', lat: 49.5995 }),
  buildPlayer({
    playerNumber: 4,
    displayCallsign: 'Talon',
    unitId: 'blue-beta',
    lat: null,
    lng: null,
  }),
  buildPlayer(),
];

function renderInfo(operationOverrides = {}, players = PLAYERS) {
  const navigation = { goBack: jest.fn() };
  enterOperation(buildSnapshot({ operation: buildOperation(operationOverrides), players }));
  renderWithServices(<OperationInfoWrapper navigation={navigation} />);
  return navigation;
}

function getPlayerRowLabels() {
  return screen.getAllByLabelText(/, /).map((row) => row.props.accessibilityLabel);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(SERVER_TIME) });
  apiMock.onGet('/operations/operation-1/players').reply(200, { items: [] });
});

describe('player list', () => {
  it('should list the own unit by name, starting with the user', () => {
    renderInfo();

    expect(getPlayerRowLabels()).toEqual([
      'Viper-1, You',
      'ghost, 56 m S',
      'Sable, Last seen 4 min ago',
    ]);
  });

  it('should list the players of another unit when it is expanded', async () => {
    renderInfo();

    await pressButton(/^Beta/);

    expect(getPlayerRowLabels()).toContain('Talon, No GPS fix yet');
  });

  it('should mount only the first rows of 1,000 players', () => {
    const players = Array.from({ length: 1000 }, (_, index) =>
      buildPlayer({ playerNumber: index + 1 })
    );

    renderInfo({}, players);

    expect(getPlayerRowLabels().length).toBeLessThanOrEqual(20);
  });
});

describe('player card', () => {
  it.each([
    'BLUE FORCE / Alpha',
    '33U VQ 42193 94576',
    '±12 m',
    '111 m',
    '000° N',
    'Last known position',
  ])('should show "%s" for a stale player', async (text) => {
    renderInfo();

    await pressButton(/^Sable/);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('should return to the map with the last known position as the target', async () => {
    const { goBack } = renderInfo();
    await pressButton(/^Sable/);

    await pressButton('Set as target');

    expect(useSessionStore.getState().session.target).toEqual({ lat: 49.601, lng: 14.2 });
    expect(goBack).toHaveBeenCalledTimes(1);
  });

  it('should offer no target for a player without a position', async () => {
    renderInfo();
    await pressButton(/^Beta/);

    await pressButton(/^Talon/);

    expect(screen.getByText('No position is known for this player.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set as target' })).toBeNull();
  });

  it('should close when the server removes the player', async () => {
    renderInfo();
    await pressButton(/^Sable/);

    act(() =>
      useLiveOperationStore
        .getState()
        .applyPlayersEvent(buildPlayersEvent({ removedPlayerNumbers: [2] }))
    );

    expect(screen.queryByText('Sable')).toBeNull();
  });
});

describe('counts', () => {
  it('should show the active count of each unit and their sum', () => {
    const units = [
      buildUnit({ activeCount: 3 }),
      buildUnit({ id: 'blue-beta', name: 'Beta', activeCount: 4 }),
    ];

    renderInfo({ forces: [buildForce({ units })] });

    expect(screen.root).toHaveTextContent(/7 active.*Alpha3 active.*Beta4 active/);
  });

  it('should warn that the list is not live while offline', () => {
    renderInfo();

    act(() => useLiveOperationStore.getState().setConnectionStatus('offline'));

    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  });
});

describe('End Operation', () => {
  it('should not be offered to a player', () => {
    renderInfo({ isCommander: false });

    expect(screen.queryByRole('button', { name: 'End Operation' })).toBeNull();
  });

  it('should warn of an open SOS', async () => {
    useAlertStore.getState().upsertAlert(buildAlert({ kind: 'sos', senderPlayerNumber: 2 }));
    renderInfo({ isCommander: true });

    await pressButton('End Operation');

    expect(screen.getByText(/An SOS is still open/)).toBeOnTheScreen();
  });

  it('should send nothing when the confirmation is cancelled', async () => {
    renderInfo({ isCommander: true });
    await pressButton('End Operation');

    await pressButton('Cancel');

    expect(getRequests(END_URL)).toEqual([]);
  });

  it('should close the session once the server confirms', async () => {
    apiMock.onPost(END_URL).reply(204);
    renderInfo({ isCommander: true });
    await pressButton('End Operation');

    await pressButton('End');

    await waitFor(() =>
      expect(useSessionStore.getState()).toMatchObject({
        session: null,
        exitNotice: { reason: 'ended' },
      })
    );
  });

  it('should not close the session of an operation that was joined meanwhile', async () => {
    apiMock.onPost(END_URL).reply(() => {
      useSessionStore.getState().startSession('operation-2', 'unit-2');
      return [204];
    });
    renderInfo({ isCommander: true });
    await pressButton('End Operation');

    await pressButton('End');
    await advanceTime(100);

    expect(useSessionStore.getState().session.operationId).toBe('operation-2');
  });

  it('should keep the session and offer Retry when the request fails', async () => {
    apiMock.onPost(END_URL).networkError();
    renderInfo({ isCommander: true });
    await pressButton('End Operation');

    await pressButton('End');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(useSessionStore.getState().session).not.toBeNull();
  });
});
