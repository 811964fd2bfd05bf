import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderWithServices } from '../../../tests/renderWithServices';
import { BitmapMarker } from '../BitmapMarker';

function buildMarker(props = {}) {
  return (
    <BitmapMarker
      testID="content"
      aria-label="Juno"
      position={{ lat: 49.6, lng: 14.2 }}
      width={60}
      height={40}
      zIndex={1}
      appearanceKey="blue"
      {...props}
    >
      <View />
    </BitmapMarker>
  );
}

function renderLaidOutMarker() {
  const { redraw } = renderWithServices(buildMarker()).device.map.markerHandle;
  fireEvent(screen.getByTestId('content'), 'layout');
  redraw.mockClear();
  return { redraw };
}

describe('BitmapMarker', () => {
  it('should wrap its content in a fixed-size view that Android cannot flatten', () => {
    renderWithServices(buildMarker());

    expect(screen.getByTestId('content')).toHaveStyle({ width: 60, height: 40 });
    expect(screen.getByTestId('content')).toHaveProp('collapsable', false);
  });

  it('should track view changes before layout', () => {
    renderWithServices(buildMarker());

    expect(screen.getByTestId('map-marker')).toHaveProp('tracksViewChanges', true);
  });

  it('should stop tracking view changes after layout', () => {
    renderLaidOutMarker();

    expect(screen.getByTestId('map-marker')).toHaveProp('tracksViewChanges', false);
  });

  it('should redraw when appearanceKey changes', () => {
    const { redraw } = renderLaidOutMarker();

    screen.rerender(buildMarker({ appearanceKey: 'grey' }));

    expect(redraw).toHaveBeenCalledTimes(1);
  });

  it('should move without redrawing', () => {
    const { redraw } = renderLaidOutMarker();

    screen.rerender(buildMarker({ position: { lat: 49.7, lng: 14.3 } }));

    expect(screen.getByTestId('map-marker').props.coordinate).toEqual({
      latitude: 49.7,
      longitude: 14.3,
    });
    expect(redraw).not.toHaveBeenCalled();
  });
});
