/** The Callsign, Settings and Privacy routes inside the real navigator. */

import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { RootNavigator } from '../../navigation/RootNavigator';
import { useLiveOperationStore } from '../../state/liveOperationStore';
import { useProfileStore } from '../../state/profileStore';
import { apiMock } from '../apiMock';
import { buildOperationPage, buildPlayer, buildSnapshot } from '../factories';
import { renderWithServices } from '../renderWithServices';
import { fillField, pressButton } from '../userActions';

function renderNavigator() {
  apiMock.onGet('/operations').reply(200, buildOperationPage());
  renderWithServices(
    <NavigationContainer>
      <RootNavigator />
    </NavigationContainer>
  );
}

async function openSettings() {
  useProfileStore.getState().setCallsign('Viper-1');
  renderNavigator();
  await screen.findByText('Pine Ridge');
  await pressButton(/^Settings/);
}

async function openCallsignEditor() {
  await openSettings();
  await pressButton('Callsign');
}

beforeEach(() => jest.useFakeTimers());

describe('first launch', () => {
  it('should open the Lobby with the saved callsign', async () => {
    renderNavigator();

    await fillField('Callsign', 'Viper-1');
    await pressButton('Save');

    await screen.findByText('Pine Ridge');
    expect(screen.getByRole('button', { name: 'Settings, callsign Viper-1' })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it("should show the build's version", async () => {
    await openSettings();

    expect(screen.getByText('Squadgrid 1.2.3')).toBeOnTheScreen();
  });

  it('should open the privacy page', async () => {
    await openSettings();

    await pressButton('Who sees my position');

    expect(screen.getByRole('heading', { name: 'Who sees my position' })).toBeOnTheScreen();
  });
});

describe('changing the callsign', () => {
  it('should start from the stored callsign', async () => {
    await openCallsignEditor();

    expect(screen.getByLabelText('Callsign')).toHaveDisplayValue('Viper-1');
  });

  it('should return to Settings with the new callsign after Save', async () => {
    await openCallsignEditor();

    await fillField('Callsign', 'Żubr');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Callsign' })).toHaveTextContent(/Żubr/);
  });

  it('should say that the current operation keeps the old callsign', async () => {
    const players = [buildPlayer({ displayCallsign: 'Viper-1-2' })];
    useLiveOperationStore.getState().applySnapshot(buildSnapshot({ players }));

    await openCallsignEditor();

    expect(screen.getByText(/^You stay Viper-1-2 in this operation/)).toBeOnTheScreen();
  });

  it('should go back without a question when nothing was edited', async () => {
    await openCallsignEditor();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('should keep the typed text when discarding is cancelled', async () => {
    await openCallsignEditor();
    await fillField('Callsign', 'Żubr');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Callsign')).toHaveDisplayValue('Żubr');
  });

  it('should keep the stored callsign when an edit is discarded', async () => {
    await openCallsignEditor();
    await fillField('Callsign', 'Żubr');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Callsign' })).toHaveTextContent(/Viper-1/);
  });
});
