import { screen, within } from '@testing-library/react-native';

import { useSessionStore } from '../../../state/sessionStore';
import { apiMock, getRequestBodies, getRequests } from '../../../tests/apiMock';
import { enterOperation } from '../../../tests/enterOperation';
import {
  buildErrorResponse,
  buildForce,
  buildOperation,
  buildSnapshot,
  buildUnit,
} from '../../../tests/factories';
import { renderWithServices } from '../../../tests/renderWithServices';
import { fillField, pressButton } from '../../../tests/userActions';
import { UnlockSubgroupWrapper } from '../UnlockSubgroupWrapper';

const UNLOCKS_URL = '/operations/operation-1/unlocks';
const SALT = 'c'.repeat(32);
/** SHA-256 of `SALT` followed by "ruby". */
const RUBY_HASH = 'a0812f4f1d83d011b93d8c967359422944ad2aeb6642ae9007b2751c1ac92406';
const RED_UNITS = [
  buildUnit({ id: 'red-guards', name: 'Guards' }),
  buildUnit({ id: 'red-scouts', name: 'Scouts', salt: SALT }),
  buildUnit({ id: 'red-medics', name: 'Medics', salt: SALT }),
];

function renderUnlock(redUnits = RED_UNITS) {
  const forces = [buildForce(), buildForce({ id: 'red', name: 'RED FORCE', units: redUnits })];
  enterOperation(buildSnapshot({ operation: buildOperation({ forces }) }));
  renderWithServices(<UnlockSubgroupWrapper navigation={{ goBack: jest.fn() }} />);
}

async function submitScoutsPassword(password) {
  await pressButton(/^Scouts/);
  await fillField('Unit password', password);
  await pressButton('Unlock Scouts');
}

function mockLockout() {
  apiMock.onPost(UNLOCKS_URL).reply(429, buildErrorResponse('locked_out'), { 'retry-after': '60' });
}

beforeEach(() => {
  jest.useFakeTimers();
  apiMock.onPost(UNLOCKS_URL).reply(200, { unlockedUnitIds: ['red-scouts'] });
});

describe('the unit list', () => {
  it('should omit units of other forces that have no password', () => {
    renderUnlock();

    expect(screen.getByText('Scouts')).toBeOnTheScreen();
    expect(screen.queryByText('Guards')).toBeNull();
  });

  it('should list every unit of the own force as always visible', () => {
    renderUnlock();

    expect(within(screen.getByLabelText('BLUE FORCE')).getAllByText('Always visible')).toHaveLength(
      2
    );
  });

  it('should say when no unit can be unlocked', () => {
    renderUnlock([buildUnit({ id: 'red-guards' })]);

    expect(screen.getByText('Nothing to unlock')).toBeOnTheScreen();
  });
});

describe('unlocking', () => {
  it('should send the salted hash of the trimmed password', async () => {
    renderUnlock();

    await submitScoutsPassword(' ruby ');

    await screen.findByText('Unlocked');
    expect(getRequestBodies(UNLOCKS_URL)).toEqual([
      { unitId: 'red-scouts', passwordHash: RUBY_HASH },
    ]);
  });

  it('should add the unit to the session', async () => {
    renderUnlock();

    await submitScoutsPassword('ruby');

    await screen.findByText('Unlocked');
    expect(useSessionStore.getState().session.unlockedUnitIds).toEqual(['red-scouts']);
  });

  it('should send nothing for an empty password', async () => {
    renderUnlock();

    await submitScoutsPassword(' ');

    expect(await screen.findByText('Enter the password.')).toBeOnTheScreen();
    expect(getRequests(UNLOCKS_URL)).toEqual([]);
  });

  it('should show a wrong password beside the field', async () => {
    apiMock.onPost(UNLOCKS_URL).reply(403, buildErrorResponse('wrong_password'));
    renderUnlock();

    await submitScoutsPassword('rubi');

    expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
  });

  it('should disable the form with a countdown during a lockout', async () => {
    mockLockout();
    renderUnlock();

    await submitScoutsPassword('rubi');

    expect(await screen.findByText('Try again in 60 s.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock Scouts' })).toBeDisabled();
  });

  it("should not apply one unit's lockout to another", async () => {
    mockLockout();
    renderUnlock();
    await submitScoutsPassword('rubi');
    await screen.findByText(/Try again in/);

    await pressButton(/^Medics/);

    expect(screen.getByRole('button', { name: 'Unlock Medics' })).toBeEnabled();
  });

  it('should repeat the request on Retry after a network failure', async () => {
    apiMock.onPost(UNLOCKS_URL).networkError();
    renderUnlock();
    await submitScoutsPassword('ruby');
    await screen.findByRole('button', { name: 'Retry' });
    apiMock.onPost(UNLOCKS_URL).reply(200, { unlockedUnitIds: ['red-scouts'] });

    await pressButton('Retry');

    expect(await screen.findByText('Unlocked')).toBeOnTheScreen();
  });
});
