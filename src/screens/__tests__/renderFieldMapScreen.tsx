import { act, fireEvent, screen } from '@testing-library/react-native';

import { OwnPosition } from '../../components/map';
import { buildFix, buildOperation, buildPlayer, SERVER_TIME } from '../../tests/factories';
import { renderWithServices } from '../../tests/renderWithServices';
import { FieldMapScreen } from '../FieldMapScreen';

export const TEAMMATE = buildPlayer({ playerNumber: 2, displayCallsign: 'Juno', lat: 49.6005 });
/** 1,500 m from the own fix, at a bearing of 40°. */
export const TARGET = { lat: 49.610333, lng: 14.213382 };

export async function renderScreen({ headingDegrees = null, ...overrides } = {}) {
  const field = {
    operation: buildOperation(),
    overlayImage: { status: 'none', uri: null },
    ownPlayer: buildPlayer(),
    ownFix: buildFix(),
    isFixCurrent: true,
    otherPlayers: [TEAMMATE],
    sharedMarkers: [],
    sosAlerts: [],
    nowMs: Date.parse(SERVER_TIME),
    target: null,
    linkStatus: 'live',
    ...overrides,
  };
  const callbacks = { onTargetChange: jest.fn(), onSelect: jest.fn() };
  const buildScreen = (changes) => (
    <FieldMapScreen
      field={{ ...field, ...changes }}
      ownMarker={<OwnPosition field={{ ...field, ...changes }} headingDegrees={headingDegrees} />}
      {...callbacks}
    />
  );
  const { device } = renderWithServices(buildScreen({}));
  await act(async () => fireEvent(screen.getByTestId('field-map'), 'mapReady'));
  return {
    ...callbacks,
    ...device.map.mapHandle,
    updateField: (changes) => screen.rerender(buildScreen(changes)),
  };
}

export function pressMap({ lat, lng }, action = 'press') {
  fireEvent.press(screen.getByTestId('field-map'), {
    nativeEvent: { action, coordinate: { latitude: lat, longitude: lng } },
  });
}
