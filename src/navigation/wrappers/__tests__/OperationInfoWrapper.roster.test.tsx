import { act, screen, userEvent } from '@testing-library/react-native';

import { useLiveOperationStore } from '../../../state/liveOperationStore';
import { advanceTime } from '../../../tests/advanceTime';
import { apiMock, getRequestBodies, getRequests } from '../../../tests/apiMock';
import { enterOperation } from '../../../tests/enterOperation';
import { buildOperation, buildPlayer, buildSnapshot, SERVER_TIME } from '../../../tests/factories';
import { renderWithServices } from '../../../tests/renderWithServices';
import { fillField, pressButton } from '../../../tests/userActions';
import { OperationInfoWrapper } from '../OperationInfoWrapper';

const OPERATION_URL = '/operations/operation-1';
const ROSTER_URL = `${OPERATION_URL}/players`;
const JACKAL_URL = `${ROSTER_URL}/99`;
const JACKAL = {
  playerNumber: 99,
  displayCallsign: 'Jackal',
  forceId: 'red',
  unitId: 'red-alpha',
  state: 'active',
  isMarshal: false,
};
const BLUE_PLAYERS = Array.from({ length: 10 }, (_, index) =>
  buildPlayer({ playerNumber: index + 1, displayCallsign: `Żubr-${index}` })
);

function buildRosterSnapshot({ isCommander = true, marshals = [] } = {}) {
  return buildSnapshot({
    operation: buildOperation({ isCommander }),
    players: BLUE_PLAYERS,
    marshals,
  });
}

async function renderRoster(options) {
  enterOperation(buildRosterSnapshot(options));
  renderWithServices(<OperationInfoWrapper navigation={{ goBack: jest.fn() }} />);
  await advanceTime(100);
}

function mockRoster(items) {
  apiMock.onGet(ROSTER_URL).reply(200, { items });
}

async function openJackalCard() {
  await renderRoster();
  await fillField('Search players', 'jack');
  await pressButton(/^Jackal/);
}

async function pressControl(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

async function moveJackal() {
  await openJackalCard();
  await pressButton(/Move to another unit/);
  await pressControl('radio', 'BLUE FORCE / Beta');
  mockRoster([{ ...JACKAL, forceId: 'blue', unitId: 'blue-beta' }]);
  await pressControl('button', 'Move');
}

async function removeJackal() {
  await openJackalCard();
  await pressButton(/Remove player/);
  mockRoster([]);
  await pressControl('button', 'Remove');
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(SERVER_TIME) });
  mockRoster([JACKAL]);
  apiMock.onAny(JACKAL_URL).reply(204);
  apiMock.onPatch(OPERATION_URL).reply(200, buildOperation());
});

describe('the list', () => {
  it("should show the commander another force's player without a distance", async () => {
    await renderRoster();

    await fillField('Search players', 'jack');

    expect(screen.getByRole('button', { name: 'Jackal, Active' })).toBeOnTheScreen();
  });

  it('should not request the roster for a player', async () => {
    await renderRoster({ isCommander: false });

    expect(getRequests(ROSTER_URL)).toEqual([]);
  });

  it('should name a marshal of another force to a player', async () => {
    await renderRoster({ isCommander: false, marshals: [JACKAL] });

    expect(screen.getByText('Marshals, who see every force: Jackal')).toBeOnTheScreen();
  });

  it('should search without regard to case and accents', async () => {
    await renderRoster();

    await fillField('Search players', ' ZUBR-7');

    expect(screen.getByText(/^Żubr/)).toHaveTextContent('Żubr-7');
  });

  it('should say when no callsign matches', async () => {
    await renderRoster();

    await fillField('Search players', 'wolf');

    expect(screen.getByText('No player has that callsign.')).toBeOnTheScreen();
  });

  it('should reload after a new snapshot', async () => {
    await renderRoster();
    await fillField('Search players', 'jack');
    mockRoster([{ ...JACKAL, state: 'stale' }]);

    act(() => useLiveOperationStore.getState().applySnapshot(buildRosterSnapshot()));
    await advanceTime(3_100);

    expect(screen.getByRole('button', { name: 'Jackal, Not active' })).toBeOnTheScreen();
  });

  it('should say when the roster cannot be loaded', async () => {
    apiMock.onGet(ROSTER_URL).networkError();

    await renderRoster();

    expect(screen.getByText("Couldn't load the other forces' players.")).toBeOnTheScreen();
  });
});

describe("the commander's actions", () => {
  it('should not be offered to a player', async () => {
    await renderRoster({ isCommander: false });

    await pressButton(/^Żubr-1/);

    expect(screen.queryByRole('switch')).toBeNull();
    expect(screen.queryByText(/Move to another unit|Remove player/)).toBeNull();
  });

  it('should move a player to the selected unit', async () => {
    await moveJackal();

    expect(getRequestBodies(JACKAL_URL)).toEqual([{ unitId: 'blue-beta' }]);
  });

  it('should return to the card after a move', async () => {
    await moveJackal();

    expect(screen.getByText('BLUE FORCE / Beta')).toBeOnTheScreen();
  });

  it('should make a player a marshal', async () => {
    await openJackalCard();

    await pressControl('switch', 'Marshal');

    expect(getRequestBodies(JACKAL_URL)).toEqual([{ isMarshal: true }]);
  });

  it('should remove a player after a confirmation', async () => {
    await removeJackal();

    expect(getRequests(JACKAL_URL).map(({ method }) => method)).toEqual(['delete']);
  });

  it('should no longer show a removed player', async () => {
    await removeJackal();

    expect(screen.queryByText(/Jackal/)).toBeNull();
  });

  it('should show Lock forces and Edit Operation above the first force', async () => {
    await renderRoster();

    expect(screen.root).toHaveTextContent(/Lock forces.*Edit Operation.*BLUE FORCE/);
  });

  it('should hide Lock forces during a search', async () => {
    await renderRoster();

    await fillField('Search players', 'jack');

    expect(screen.queryByRole('switch', { name: 'Lock forces' })).toBeNull();
  });

  it('should lock the forces', async () => {
    await renderRoster();

    await pressControl('switch', 'Lock forces');

    expect(getRequestBodies(OPERATION_URL)).toEqual([{ areForcesLocked: true }]);
    expect(screen.getByRole('switch', { name: 'Lock forces' })).toBeChecked();
  });

  it('should switch back and offer Retry when locking fails', async () => {
    apiMock.onPatch(OPERATION_URL).networkError();
    await renderRoster();

    await pressControl('switch', 'Lock forces');

    expect(screen.getByRole('switch', { name: 'Lock forces' })).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
