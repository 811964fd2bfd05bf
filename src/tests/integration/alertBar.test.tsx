import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';

import { RootNavigator } from '../../navigation/RootNavigator';
import { useAlertStore } from '../../state/alertStore';
import { useProfileStore } from '../../state/profileStore';
import { useSessionStore } from '../../state/sessionStore';
import { useSettingsStore } from '../../state/settingsStore';
import { useSosOutboxStore } from '../../state/sosOutboxStore';
import { advanceTime } from '../advanceTime';
import { apiMock } from '../apiMock';
import { enterOperation } from '../enterOperation';
import { buildAlert, buildPlayer, buildSnapshot } from '../factories';
import { renderWithServices } from '../renderWithServices';
import { fillField, pressButton } from '../userActions';

const ALERT_URL = '/operations/operation-1/alerts/alert-1';
const OWN_SOS = buildAlert({ senderPlayerNumber: 1, senderCallsign: 'Viper-1' });

async function renderOperation({ routeNames = [], isMarshal = false } = {}) {
  useProfileStore.getState().setCallsign('Viper-1');
  useSettingsStore.getState().setBackgroundSharingEnabled(false);
  enterOperation(buildSnapshot({ players: [buildPlayer({ isMarshal })] }));
  const routes = ['FieldMap', ...routeNames].map((name) => ({ name }));
  renderWithServices(
    <NavigationContainer initialState={{ routes }}>
      <RootNavigator />
    </NavigationContainer>
  );
  await advanceTime(0);
}

function receiveAlert(alert = buildAlert()) {
  act(() => useAlertStore.getState().upsertAlert(alert));
}

beforeEach(() => jest.useFakeTimers());

