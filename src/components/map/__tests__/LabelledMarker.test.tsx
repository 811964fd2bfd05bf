import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderWithServices } from '../../../tests/renderWithServices';
import { LabelledMarker } from '../LabelledMarker';

function renderMarker(labelSide) {
  renderWithServices(
    <LabelledMarker
      testID="content"
      aria-label="Rook"
      position={{ lat: 49.6, lng: 14.2 }}
      zIndex={1}
      symbolSize={24}
      label="Rook"
      labelColor="blue"
      labelSide={labelSide}
    >
      <View />
    </LabelledMarker>
  );
}

describe('LabelledMarker', () => {
  it.each([
    ['bottom', 0.5, 12 / 45],
    ['top', 0.5, 33 / 45],
    ['right', 12 / 70, 0.5],
    ['left', 58 / 70, 0.5],
    [undefined, 0.5, 0.5],
  ])('should anchor the center of the symbol when labelSide is %s', (labelSide, x, y) => {
    renderMarker(labelSide);

    expect(screen.getByTestId('map-marker').props.anchor).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });

  it('should draw no label without a labelSide', () => {
    renderMarker(undefined);

    expect(screen.queryByText('Rook')).toBeNull();
  });
});
