import { act, waitFor } from '@testing-library/react-native';

import { useProfileStore } from '../../state/profileStore';
import { useSessionStore } from '../../state/sessionStore';
import { apiMock, getRequests } from '../../tests/apiMock';
import { buildErrorResponse, buildOperation, buildPlayer } from '../../tests/factories';
import { renderHookWithServices } from '../../tests/renderWithServices';
import { useJoinOperation } from '../useJoinOperation';

const PLAYERS_URL = '/operations/operation-1/players';

async function joinWithPassword(password) {
  useProfileStore.getState().setCallsign('Viper-1');
  const { result } = renderHookWithServices(useJoinOperation);
  act(() => result.current.mutate({ operation: buildOperation(), unitId: 'blue-alpha', password }));
  await waitFor(() => expect(result.current.status).toMatch(/success|error/));
}

beforeEach(() => jest.useFakeTimers());

describe('useJoinOperation', () => {
  it('should send the salted hash instead of the password', async () => {
    apiMock.onPost(PLAYERS_URL).reply(200, buildPlayer());

    await joinWithPassword('ridge');

    expect(JSON.parse(getRequests(PLAYERS_URL)[0].data)).toEqual({
      unitId: 'blue-alpha',
      callsign: 'Viper-1',
      passwordHash: 'c1233463c079b2faa5684a2e2ba425020062257ef4bc25efcfb24b6c372a593f',
    });
  });

  it('should send no hash for the commander', async () => {
    apiMock.onPost(PLAYERS_URL).reply(200, buildPlayer());

    await joinWithPassword(undefined);

    expect(JSON.parse(getRequests(PLAYERS_URL)[0].data)).not.toHaveProperty('passwordHash');
  });

  it('should start the session', async () => {
    apiMock.onPost(PLAYERS_URL).reply(200, buildPlayer());

    await joinWithPassword('ridge');

    expect(useSessionStore.getState().session).toEqual({
      operationId: 'operation-1',
      unitId: 'blue-alpha',
      unlockedUnitIds: [],
      isMarshal: false,
      target: null,
    });
  });

  it('should start no session after a wrong password', async () => {
    apiMock.onPost(PLAYERS_URL).reply(403, buildErrorResponse('wrong_password'));

    await joinWithPassword('wrong');

    expect(useSessionStore.getState().session).toBeNull();
  });

  it('should not retry a wrong password', async () => {
    apiMock.onPost(PLAYERS_URL).reply(403, buildErrorResponse('wrong_password'));

    await joinWithPassword('wrong');

    expect(getRequests(PLAYERS_URL)).toHaveLength(1);
  });
});
