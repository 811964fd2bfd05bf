import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { useLocationStore } from '../../../state/locationStore';
import { buildFix } from '../../../tests/factories';
import { renderWithServices } from '../../../tests/renderWithServices';
import { fillField, pressButton } from '../../../tests/userActions';
import { PlaceSearchWrapper } from '../PlaceSearchWrapper';

jest.useFakeTimers();

async function searchFor(query) {
  const callbacks = { onSelect: jest.fn(), onClose: jest.fn() };
  renderWithServices(<PlaceSearchWrapper {...callbacks} />);
  await fillField('Jump to place', query);
  return callbacks;
}

function pressReturn() {
  fireEvent(screen.getByLabelText('Jump to place'), 'submitEditing');
}

describe('PlaceSearchWrapper', () => {
  it('should show examples, and no failure, for a blank query', async () => {
    await searchFor('  ');

    expect(screen.getByText('What you can type')).toBeOnTheScreen();
    expect(screen.queryByText('No place found')).toBeNull();
  });

  it('should select a place at the zoom of a town', async () => {
    const { onSelect } = await searchFor('zurich');

    await pressButton('Zürich, Zurich, Switzerland');

    expect(onSelect).toHaveBeenCalledWith({ lat: 47.367, lng: 8.55 }, 13);
  });

  it("should show a place's distance from the own position", async () => {
    useLocationStore.setState({ fix: buildFix({ lat: 48.367, lng: 8.55 }) });

    await searchFor('zurich');

    expect(await screen.findByLabelText('Zürich, Zurich, Switzerland, 111 km')).toBeOnTheScreen();
  });

  it('should select typed coordinates at the zoom of a field', async () => {
    const { onSelect } = await searchFor('49,6 14,2');

    await pressButton(/^49.600000, 14.200000/);

    expect(onSelect).toHaveBeenCalledWith({ lat: 49.6, lng: 14.2 }, 17);
  });

  it.each([
    ['Springfield, Illinois', 'Illinois, United States'],
    ['49.6, 14.2', '49.600000, 14.200000'],
    [`49°36'N 14°12'E`, '49.600000, 14.200000'],
    ['33U VQ 42192 94465', '49.599998, 14.200002'],
  ])('should find the example %s', async (query, expectedText) => {
    await searchFor(query);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('should select coordinates on Return', async () => {
    const { onSelect } = await searchFor('49.6, 14.2');
    await screen.findByText('Go to position');

    pressReturn();

    expect(onSelect).toHaveBeenCalledWith({ lat: 49.6, lng: 14.2 }, 17);
  });

  it('should not choose among places on Return', async () => {
    const { onSelect } = await searchFor('Springfield');
    await screen.findByText('Places');

    pressReturn();

    expect(onSelect).not.toHaveBeenCalled();
  });

  it('should quote a name that matches nothing', async () => {
    await searchFor('Mirkwood');

    expect(await screen.findByText(/Nothing matches “Mirkwood”/)).toBeOnTheScreen();
  });

  it.each(['91, 14', '33CVQ4219394465'])('should explain that %s is no position', async (query) => {
    await searchFor(query);

    expect(await screen.findByText('Not a position yet')).toBeOnTheScreen();
  });

  it('should ask for coordinates in place of a pasted link', async () => {
    await searchFor('https://maps.example/abc');

    expect(await screen.findByText("Links don't work here")).toBeOnTheScreen();
  });

  it('should close on Android Back', async () => {
    const { onClose } = await searchFor('');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