describe("another player's SOS", () => {
  it.each(['OperationInfo', 'Settings'])(
    'should show the callsign and MGRS on %s',
    async (routeName) => {
      await renderOperation({ routeNames: [routeName] });

      receiveAlert();

      expect(screen.getByTestId('sos-banner')).toHaveTextContent(/SOS from Juno33U VQ 42192 94465/);
    }
  );

  it('should show inside an open modal', async () => {
    await renderOperation();
    await pressButton('Enter grid reference');

    receiveAlert();

    const openModal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
    expect(within(openModal).getByText('SOS from Juno')).toBeOnTheScreen();
  });

  it('should close the modal that covers the map on Set as target', async () => {
    await renderOperation();
    await pressButton('Enter grid reference');
    receiveAlert();
    const openModal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);

    fireEvent.press(within(openModal).getByRole('button', { name: 'Set as target' }));

    expect(screen.queryByLabelText('MGRS reference')).not.toBeOnTheScreen();
  });

  it('should be announced to a screen reader', async () => {
    await renderOperation();

    receiveAlert(buildAlert({ senderCallsign: 'Sable' }));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('SOS from Sable');
  });

  it('should set the target and return to the Field Map', async () => {
    await renderOperation({ routeNames: ['Settings', 'Privacy'] });
    receiveAlert(buildAlert({ lat: 49.601 }));

    await pressButton('Set as target');

    expect(useSessionStore.getState().session.target).toEqual({ lat: 49.601, lng: 14.2 });
    expect(screen.getByTestId('target-card')).toBeOnTheScreen();
  });

  it('should keep an edited form open on Set as target', async () => {
    await renderOperation({ routeNames: ['Settings', 'EditCallsign'] });
    await fillField('Callsign', 'Viper-2');
    receiveAlert();

    await pressButton('Set as target');

    expect(screen.getByLabelText('Callsign')).toHaveDisplayValue('Viper-2');
    expect(screen.getByText(/Save or discard your changes/)).toBeOnTheScreen();
  });

  it('should offer no target while the sender has no position', async () => {
    await renderOperation();

    receiveAlert(buildAlert({ lat: null, lng: null, positionReceivedAt: null }));

    expect(screen.getByText(/No position yet/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set as target' })).toBeNull();
  });

  it('should replace Acknowledge with the acknowledgement', async () => {
    const acknowledgedAlert = buildAlert({
      acknowledgedPlayerNumbers: [1],
      acknowledgedCallsigns: ['Viper-1'],
    });
    apiMock.onPost(`${ALERT_URL}/acknowledgements`).reply(200, acknowledgedAlert);
    await renderOperation();
    receiveAlert();

    await pressButton('Acknowledge');

    expect(await screen.findByText(/Acknowledged by Viper-1/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
  });

  it('should not offer Clear to an ordinary player', async () => {
    await renderOperation();

    receiveAlert();

    expect(screen.queryByRole('button', { name: 'Clear SOS' })).toBeNull();
  });

  it('should let a marshal clear it after a confirmation', async () => {
    apiMock.onDelete(ALERT_URL).reply(204);
    await renderOperation({ isMarshal: true });
    receiveAlert();

    await pressButton('Clear SOS');
    await pressButton('Yes, clear it');

    await waitFor(() => expect(screen.queryByTestId('alert-bar')).not.toBeOnTheScreen());
  });

  it('should expand a second SOS and keep the collapsed first one in view', async () => {
    await renderOperation();
    receiveAlert();
    await pressButton('Hide SOS details');

    receiveAlert(buildAlert({ id: 'alert-2', senderPlayerNumber: 3, senderCallsign: 'Rook' }));

    const [newBanner, oldBanner] = screen.getAllByTestId('sos-banner');
    expect(newBanner).toHaveTextContent(/SOS from Rook.*Set as target/);
    expect(oldBanner).toHaveTextContent(/SOS from Juno/);
  });
});

describe('the bar', () => {
  it.each([
    [140, 0],
    [200, 1],
  ])('should show content of height %i with %i scroll hints', async (contentHeight, hintCount) => {
    await renderOperation();
    receiveAlert();
    const list = screen.getByTestId('alert-list');

    fireEvent(list, 'layout', { nativeEvent: { layout: { height: 140 } } });
    fireEvent(list, 'contentSizeChange', 390, contentHeight);

    expect(screen.queryAllByText('Scroll for more')).toHaveLength(hintCount);
  });
});

describe('the own SOS', () => {
  it('should explain its limits when the button is only tapped', async () => {
    await renderOperation();

    await pressButton('SOS');

    expect(screen.getByText(/does not call emergency services/)).toBeOnTheScreen();
    expect(screen.queryByTestId('own-sos-banner')).toBeNull();
  });

  it('should say that it is not delivered until the server has it', async () => {
    await renderOperation();

    fireEvent(screen.getByRole('button', { name: 'SOS' }), 'pressIn');
    await advanceTime(2_000);

    expect(screen.getByTestId('own-sos-banner')).toHaveTextContent(/Not delivered yet/);
  });

  it.each([
    ['SOS received by the server', OWN_SOS],
    [
      'Acknowledged by Juno',
      { ...OWN_SOS, acknowledgedPlayerNumbers: [2], acknowledgedCallsigns: ['Juno'] },
    ],
  ])('should show the status "%s"', async (status, alert) => {
    await renderOperation();

    receiveAlert(alert);

    expect(within(screen.getByTestId('own-sos-banner')).getByText(status)).toBeOnTheScreen();
  });

  it('should announce its delivery to a screen reader', async () => {
    await renderOperation();

    receiveAlert(OWN_SOS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'SOS received by the server'
    );
  });

  it('should tell the sender when someone else clears it', async () => {
    await renderOperation();
    receiveAlert(OWN_SOS);

    act(() => useAlertStore.getState().removeAlert('alert-1'));

    expect(screen.getByText('Game staff cleared your SOS')).toBeOnTheScreen();
  });

  it("should leave no banner after the sender's own cancellation is delivered", async () => {
    await renderOperation();
    receiveAlert(OWN_SOS);
    await pressButton('Cancel SOS');
    await pressButton('Yes, cancel it');

    act(() => useAlertStore.getState().removeAlert('alert-1'));
    act(() => useSosOutboxStore.getState().confirmCancellation('alert-1'));

    expect(screen.queryByTestId('alert-bar')).not.toBeOnTheScreen();
  });

  it('should show a cancellation as pending until it is delivered', async () => {
    await renderOperation();
    receiveAlert(OWN_SOS);

    await pressButton('Cancel SOS');
    await pressButton('Yes, cancel it');

    expect(screen.getByText('Cancelling your SOS…')).toBeOnTheScreen();
  });
});
