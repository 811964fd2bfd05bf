/** From a link or a scanned code to Join, inside the real navigator. */

import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useIncomingInvites } from '../../hooks/useIncomingInvites';
import { RootNavigator } from '../../navigation/RootNavigator';
import { useProfileStore } from '../../state/profileStore';
import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';
import { useSosOutboxStore } from '../../state/sosOutboxStore';
import { advanceTime } from '../advanceTime';
import { apiMock, getRequests } from '../apiMock';
import { buildErrorResponse, buildOperation, buildOperationPage } from '../factories';
import {
  createFakeDevice,
  createFakeLinkService,
  createFakeLocationService,
  createFakeQrScanner,
} from '../fakeDevice';
import { setAppState } from '../platformState';
import { renderWithServices } from '../renderWithServices';
import { fillField, pressButton } from '../userActions';

jest.useFakeTimers();

const TOKEN = 'Zk3-vQ9_aB1cD2eF3gH4iw';
const APP_LINK = `squadgrid://invite/${TOKEN}`;
const WEB_LINK = `http://api.test/invite#${TOKEN}`;

function AppWithLinks() {
  useIncomingInvites();
  return (
    <NavigationContainer>
      <RootNavigator />
    </NavigationContainer>
  );
}

function renderApp(deviceOverrides = {}) {
  return renderWithServices(<AppWithLinks />, { device: createFakeDevice(deviceOverrides) });
}

function launchWithInvite(deviceOverrides = {}) {
  return renderApp({ links: createFakeLinkService(APP_LINK), ...deviceOverrides });
}

function mockRedForceInvite(operationOverrides = {}) {
  const operation = buildOperation(operationOverrides);
  apiMock.onPost('/invites/lookup').reply(200, { operation, forceId: 'red' });
  apiMock.onGet('/operations/operation-1').reply(200, operation);
}

function findJoinButton() {
  return screen.findByRole('button', { name: 'Join' });
}

beforeEach(() => {
  useProfileStore.getState().setCallsign('Viper-1');
  useSettingsStore.getState().setBackgroundSharingEnabled(false);
  apiMock.onGet('/operations').reply(200, buildOperationPage({ items: [] }));
  mockRedForceInvite();
});

describe('an invite link', () => {
  it('should open Join when it launches the app', async () => {
    launchWithInvite();

    expect(await findJoinButton()).toBeOnTheScreen();
  });

  it('should open Join when the app is already running', async () => {
    const { device } = renderApp();
    await screen.findByText('No active operations – create one.');

    act(() => device.links.emitUrl(APP_LINK));

    expect(await findJoinButton()).toBeOnTheScreen();
  });

  it('should wait for a callsign on first launch', async () => {
    useProfileStore.setState({ callsign: null });
    launchWithInvite();

    await fillField('Callsign', 'Viper-1');
    await pressButton('Save');

    expect(await findJoinButton()).toBeOnTheScreen();
  });

  it('should wait behind the location card until access is granted', async () => {
    const { device } = launchWithInvite({ location: createFakeLocationService('denied') });
    await screen.findByText('Location is needed to play');
    expect(getRequests('/invites/lookup')).toHaveLength(0);

    device.location.getAccess.mockResolvedValue('granted');
    await advanceTime(3_000);

    expect(await findJoinButton()).toBeOnTheScreen();
  });

  it.each([
    [403, 'invalid_invite', "This invite doesn't work"],
    [409, 'operation_ended', 'Operation ended'],
  ])('should explain the refusal %d %s', async (status, code, expectedTitle) => {
    apiMock.onPost('/invites/lookup').reply(status, buildErrorResponse(code));

    launchWithInvite();

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('should survive a failed lookup', async () => {
    apiMock.onPost('/invites/lookup').networkError();
    launchWithInvite();
    await screen.findByText("Couldn't check the invite");
    mockRedForceInvite();

    await pressButton('Retry');

    expect(await findJoinButton()).toBeOnTheScreen();
  });

  it('should return from Join to the Lobby without opening again', async () => {
    launchWithInvite();
    await findJoinButton();

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Create Operation' })).toBeOnTheScreen();
  });
});

describe('an invite link during a game', () => {
  beforeEach(() => useSessionStore.getState().startSession('operation-2', 'unit-1'));

  it('should keep the session on Stay', async () => {
    launchWithInvite();

    await pressButton('Stay');

    expect(useSessionStore.getState().session.operationId).toBe('operation-2');
  });

  it('should warn that leaving cancels an unsent SOS', async () => {
    useSosOutboxStore.setState({
      unsentSos: { alertId: 'alert-1', operationId: 'operation-2', fix: null },
    });

    launchWithInvite();

    expect(await screen.findByText(/Leaving cancels it/)).toBeOnTheScreen();
  });

  it('should open Join after the player agrees to leave', async () => {
    launchWithInvite();

    await pressButton('Leave and continue');

    expect(await findJoinButton()).toBeOnTheScreen();
  });

  it.each([
    [{ areForcesLocked: true }, 'Forces are locked'],
    [{ isRemoved: true }, "You can't rejoin"],
    [{ id: 'operation-2', ownForceId: 'red' }, "You're already in"],
  ])('should not offer to leave for an operation with %j', async (overrides, expectedTitle) => {
    mockRedForceInvite(overrides);

    launchWithInvite();

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.queryByText('Leave and continue')).toBeNull();
  });
});

describe('the invite scanner', () => {
  async function openScanner(cameraAccess = 'granted') {
    const { device } = renderApp({ qrScanner: createFakeQrScanner(cameraAccess) });
    await pressButton('Scan invite code');
    return device.qrScanner;
  }

  async function scanText(text) {
    fireEvent(await screen.findByTestId('qr-scanner'), 'scan', text);
  }

  it('should look an invite up once although several frames hold it', async () => {
    await openScanner();
    const { onScan } = (await screen.findByTestId('qr-scanner')).props;

    act(() => [WEB_LINK, WEB_LINK, WEB_LINK].forEach((text) => onScan(text)));

    await findJoinButton();
    expect(getRequests('/invites/lookup').map(({ data }) => JSON.parse(data))).toEqual([
      { token: TOKEN },
    ]);
  });

  it('should say that another QR code is not an invite', async () => {
    await openScanner();

    await scanText('https://pizza.example/menu');

    expect(screen.getByText('Not a Squadgrid invite')).toBeOnTheScreen();
  });

  it('should restore the instruction once the other code is out of view', async () => {
    await openScanner();
    await scanText('https://pizza.example/menu');

    await advanceTime(2_500);

    expect(screen.getByText('Point at the invite code')).toBeOnTheScreen();
  });

  it('should turn on the torch', async () => {
    await openScanner();

    await pressButton('Turn the light on');

    expect(screen.getByTestId('qr-scanner')).toHaveProp('isTorchOn', true);
  });

  it('should start after camera access is granted in the system settings', async () => {
    const qrScanner = await openScanner('denied');
    await screen.findByText('Camera is needed to scan');

    qrScanner.getAccess.mockResolvedValue('granted');
    act(() => setAppState('active'));

    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });

  it('should restart a failed camera on Retry', async () => {
    await openScanner();
    fireEvent(await screen.findByTestId('qr-scanner'), 'error');

    await pressButton('Retry');

    expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
  });
});
