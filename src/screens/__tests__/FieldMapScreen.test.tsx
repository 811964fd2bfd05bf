import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildFix, buildOperation, buildOverlay, buildPlayer } from '../../tests/factories';
import { renderScreen, TARGET } from './renderFieldMapScreen';

const BANNER_TEXT = 'Position not sent – reconnecting';
const OPPONENT = buildPlayer({
  playerNumber: 3,
  forceId: 'red',
  unitId: 'red-alpha',
  lat: 49.5995,
});

describe('position bar', () => {
  it('should show the callsign, force and unit', async () => {
    await renderScreen();

    expect(screen.getByText('Viper-1 · BLUE FORCE / Alpha')).toBeOnTheScreen();
  });

  it('should show the MGRS reference and accuracy of the own fix', async () => {
    await renderScreen({ ownFix: buildFix({ accuracyM: 4.4 }) });

    expect(screen.getByText('33U VQ 42192 94465')).toBeOnTheScreen();
    expect(screen.getByText('±4 m')).toBeOnTheScreen();
  });

  it('should mark an outdated fix while the status shows only that the phone is offline', async () => {
    await renderScreen({ isFixCurrent: false, linkStatus: 'offline' });

    expect(screen.getByText('Last fix')).toBeOnTheScreen();
  });

  it('should say that it is waiting before the first fix', async () => {
    await renderScreen({ ownFix: null, linkStatus: 'waitingForGps' });

    expect(screen.getByText('Waiting for GPS…')).toBeOnTheScreen();
  });
});

describe('markers', () => {
  it('should label a marker with the display callsign', async () => {
    await renderScreen();

    expect(screen.getByTestId('player-marker')).toHaveTextContent('Juno');
  });

  it('should draw a teammate as a circle in the force color', async () => {
    await renderScreen();

    expect(screen.getByTestId('circle-symbol')).toHaveStyle({ backgroundColor: '#1D63D8' });
  });

  it('should draw a player of another force as a diamond in that force color', async () => {
    await renderScreen({ otherPlayers: [OPPONENT] });

    expect(screen.getByTestId('diamond-symbol')).toHaveStyle({ backgroundColor: '#CF2E2E' });
  });

  it('should draw a circle with the accuracy as its radius', async () => {
    await renderScreen({ ownFix: buildFix({ accuracyM: 25 }) });

    expect(screen.getByTestId('map-circle')).toHaveProp('radius', 25);
  });

  it('should rotate the own marker to the compass heading', async () => {
    await renderScreen({ headingDegrees: 40, otherPlayers: [] });

    expect(screen.getByTestId('heading-arrow')).toBeOnTheScreen();
    expect(screen.getByTestId('map-marker')).toHaveProp('rotation', 40);
  });

  it('should draw no arrow while the heading is unknown', async () => {
    await renderScreen({ headingDegrees: null });

    expect(screen.queryByTestId('heading-arrow')).toBeNull();
  });

  it('should draw no own marker before the first fix', async () => {
    await renderScreen({ ownFix: null, linkStatus: 'waitingForGps' });

    expect(screen.queryByTestId('own-marker')).toBeNull();
  });

  it('should explain an empty map', async () => {
    await renderScreen({ otherPlayers: [] });

    expect(screen.getByText('No teammates on the map yet')).toBeOnTheScreen();
  });
});

describe('link status', () => {
  it.each(['offline', 'gpsLost'])('should show the banner when %s', async (linkStatus) => {
    await renderScreen({ linkStatus });

    expect(screen.getByRole('alert')).toHaveTextContent(BANNER_TEXT);
  });

  it.each(['offline', 'gpsLost'])('should grey other players when %s', async (linkStatus) => {
    await renderScreen({ linkStatus });

    expect(screen.getByTestId('circle-symbol')).toHaveStyle({ backgroundColor: '#667385' });
  });

  it.each(['connecting', 'waitingForGps', 'live'])(
    'should show no banner when %s',
    async (linkStatus) => {
      await renderScreen({ linkStatus });

      expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    }
  );
});

