/** Renders the overlay through react-native-maps and reads the props of the native view. */

import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, UIManager } from 'react-native';

import { buildOverlay } from '../../../tests/factories';
import { createFakeDevice } from '../../../tests/fakeDevice';
import { renderWithServices } from '../../../tests/renderWithServices';
import { FieldOverlay } from '../FieldOverlay';
import { SatelliteMap } from '../SatelliteMap';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const IMAGE_URI = 'file:///overlays/first.png';

function buildMap(overlayOverrides = {}, imageUri = IMAGE_URI) {
  return (
    <SatelliteMap testID="map" initialCenter={null}>
      <FieldOverlay imageUri={imageUri} overlay={buildOverlay(overlayOverrides)} />
    </SatelliteMap>
  );
}

function renderOverlay(overlayOverrides) {
  // The library checks for Google Maps as it loads.
  jest.spyOn(UIManager, 'hasViewManagerConfig').mockReturnValue(true);
  const { default: MapView, Overlay } = require('react-native-maps');
  renderWithServices(buildMap(overlayOverrides), {
    device: createFakeDevice({ map: { MapView, Overlay } }),
  });
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

function getNativeOverlay() {
  return screen.UNSAFE_getByType(
    Platform.select({ android: 'RNMapsOverlay', ios: 'AIRGoogleMapOverlay' })
  );
}

describe('FieldOverlay', () => {
  it('should pass the bounds with the north-east corner first', () => {
    const [north, east, south, west] = [49.601684, 14.203465, 49.598316, 14.196535].map((degrees) =>
      expect.closeTo(degrees, 5)
    );

    renderOverlay({ widthMeters: 500 });

    expect(getNativeOverlay().props.bounds).toEqual(
      Platform.select({
        android: {
          northEast: { latitude: north, longitude: east },
          southWest: { latitude: south, longitude: west },
        },
        ios: [
          [north, east],
          [south, west],
        ],
      })
    );
  });

  it('should pass the image file', () => {
    renderOverlay();

    expect(getNativeOverlay().props.image).toEqual(
      Platform.select({ android: { uri: IMAGE_URI }, ios: IMAGE_URI })
    );
  });

  it.each([0, 0.5, 1])('should pass an opacity of %d', (opacity) => {
    renderOverlay({ opacity });

    expect(getNativeOverlay().props.opacity).toBe(opacity);
  });

  it('should pass the rotation as the bearing', () => {
    renderOverlay({ rotationDeg: 32 });

    expect(getNativeOverlay().props.bearing).toBe(32);
  });

  it('should keep the native view when the settings change', () => {
    renderOverlay();
    const firstOverlay = getNativeOverlay();

    screen.rerender(buildMap({ opacity: 0.8 }));

    expect(getNativeOverlay()).toBe(firstOverlay);
  });

  it('should replace the native view when the image changes', () => {
    renderOverlay();
    const firstOverlay = getNativeOverlay();

    screen.rerender(buildMap({}, 'file:///overlays/second.png'));

    expect(getNativeOverlay()).not.toBe(firstOverlay);
  });
});
