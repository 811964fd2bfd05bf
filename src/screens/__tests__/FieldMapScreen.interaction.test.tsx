import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildFix } from '../../tests/factories';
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
      const { onTargetChange } = await renderScreen({ sosAlerts });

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

describe('camera', () => {
  it('should cover the map while no position is known', async () => {
    await renderScreen({ ownFix: null, otherPlayers: [] });

    expect(screen.getByText('Finding your position')).toBeOnTheScreen();
  });

  it('should zoom to the first fix', async () => {
    const { animateCamera, updateField } = await renderScreen({ ownFix: null, otherPlayers: [] });

    updateField({ ownFix: buildFix() });

    expect(animateCamera.mock.calls).toEqual([
      [{ center: { latitude: 49.6, longitude: 14.2 }, zoom: 17 }, { duration: 1 }],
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
    const { animateCamera, updateField } = await renderScreen();

    updateField({ ownFix: buildFix({ lat: 49.601 }) });

    expect(animateCamera.mock.lastCall[1]).toEqual({ duration: 1 });
  });

  it('should zoom out to a distant target that was not tapped', async () => {
    const { animateCamera, updateField } = await renderScreen();

    updateField({ target: TARGET });

    expect(animateCamera.mock.lastCall[0]).toEqual({
      center: { latitude: 49.6, longitude: 14.2 },
      zoom: expect.closeTo(13, 1),
    });
  });

  it('should not move for a tapped target', async () => {
    const { animateCamera, onTargetChange, updateField } = await renderScreen();
    animateCamera.mockClear();

    pressMap(TARGET);
    updateField({ target: onTargetChange.mock.lastCall[0] });

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('should center on the target when its distance is pressed', async () => {
    const { animateCamera } = await renderScreen({ target: TARGET });

    fireEvent.press(screen.getByText('1.50 km'));

    expect(animateCamera.mock.lastCall[0]).toEqual({
      center: { latitude: 49.610333, longitude: 14.213382 },
    });
  });

  it('should stop following after a pan', async () => {
    const { animateCamera, updateField } = await renderScreen();
    panMap();
    animateCamera.mockClear();

    updateField({ ownFix: buildFix({ lat: 49.601 }) });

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
