import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useProfileStore } from '../../../state/profileStore';
import { useSessionStore } from '../../../state/sessionStore';
import { apiMock, getRequests } from '../../../tests/apiMock';
import { buildErrorResponse, buildOperation, buildPlayer } from '../../../tests/factories';
import { renderWithServices } from '../../../tests/renderWithServices';
import { fillField, pressButton } from '../../../tests/userActions';
import { JoinWrapper } from '../JoinWrapper';

const OPERATION_URL = '/operations/operation-1';
const PLAYERS_URL = '/operations/operation-1/players';
/** SHA-256 of the factory's operation salt followed by "pine". */
const PINE_HASH = 'd57471b367a0da3d8a299b137bb1eace4469923ad3d01981e62fc1d7d544625f';

function renderJoin(params = {}) {
  return renderWithServices(
    <JoinWrapper
      navigation={{ goBack: jest.fn() }}
      route={{ params: { operationId: 'operation-1', ...params } }}
    />
  );
}

async function selectUnit(unitId: string) {
  if (Platform.OS === 'ios') await pressButton(/^Unit, /);
  fireEvent(await screen.findByLabelText('Unit'), 'valueChange', unitId);
}

async function submitPassword(password: string) {
  await fillField('Operation password', password);
  await pressButton('Join');
}

async function waitForJoinBody() {
  await waitFor(() => expect(useSessionStore.getState().session).not.toBeNull());
  return JSON.parse(getRequests(PLAYERS_URL).at(-1).data);
}

beforeEach(() => {
  useProfileStore.getState().setCallsign('Viper-1');
  apiMock.onGet(OPERATION_URL).reply(200, buildOperation());
  apiMock.onPost(PLAYERS_URL).reply(200, buildPlayer());
});

describe('JoinWrapper loading', () => {
  it('should show a skeleton until the operation has loaded', async () => {
    renderJoin();

    expect(screen.getByRole('progressbar', { name: 'Loading operation' })).toBeOnTheScreen();
    expect(await screen.findByText('Commander Kodiak · 0 players')).toBeOnTheScreen();
  });

  it('should load the operation again on Retry', async () => {
    apiMock.onGet(OPERATION_URL).networkError();
    renderJoin();
    await screen.findByText("Couldn't load the operation");
    apiMock.onGet(OPERATION_URL).reply(200, buildOperation());

    await pressButton('Retry');

    expect(await screen.findByRole('radio', { name: 'BLUE FORCE' })).toBeChecked();
  });

  it('should say that an ended operation cannot be joined', async () => {
    apiMock.onGet(OPERATION_URL).reply(200, buildOperation({ status: 'ended' }));

    renderJoin();

    expect(await screen.findByText('Operation ended')).toBeOnTheScreen();
  });
});

