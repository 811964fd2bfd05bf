import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices } from '../../../tests/renderWithServices';
import { SatelliteMap } from '../SatelliteMap';

const PADDING = { top: 10, right: 0, bottom: 120, left: 0 };
const COORDINATE = { latitude: 49.61, longitude: 14.21 };

function renderMap(props = {}) {
  renderWithServices(
    <SatelliteMap testID="map" initialCenter={null} padding={PADDING} {...props} />
  );
  return screen.getByTestId('map');
}

describe('SatelliteMap', () => {
  it('should request Google satellite imagery in the first render', () => {
    expect(renderMap().props).toMatchObject({ provider: 'google', mapType: 'satellite' });
  });

  it('should start on initialCenter at field zoom', () => {
    const map = renderMap({ initialCenter: { lat: 49.61, lng: 14.21 } });

    expect(map.props.initialCamera).toEqual({ center: COORDINATE, zoom: 17, heading: 0, pitch: 0 });
  });

  it('should apply no padding before the map is ready', () => {
    expect(renderMap().props.mapPadding).toBeUndefined();
  });

  it('should apply the padding once the map is ready', () => {
    const map = renderMap();

    fireEvent(map, 'mapReady');

    expect(map.props.mapPadding).toEqual(PADDING);
  });

  it.each(['press', 'poiClick'])('should report the position of a %s event', (eventName) => {
    const onPress = jest.fn();

    fireEvent(renderMap({ onPress }), eventName, { nativeEvent: { coordinate: COORDINATE } });

    expect(onPress).toHaveBeenCalledWith({ lat: 49.61, lng: 14.21 });
  });

  it('should ignore a press that bubbles from a marker', () => {
    const onPress = jest.fn();

    fireEvent.press(renderMap({ onPress }), {
      nativeEvent: { coordinate: COORDINATE, action: 'marker-press' },
    });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('should not move the camera to a pressed marker', () => {
    expect(renderMap().props.moveOnMarkerPress).toBe(false);
  });

  it('should not report a camera animation as a gesture', () => {
    const onGestureStart = jest.fn();

    fireEvent(renderMap({ onGestureStart }), 'regionChangeStart', {}, { isGesture: false });

    expect(onGestureStart).not.toHaveBeenCalled();
  });
});
