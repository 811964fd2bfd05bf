import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { useSessionStore } from '../../../state/sessionStore';
import { apiMock } from '../../../tests/apiMock';
import {
  buildErrorResponse,
  buildOperationPage,
  buildOperationSummary,
} from '../../../tests/factories';
import { createFakeDevice, createFakeLocationService } from '../../../tests/fakeDevice';
import { renderWithServices } from '../../../tests/renderWithServices';
import { LobbyWrapper } from '../LobbyWrapper';

jest.useFakeTimers();

const PINE_RIDGE_PAGE = buildOperationPage();
const IRON_HARVEST_PAGE = buildOperationPage({
  items: [buildOperationSummary({ id: 'operation-2', name: 'Iron Harvest' })],
});

function renderLobby(locationAccess = 'granted') {
  const navigation = { navigate: jest.fn() };
  const location = createFakeLocationService(locationAccess);
  renderWithServices(
    <NavigationContainer>
      <LobbyWrapper navigation={navigation} />
    </NavigationContainer>,
    {
      device: createFakeDevice({ location }),
    }
  );
  return { navigation, location };
}

function mockOperationPages(selectPage) {
  apiMock.onGet('/operations').reply(({ params }) => [200, selectPage(params)]);
}

describe('LobbyWrapper', () => {
  beforeEach(() => mockOperationPages(() => PINE_RIDGE_PAGE));

  it('should open Join for the pressed operation', async () => {
    const { navigation } = renderLobby();

    fireEvent.press(await screen.findByText('Pine Ridge'));

    expect(navigation.navigate).toHaveBeenCalledWith('Join', { operationId: 'operation-1' });
  });

  it("should measure an operation's age on the server's clock", async () => {
    renderLobby();

    expect(await screen.findByText('42 min ago')).toBeOnTheScreen();
  });

  it("should show the server's results for the typed search", async () => {
    mockOperationPages(({ search }) => (search === 'iron' ? IRON_HARVEST_PAGE : PINE_RIDGE_PAGE));
    renderLobby();
    await screen.findByText('Pine Ridge');

    fireEvent.changeText(screen.getByLabelText('Search operations'), ' iron ');

    expect(await screen.findByText('Iron Harvest')).toBeOnTheScreen();
  });

  it('should append the next page at the end of the list', async () => {
    mockOperationPages(({ cursor }) =>
      cursor === '2' ? IRON_HARVEST_PAGE : { ...PINE_RIDGE_PAGE, nextCursor: '2' }
    );
    renderLobby();
    await screen.findByText('Pine Ridge');

    fireEvent(screen.getByLabelText('Operations'), 'endReached');

    expect(await screen.findByText('Iron Harvest')).toBeOnTheScreen();
    expect(screen.getByText('Pine Ridge')).toBeOnTheScreen();
  });

  it('should reload the list on pull to refresh', async () => {
    renderLobby();
    await screen.findByText('Pine Ridge');
    mockOperationPages(() => IRON_HARVEST_PAGE);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Iron Harvest')).toBeOnTheScreen();
  });

  it('should replace the offline banner with the list after a successful Retry', async () => {
    apiMock.onGet('/operations').reply(404);
    renderLobby();
    await screen.findByText("You're offline");
    mockOperationPages(() => PINE_RIDGE_PAGE);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Pine Ridge')).toBeOnTheScreen();
    expect(screen.queryByText("You're offline")).toBeNull();
  });

  it('should explain a rate limit instead of reporting the phone as offline', async () => {
    apiMock.onGet('/operations').reply(429, buildErrorResponse('rate_limited'));

    renderLobby();

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Too many/);
  });

  it('should request location permission when it is undetermined', async () => {
    const { location } = renderLobby('undetermined');
    location.requestAccess.mockResolvedValue('denied');

    await screen.findByRole('button', { name: 'Open Settings' });

    expect(location.requestAccess).toHaveBeenCalledTimes(1);
  });

  it('should open the system settings from the location sheet', async () => {
    const { location } = renderLobby('denied');

    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(location.openSettings).toHaveBeenCalledTimes(1);
  });

  it('should remove the "Operation ended" notice when it is dismissed', async () => {
    useSessionStore.getState().closeSession({ reason: 'ended', operationName: 'Iron Harvest' });
    renderLobby();
    await screen.findByText('Pine Ridge');

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss notice' }));

    expect(screen.queryByText('Operation ended')).toBeNull();
  });
});
