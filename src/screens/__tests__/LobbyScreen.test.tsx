import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildOperationSummary, SERVER_TIME } from '../../tests/factories';
import { LobbyScreen, type LobbyScreenProps } from '../LobbyScreen';

const EMPTY_TEXT = 'No active operations – create one.';

function renderScreen(overrides: Partial<LobbyScreenProps> = {}) {
  const props: LobbyScreenProps = {
    callsign: 'Viper-1',
    search: '',
    appliedSearch: '',
    operations: [buildOperationSummary()],
    totalCount: 1,
    nowMs: Date.parse(SERVER_TIME),
    isLoading: false,
    isLoadingMore: false,
    isRefreshing: false,
    isOffline: false,
    exitNotice: null,
    locationAccess: 'granted',
    onSearchChange: jest.fn(),
    onRefresh: jest.fn(),
    onLoadMore: jest.fn(),
    onDismissExitNotice: jest.fn(),
    onRequestLocationAccess: jest.fn(),
    onOpenLocationSettings: jest.fn(),
    onSelectOperation: jest.fn(),
    onCreateOperation: jest.fn(),
    onOpenSettings: jest.fn(),
    onScanInvite: jest.fn(),
    onOpenPrivacy: jest.fn(),
    ...overrides,
  };
  render(<LobbyScreen {...props} />);
  return props;
}

function getOperationRow() {
  return screen.getByRole('button', { name: /^Pine Ridge/ });
}

beforeEach(() => jest.useFakeTimers());

describe('LobbyScreen', () => {
  it.each([
    ['name', 'Pine Ridge'],
    ['commander', 'Kodiak'],
    ['player count', '16'],
    ['age', '42 min ago'],
  ])("should show an operation's %s", (_field, expectedText) => {
    renderScreen({ operations: [buildOperationSummary({ activeCount: 16 })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('should describe a whole row in its accessible name', () => {
    renderScreen({ operations: [buildOperationSummary({ activeCount: 1, isCommander: true })] });

    expect(getOperationRow()).toHaveAccessibleName(
      'Pine Ridge, 1 player, commander Kodiak, created 42 min ago, yours'
    );
  });

  it('should mark only the operations that this device commands', () => {
    renderScreen({
      operations: [
        buildOperationSummary({ isCommander: true }),
        buildOperationSummary({ id: 'operation-2', name: 'Iron Harvest' }),
      ],
    });

    expect(getOperationRow()).toContainElement(screen.getByText('YOURS'));
  });

  it("should show an operation's game day", () => {
    const gameDay = { date: '2026-06-13', endsAt: '2026-06-13T22:00:00Z' };

    renderScreen({ operations: [buildOperationSummary({ gameDay })] });

    expect(screen.getByText('Sat 13 Jun')).toBeOnTheScreen();
  });

  it('should count the operations of pages that are not loaded', () => {
    renderScreen({ totalCount: 73 });

    expect(screen.getByText('Active operations · 73')).toBeOnTheScreen();
  });

  it('should show skeleton rows instead of the empty state while loading', async () => {
    renderScreen({ operations: [], isLoading: true });

    expect(
      await screen.findByRole('progressbar', { name: 'Loading operations' })
    ).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });

  it('should show the empty state when no operation is active', () => {
    renderScreen({ operations: [] });

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it('should quote the applied search, not the typed one, when nothing matches', () => {
    renderScreen({ operations: [], appliedSearch: 'oak', search: 'oak hi' });

    expect(screen.getByText(/Nothing matches “oak”/)).toBeOnTheScreen();
  });

  it('should clear the search with one press', () => {
    const { onSearchChange } = renderScreen({ search: 'oak' });

    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(onSearchChange).toHaveBeenCalledWith('');
  });

  it('should disable the rows while offline', () => {
    renderScreen({ isOffline: true });

    expect(getOperationRow()).toBeDisabled();
  });

  it('should not report an empty lobby when the list failed to load', () => {
    renderScreen({ operations: [], isOffline: true });

    expect(screen.getByText("Can't load operations")).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });

  it('should ignore Retry while a retry is pending', () => {
    const { onRefresh } = renderScreen({ isOffline: true, isRefreshing: true });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(onRefresh).not.toHaveBeenCalled();
  });

  it('should hide the controls under the location sheet from screen readers', () => {
    renderScreen({ locationAccess: 'denied' });

    expect(screen.queryByRole('button', { name: 'Create Operation' })).toBeNull();
  });

  it.each([
    ['ended', 'Pine Ridge', /^Operation ended.*Pine Ridge is over/],
    ['ended', null, /^Operation ended.*The game is over/],
    ['notMember', 'Pine Ridge', /not a player in Pine Ridge/],
  ])(
    'should explain the exit reason %s for operation name %s',
    (reason, operationName, expectedText) => {
      renderScreen({ exitNotice: { reason, operationName } });

      expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    }
  );
});