describe('JoinWrapper submitting', () => {
  it('should send the selected unit and the hash of the trimmed password', async () => {
    renderJoin();
    await selectUnit('blue-beta');

    await submitPassword('pine ');

    expect(await waitForJoinBody()).toEqual({
      unitId: 'blue-beta',
      callsign: 'Viper-1',
      passwordHash: PINE_HASH,
    });
  });

  it('should replace the selected unit when another force is selected', async () => {
    renderJoin();
    await selectUnit('blue-beta');

    await userEvent.press(screen.getByRole('radio', { name: 'RED FORCE' }));
    await submitPassword('pine');

    expect(await waitForJoinBody()).toMatchObject({ unitId: 'red-alpha' });
  });

  it('should join the commander without a password', async () => {
    apiMock.onGet(OPERATION_URL).reply(200, buildOperation({ isCommander: true }));
    renderJoin();

    await pressButton('Join');

    expect(await waitForJoinBody()).toEqual({ unitId: 'blue-alpha', callsign: 'Viper-1' });
  });

  it('should send no attempt with an empty password', async () => {
    renderJoin();

    await submitPassword(' ');

    expect(screen.getByText('Enter the password.')).toBeOnTheScreen();
    expect(getRequests(PLAYERS_URL)).toEqual([]);
  });

  it('should say who else can see a unit that has a password', async () => {
    renderJoin();

    await selectUnit('blue-beta');

    expect(screen.getByText(/anyone with your unit's password/)).toBeOnTheScreen();
  });

  it('should join on Retry after a network failure', async () => {
    apiMock.onPost(PLAYERS_URL).networkError();
    renderJoin();
    await submitPassword('pine');
    await screen.findByRole('button', { name: 'Retry' });
    apiMock.onPost(PLAYERS_URL).reply(200, buildPlayer());

    await pressButton('Retry');

    expect(await waitForJoinBody()).toMatchObject({ passwordHash: PINE_HASH });
  });

  it('should start no session if the screen closes before the response', async () => {
    let sendResponse;
    apiMock.onPost(PLAYERS_URL).reply(() => new Promise((resolve) => (sendResponse = resolve)));
    const { services } = renderJoin();
    await submitPassword('pine');
    await waitFor(() => expect(sendResponse).toBeDefined());

    screen.rerender(<></>);
    sendResponse([200, buildPlayer()]);
    await waitFor(() => expect(services.queryClient.isMutating()).toBe(0));

    expect(useSessionStore.getState().session).toBeNull();
  });

  it('should offer the Lobby if the operation ended while the form was open', async () => {
    apiMock.onPost(PLAYERS_URL).reply(409, buildErrorResponse('operation_ended'));
    renderJoin();

    await submitPassword('pine');

    expect(await screen.findByRole('button', { name: 'Return to Lobby' })).toBeOnTheScreen();
  });
});

describe('JoinWrapper after a wrong password', () => {
  beforeEach(async () => {
    apiMock.onPost(PLAYERS_URL).reply(403, buildErrorResponse('wrong_password'));
    renderJoin();
    await submitPassword('oak');
    await screen.findByText('Wrong password');
  });

  it('should keep the typed password', () => {
    expect(screen.getByLabelText('Operation password')).toHaveDisplayValue('oak');
  });

  it('should clear the error when the password is edited', async () => {
    await fillField('Operation password', 'pine');

    expect(screen.queryByText('Wrong password')).toBeNull();
  });
});

describe('JoinWrapper during a lockout', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    apiMock
      .onPost(PLAYERS_URL)
      .reply(429, buildErrorResponse('locked_out'), { 'retry-after': '42' });
    renderJoin();
    await submitPassword('oak');
    await screen.findByText('Wrong password too many times');
  });
  afterEach(() => jest.useRealTimers());

  it('should disable Join', () => {
    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
  });

  it('should count down from Retry-After', () => {
    act(() => jest.advanceTimersByTime(2000));

    expect(screen.getByText('Joining is locked. Try again in 40 s.')).toBeOnTheScreen();
  });

  it('should enable the form when the countdown ends', () => {
    act(() => jest.advanceTimersByTime(42_000));

    expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
  });
});

describe('JoinWrapper with an invite', () => {
  const invite = { token: 'invite-token', forceId: 'red' };

  it('should offer only the invited force', async () => {
    renderJoin({ invite });

    expect(await screen.findByRole('radio')).toHaveAccessibleName('RED FORCE');
  });

  it('should send the token in place of a password', async () => {
    renderJoin({ invite });

    await pressButton('Join');

    expect(await waitForJoinBody()).toEqual({
      unitId: 'red-alpha',
      callsign: 'Viper-1',
      inviteToken: 'invite-token',
    });
  });

  it('should explain an invite that was replaced while the form was open', async () => {
    apiMock.onPost(PLAYERS_URL).reply(403, buildErrorResponse('invalid_invite'));
    renderJoin({ invite });

    await pressButton('Join');

    expect(await screen.findByText("This invite doesn't work")).toBeOnTheScreen();
  });
});

describe('JoinWrapper with restricted access', () => {
  it.each([
    [{ areForcesLocked: true }, 'Forces are locked'],
    [{ isRemoved: true }, "You can't rejoin"],
  ])('should explain %j before a password is typed', async (fields, title) => {
    apiMock.onGet(OPERATION_URL).reply(200, buildOperation(fields));

    renderJoin();

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('should offer a returning player only their own force while forces are locked', async () => {
    apiMock
      .onGet(OPERATION_URL)
      .reply(200, buildOperation({ areForcesLocked: true, ownForceId: 'red' }));

    renderJoin();

    expect(await screen.findByRole('radio')).toHaveAccessibleName('RED FORCE');
  });

  it('should use the new salt after the password was changed while the form was open', async () => {
    apiMock.onGet(OPERATION_URL).reply(200, buildOperation({ salt: 'c'.repeat(32) }));
    apiMock.onPost(PLAYERS_URL).reply(403, buildErrorResponse('wrong_password'));
    renderJoin();
    await fillField('Operation password', 'pine');
    apiMock.onGet(OPERATION_URL).reply(200, buildOperation({ name: 'Edited' }));
    await pressButton('Join');
    await screen.findByText('Edited');
    apiMock.onPost(PLAYERS_URL).reply(200, buildPlayer());

    await pressButton('Join');

    expect(await waitForJoinBody()).toMatchObject({ passwordHash: PINE_HASH });
  });
});
