import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildFix, buildPlayer } from '../../tests/factories';
import { pressMap, renderScreen, TARGET, TEAMMATE } from './renderFieldMapScreen';

function panMap() {
  fireEvent(screen.getByTestId('field-map'), 'regionChangeStart', {}, { isGesture: true });
}

describe('taps', () => {
  // Android reports a tap on a marker as `marker-press`, and iOS as a `press` on the map.
  describe.each(['marker-press', 'press'])('reported as %s', (action) => {
    it("should select the player and keep the target on a player's marker", async () => {
      const { onSelect, onTargetChange } = await renderScreen();

      pressMap(TEAMMATE, action);

      expect(onSelect).toHaveBeenCalledWith({ name: 'player', playerNumber: 2 });
      expect(onTargetChange).not.toHaveBeenCalled();
    });

    it('should make an SOS marker the target', async () => {
      const sosAlerts = [{ id: 'alert-1', senderCallsign: 'Wolf', ...TARGET }];
      const { onTargetChange } = await renderScreen({
        sosAlerts,
        ownFix: buildFix({ ...TARGET, lat: 49.609 }),
      });

      pressMap({ ...TARGET, lat: TARGET.lat + 0.0001 }, action);

      expect(onTargetChange).toHaveBeenCalledWith(TARGET);
    });

    it('should keep the target on the own marker', async () => {
      const { onTargetChange } = await renderScreen();

      pressMap(buildFix(), action);

      expect(onTargetChange).not.toHaveBeenCalled();
    });
  });
});

describe('large games', () => {
  const otherPlayers = Array.from({ length: 1000 }, (_, index) =>
    buildPlayer({ ...TEAMMATE, playerNumber: index + 2 })
  );

  it('should mount one cluster for 1,000 players at one position', async () => {
    await renderScreen({ otherPlayers });

    expect(screen.getByTestId('cluster-marker')).toHaveTextContent('1000');
    expect(screen.queryByTestId('player-marker')).toBeNull();
  });

  it('should zoom in on a pressed cluster', async () => {
    const { animateCamera } = await renderScreen({ otherPlayers });

    pressMap(TEAMMATE);

    expect(animateCamera.mock.lastCall[0]).toEqual({
      center: { latitude: expect.closeTo(49.6005, 6), longitude: expect.closeTo(14.2, 6) },
      zoom: 19,
    });
  });

  it('should mount only the markers around the position where the camera has stopped', async () => {
    const distantPlayer = buildPlayer({ playerNumber: 3, displayCallsign: 'Nomad', lat: 49.62 });
    const { getCamera } = await renderScreen({ otherPlayers: [TEAMMATE, distantPlayer] });
    expect(screen.getByTestId('player-marker')).toHaveTextContent('Juno');
    getCamera.mockResolvedValue({ center: { latitude: 49.62, longitude: 14.2 }, zoom: 17 });

    panMap();
    await act(async () => fireEvent(screen.getByTestId('field-map'), 'regionChangeComplete'));

    expect(screen.getByTestId('player-marker')).toHaveTextContent('Nomad');
  });
});

describe('camera', () => {
  it('should cover the map while no position is known', async () => {
    await renderScreen({ ownFix: null, otherPlayers: [] });

    expect(screen.getByText('Finding your position')).toBeOnTheScreen();
  });

  it('should zoom to the first fix', async () => {
    const { setCamera, updateField } = await renderScreen({ ownFix: null, otherPlayers: [] });

    updateField({ ownFix: buildFix() });

    expect(setCamera.mock.calls).toEqual([
      [{ center: { latitude: 49.6, longitude: 14.2 }, zoom: 17 }],
    ]);
  });

  it('should center on a teammate before the first fix', async () => {
    const { animateCamera } = await renderScreen({ ownFix: null });

    expect(animateCamera.mock.lastCall[0].center).toEqual({ latitude: 49.6005, longitude: 14.2 });
  });

  it('should follow the own fix without changing the zoom', async () => {
    const { animateCamera, updateField } = await renderScreen();

    updateField({ ownFix: buildFix({ lat: 49.601 }) });

    expect(animateCamera).toHaveBeenLastCalledWith(
      { center: { latitude: 49.601, longitude: 14.2 } },
      { duration: 300 }
    );
  });

  it('should not animate when the system reduces motion', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
    const { setCamera, updateField } = await renderScreen();

    updateField({ ownFix: buildFix({ lat: 49.601 }) });

    expect(setCamera).toHaveBeenLastCalledWith({ center: { latitude: 49.601, longitude: 14.2 } });
  });

  it('should zoom out to a distant target that was not tapped', async () => {
    const { setCamera, updateField } = await renderScreen();

    updateField({ target: TARGET });

    expect(setCamera.mock.lastCall[0]).toEqual({
      center: { latitude: 49.6, longitude: 14.2 },
      zoom: expect.closeTo(13, 1),
    });
  });

  it('should not zoom out to a tapped target', async () => {
    const { setCamera, onTargetChange, updateField } = await renderScreen();

    pressMap(TARGET);
    updateField({ target: onTargetChange.mock.lastCall[0] });

    expect(setCamera).not.toHaveBeenCalled();
  });

  it('should center on the target when its distance is pressed', async () => {
    const { animateCamera } = await renderScreen({ target: TARGET });

    fireEvent.press(screen.getByText('1.50 km'));

    expect(animateCamera.mock.lastCall[0]).toEqual({
      center: { latitude: 49.610333, longitude: 14.213382 },
      zoom: 17,
    });
  });

  it('should stop following after a pan', async () => {
    const { animateCamera, updateField } = await renderScreen();
    panMap();
    animateCamera.mockClear();

    updateField({ ownFix: buildFix({ lat: 49.601 }) });

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('should stay panned when Android reports readiness again', async () => {
    const { animateCamera } = await renderScreen();
    panMap();
    animateCamera.mockClear();

    fireEvent(screen.getByTestId('field-map'), 'mapReady');

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('should return to the own fix on Recenter', async () => {
    const { animateCamera } = await renderScreen();
    panMap();
    animateCamera.mockClear();

    fireEvent.press(screen.getByRole('button', { name: 'Recenter' }));

    expect(animateCamera.mock.lastCall[0].center).toEqual({ latitude: 49.6, longitude: 14.2 });
  });
});