describe('target', () => {
  it('should draw a line from the own fix to the target', async () => {
    await renderScreen({ target: TARGET });

    expect(screen.getByTestId('target-line').props.coordinates).toEqual([
      { latitude: 49.6, longitude: 14.2 },
      { latitude: 49.610333, longitude: 14.213382 },
    ]);
  });

  it('should show the MGRS reference of the target', async () => {
    await renderScreen({ target: { lat: 21.3069, lng: -157.8583 } });

    expect(
      within(screen.getByTestId('target-card')).getByText('04Q FJ 18417 56542')
    ).toBeOnTheScreen();
  });

  it('should show the distance to the target', async () => {
    await renderScreen({ target: TARGET });

    expect(screen.getByText('1.50 km')).toBeOnTheScreen();
  });

  it('should show the true bearing to the target', async () => {
    await renderScreen({ target: TARGET });

    expect(screen.getByText('040° NE')).toBeOnTheScreen();
  });

  it('should recalculate the distance for a new fix', async () => {
    const { updateField } = await renderScreen({ target: TARGET });

    updateField({ ownFix: buildFix({ lat: 49.609333, lng: 14.213382 }) });

    expect(screen.getByText('111 m')).toBeOnTheScreen();
  });

  it('should explain the missing distance before the first fix', async () => {
    await renderScreen({ target: TARGET, ownFix: null, linkStatus: 'waitingForGps' });

    expect(screen.getByText('Distance needs a GPS fix')).toBeOnTheScreen();
  });

  it('should pad the top and bottom of the map by the card and its margin', async () => {
    await renderScreen({ target: TARGET });

    fireEvent(screen.getByTestId('card-slot'), 'layout', {
      nativeEvent: { layout: { height: 106 } },
    });

    expect(screen.getByTestId('field-map').props.mapPadding).toEqual({
      top: 118,
      bottom: 118,
      left: 0,
      right: 0,
    });
  });
});

describe('overlay', () => {
  const operation = buildOperation({ overlay: buildOverlay({ centerLat: 50 }) });

  it('should draw the downloaded image', async () => {
    await renderScreen({ operation, overlayImage: { status: 'ready', uri: 'file:///map.png' } });

    expect(screen.getByTestId('map-overlay')).toHaveProp('image', { uri: 'file:///map.png' });
  });

  it('should show the progress of the download', async () => {
    await renderScreen({
      operation,
      overlayImage: { status: 'loading', uri: null, progress: 0.454 },
    });

    expect(screen.getByText('Loading the field map · 45%')).toBeOnTheScreen();
  });

  it('should offer Retry after a failed download', async () => {
    const retry = jest.fn();
    await renderScreen({ operation, overlayImage: { status: 'failed', uri: null, retry } });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(retry).toHaveBeenCalledTimes(1);
  });

  it('should center on the overlay before the first fix', async () => {
    const { animateCamera } = await renderScreen({ operation, ownFix: null });

    expect(animateCamera.mock.lastCall[0].center).toEqual({ latitude: 50, longitude: 14.2 });
  });

  it('should fit the corners of the overlay on Show whole field', async () => {
    const { fitToCoordinates } = await renderScreen({ operation });

    fireEvent.press(screen.getByRole('button', { name: 'Show whole field' }));

    expect(fitToCoordinates.mock.lastCall[0].map(({ latitude }) => latitude.toFixed(4))).toEqual([
      '50.0017',
      '50.0017',
      '49.9983',
      '49.9983',
    ]);
  });
});

describe('toolbar', () => {
  it('should offer Calibrate to the commander', async () => {
    await renderScreen({ operation: buildOperation({ isCommander: true }) });

    expect(screen.getByRole('button', { name: 'Calibrate' })).toBeOnTheScreen();
  });

  it('should not offer Calibrate to a player', async () => {
    await renderScreen();

    expect(screen.queryByRole('button', { name: 'Calibrate' })).toBeNull();
  });

  it.each(['Unlock', 'Info'])('should disable %s until the operation has loaded', async (name) => {
    await renderScreen({ operation: null, ownPlayer: null });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});
