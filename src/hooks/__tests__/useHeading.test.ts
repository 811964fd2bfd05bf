import { act } from '@testing-library/react-native';

import { advanceTime } from '../../tests/advanceTime';
import { createFakeDevice } from '../../tests/fakeDevice';
import { setAppState } from '../../tests/platformState';
import { renderHookWithServices } from '../../tests/renderWithServices';
import { useHeading } from '../useHeading';

describe('useHeading', () => {
  let device;

  async function renderHeading(isEnabled = true) {
    const { result } = renderHookWithServices(() => useHeading(isEnabled), { device });
    await advanceTime(0);
    return result;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    device = createFakeDevice();
  });

  it.each([
    [41.3, 40],
    [358.9, 0],
    [null, null],
  ])('should return a compass reading of %p as %p', async (reading, expectedHeading) => {
    const result = await renderHeading();

    act(() => device.location.emitHeading(reading));

    expect(result.current).toBe(expectedHeading);
  });

  it('should not start the compass while disabled', async () => {
    await renderHeading(false);

    expect(device.location.watchHeading).not.toHaveBeenCalled();
  });

  it('should stop the compass in the background', async () => {
    const subscription = { remove: jest.fn() };
    device.location.watchHeading.mockResolvedValue(subscription);
    await renderHeading();

    await act(async () => setAppState('background'));

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
