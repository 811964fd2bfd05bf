import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakeDevice } from '../../../tests/fakeDevice';
import { pressButton } from '../../../tests/userActions';
import { renderFieldMap } from './renderFieldMap';

function setWindowSize(width, height) {
  act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));
}

describe('rotation to landscape', () => {
  beforeEach(() => setWindowSize(390, 844));

  it('should keep the native map mounted', async () => {
    await renderFieldMap();
    const portraitMap = screen.getByTestId('field-map');

    setWindowSize(844, 390);

    expect(portraitMap).toBeOnTheScreen();
  });

  it('should keep the SOS sheet open', async () => {
    await renderFieldMap();
    await pressButton('SOS');

    setWindowSize(844, 390);

    expect(screen.getByText('SOS is for a real injury')).toBeOnTheScreen();
  });

  it('should remove the heading arrow, which would be wrong by 90°', async () => {
    const device = createFakeDevice();
    await renderFieldMap({ device });
    act(() => device.location.emitHeading(40));
    expect(screen.getByTestId('heading-arrow')).toBeOnTheScreen();

    setWindowSize(844, 390);

    expect(screen.queryByTestId('heading-arrow')).not.toBeOnTheScreen();
  });
});
