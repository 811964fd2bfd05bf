/** The Lobby's list, from HTTP responses and socket events to what the screen receives. */

import { act, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { useLiveSync } from '../../hooks/sync/useLiveSync';
import { useOperationList } from '../../hooks/useOperationList';
import { useServerNow } from '../../hooks/useServerNow';
import { advanceTime } from '../advanceTime';
import { apiMock, getRequests } from '../apiMock';
import { buildErrorResponse, buildOperationPage, buildOperationSummary } from '../factories';
import { setNetworkConnected } from '../platformState';
import { renderHookWithServices } from '../renderWithServices';

const IRON_HARVEST = buildOperationSummary({ id: 'operation-2', name: 'Iron Harvest' });

function useLobby() {
  const [search, setSearch] = useState('');
  useLiveSync();
  return { ...useOperationList(search), setSearch, serverNowMs: useServerNow() };
}

async function renderLobby() {
  const { result, socket } = renderHookWithServices(useLobby);
  act(() => socket.acceptConnection());
  await advanceTime(100);
  const getNames = () => result.current.operations.map((operation) => operation.name);
  return { result, socket, getNames };
}

function replyWithPage(pageFields) {
  apiMock.onGet('/operations').reply(200, buildOperationPage(pageFields));
}

describe('the operation list', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    replyWithPage();
  });

  it('should append the next page', async () => {
    apiMock
      .onGet('/operations')
      .reply(({ params }) => [
        200,
        buildOperationPage(
          params.cursor === 'page-2' ? { items: [IRON_HARVEST] } : { nextCursor: 'page-2' }
        ),
      ]);
    const { result, getNames } = await renderLobby();

    act(() => result.current.loadNextPage());

    await waitFor(() => expect(getNames()).toEqual(['Pine Ridge', 'Iron Harvest']));
  });

  it('should send one trimmed search for several keystrokes', async () => {
    const { result } = await renderLobby();
    apiMock.resetHistory();

    for (const text of ['i', 'ir', 'iron ']) {
      act(() => result.current.setSearch(text));
      await advanceTime(100);
    }
    await waitFor(() => expect(result.current.appliedSearch).toBe('iron'));

    expect(getRequests('/operations').map(({ params }) => params.search)).toEqual(['iron']);
  });

  it('should apply a count event', async () => {
    const { result, socket } = await renderLobby();

    act(() => socket.deliverEvent('count', { operationId: 'operation-1', activeCount: 16 }));

    await waitFor(() => expect(result.current.operations[0].activeCount).toBe(16));
  });

  it('should keep a count that overtakes an older response', async () => {
    const { result, socket } = await renderLobby();
    apiMock
      .onGet('/operations')
      .reply(
        () => new Promise((resolve) => setTimeout(resolve, 1_000, [200, buildOperationPage()]))
      );
    act(() => result.current.refreshList());

    act(() => socket.deliverEvent('count', { operationId: 'operation-1', activeCount: 16 }));
    await advanceTime(2_000);

    expect(result.current.operations[0].activeCount).toBe(16);
  });

  it.each(['resync', 'ended'])('should reload on %s', async (eventName) => {
    const { socket, getNames } = await renderLobby();
    replyWithPage({ items: [IRON_HARVEST] });

    act(() => socket.deliverEvent(eventName, { operationId: 'operation-1' }));

    await waitFor(() => expect(getNames()).toEqual(['Iron Harvest']));
  });

  it("should use the server's clock on a phone that is 2 h ahead", async () => {
    jest.setSystemTime(Date.parse('2026-06-06T12:00:00Z'));
    replyWithPage({ serverTime: '2026-06-06T10:00:00Z' });

    const { result } = await renderLobby();

    expect(new Date(result.current.serverNowMs).toISOString()).toBe('2026-06-06T10:00:00.000Z');
  });

  it('should be offline instead of loading when the first request fails', async () => {
    apiMock.onGet('/operations').networkError();

    const { result } = await renderLobby();

    expect(result.current).toMatchObject({ isOffline: true, isLoading: false });
  });

  it('should explain a refusal by the server', async () => {
    apiMock.onGet('/operations').reply(503, buildErrorResponse('service_unavailable'));

    const { result } = await renderLobby();

    expect(result.current.serverErrorMessage).toBe(
      'The server is unavailable right now. Try again in a moment.'
    );
  });

  it('should stay online when only NetInfo reports no network', async () => {
    const { result } = await renderLobby();

    act(() => setNetworkConnected(false));
    await advanceTime(100);

    expect(result.current.isOffline).toBe(false);
  });

  describe('after the server becomes unreachable', () => {
    let lobby;

    beforeEach(async () => {
      lobby = await renderLobby();
      apiMock.onGet('/operations').networkError();
      act(() => lobby.socket.dropConnection());
      await advanceTime(100);
    });

    it('should be offline', () => {
      expect(lobby.result.current.isOffline).toBe(true);
    });

    it('should keep its rows', () => {
      expect(lobby.getNames()).toEqual(['Pine Ridge']);
    });

    it('should recover on refresh', async () => {
      replyWithPage();

      act(() => lobby.result.current.refreshList());

      await waitFor(() => expect(lobby.result.current.isOffline).toBe(false));
    });

    it('should recover when the socket reconnects', async () => {
      replyWithPage();

      act(() => lobby.socket.acceptConnection());

      await waitFor(() => expect(lobby.result.current.isOffline).toBe(false));
    });
  });
});
