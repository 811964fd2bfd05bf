import { NavigationContainer } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';

import { RootNavigator } from '../../navigation/RootNavigator';
import { hashPassword } from '../../services/passwordHashing';
import { useProfileStore } from '../../state/profileStore';
import { useSettingsStore } from '../../state/settingsStore';
import { apiMock } from '../apiMock';
import { enterOperation } from '../enterOperation';
import { buildErrorResponse, buildOperation, buildSnapshot } from '../factories';
import { renderWithServices } from '../renderWithServices';
import { fillField, pressButton } from '../userActions';

const OPERATION_URL = '/operations/operation-1';
const OPERATION = buildOperation({
  isCommander: true,
  gameDay: { date: '2026-06-06', endsAt: '2026-06-06T23:59:59Z' },
});
const BETA_SALT = 'b'.repeat(32);

function getSentBodies() {
  return apiMock.history.patch.map(({ data }) => JSON.parse(data));
}

async function saveEdits() {
  await pressButton('Save');
  await screen.findByText('Changes sent to all players');
  return getSentBodies().at(-1);
}

beforeEach(async () => {
  jest.useFakeTimers();
  const countedOperation = buildOperation();
  countedOperation.forces[0].units[0].playerCount = 3;
  apiMock.onGet(OPERATION_URL).reply(200, countedOperation);
  apiMock.onGet(`${OPERATION_URL}/players`).reply(200, { items: [] });
  apiMock.onPatch(OPERATION_URL).reply(200, OPERATION);
  useProfileStore.getState().setCallsign('Viper-1');
  useSettingsStore.getState().setBackgroundSharingEnabled(false);
  enterOperation(buildSnapshot({ operation: OPERATION }));
  const routes = [{ name: 'FieldMap' }, { name: 'OperationInfo' }, { name: 'EditOperation' }];
  renderWithServices(
    <NavigationContainer initialState={{ routes }}>
      <RootNavigator />
    </NavigationContainer>
  );
  await screen.findByText('3 players');
});
afterEach(() => jest.useRealTimers());

describe('editing the details of a saved operation', () => {
  it('should keep the operation password when its field is empty', async () => {
    await fillField('Operation name', 'Oak Ridge');

    const { forces, gameDay, ...details } = await saveEdits();

    expect(details).toEqual({ name: 'Oak Ridge' });
  });

  it('should send a new operation password as a salted hash', async () => {
    await fillField('New operation password', 'acorn');

    const { salt, passwordHash } = await saveEdits();

    expect(passwordHash).toBe(await hashPassword(salt, 'acorn'));
  });

  it('should remove the game day', async () => {
    await pressButton('Clear game day');

    expect((await saveEdits()).gameDay).toBeNull();
  });

  it('should not save a password that is too short', async () => {
    await fillField('New operation password', 'oak');

    await pressButton('Save');

    expect(screen.getByText('Use at least 4 characters.')).toBeOnTheScreen();
    expect(getSentBodies()).toEqual([]);
  });

  it('should ignore a change of the game day while saving', async () => {
    apiMock.onPatch(OPERATION_URL).reply(() => new Promise(() => undefined));
    const clearButton = screen.getByRole('button', { name: 'Clear game day' });
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Save', busy: true });

    await userEvent.press(clearButton);

    expect(screen.queryByText('Not set', { includeHiddenElements: true })).toBeNull();
  });

  it('should ask before Back discards an edit', async () => {
    await pressButton('Add force');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing the structure of a saved operation', () => {
  it('should keep the id and password of a renamed unit', async () => {
    await pressButton('Rename Beta in BLUE FORCE');
    await fillField('Unit name', 'Recon');
    await pressButton('Done');

    const { forces } = await saveEdits();

    expect(forces[0].units[1]).toEqual({ id: 'blue-beta', name: 'Recon', salt: BETA_SALT });
  });

  it('should warn that changing a saved unit password revokes unlocks', async () => {
    await pressButton('Password set for Beta in BLUE FORCE');

    expect(screen.getByText(/hides this unit from everyone who unlocked it/)).toBeOnTheScreen();
  });

  it('should send a changed unit password as a salted hash', async () => {
    await pressButton('Password set for Beta in BLUE FORCE');
    await fillField('Unit password', 'cobalt');
    await pressButton('Done');

    const { salt, passwordHash } = (await saveEdits()).forces[0].units[1];

    expect(passwordHash).toBe(await hashPassword(salt, 'cobalt'));
  });

  it('should remove a saved unit password', async () => {
    await pressButton('Password set for Beta in BLUE FORCE');
    await pressButton('Remove password');
    await pressButton('Done');

    const { forces } = await saveEdits();

    expect(forces[0].units[1]).toEqual({ id: 'blue-beta', name: 'Beta', salt: null });
  });

  it.each(['Delete Alpha in BLUE FORCE', 'Delete BLUE FORCE'])(
    'should disable "%s" while Alpha has players',
    (name) => {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  );

  it('should delete a force without players', async () => {
    await pressButton('Delete RED FORCE');
    await pressButton('Delete');

    expect((await saveEdits()).forces).toMatchObject([{ id: 'blue' }]);
  });

  it('should send the same ids for a new force when Save is pressed again', async () => {
    apiMock.onPatch(OPERATION_URL).timeout();
    await pressButton('Add force');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Retry' });
    await screen.findByRole('button', { name: 'Save', busy: false });
    apiMock.onPatch(OPERATION_URL).reply(200, OPERATION);

    const { forces } = await saveEdits();

    expect(forces[2]).toMatchObject({
      id: expect.any(String),
      units: [{ id: expect.any(String), name: 'Alpha' }],
    });
    expect(forces[2]).toEqual(getSentBodies()[0].forces[2]);
  });

  it('should explain that a deleted unit has gained a player', async () => {
    apiMock.onPatch(OPERATION_URL).reply(409, buildErrorResponse('unit_not_empty'));
    await pressButton('Delete Alpha in RED FORCE');

    await pressButton('Save');

    expect(await screen.findByText(/A unit with players can't be deleted/)).toBeOnTheScreen();
  });
});
