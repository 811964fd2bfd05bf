import { buildFix } from '../../../tests/factories';
import { createFakeLocationService } from '../../../tests/fakeDevice';
import { startLocationTracker } from '../locationTracker';

describe('startLocationTracker', () => {
  let location;
  let onFix;
  let onLoss;

  async function startTracker() {
    const stopTracker = startLocationTracker(location, { getServerNowMs: Date.now, onFix, onLoss });
    await jest.advanceTimersByTimeAsync(0);
    return stopTracker;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    location = createFakeLocationService();
    onFix = jest.fn();
    onLoss = jest.fn();
  });

  it("should report the watcher's fixes", async () => {
    await startTracker();

    location.emitFix(buildFix({ lat: 49.6001 }));

    expect(onFix).toHaveBeenLastCalledWith(expect.objectContaining({ lat: 49.6001 }));
  });

  it.each([
    [19_999, 0],
    [20_000, 1],
  ])('should, when the last fix is %i ms old, have made %i new requests', async (ageMs, count) => {
    await startTracker();
    location.getCurrentFix.mockClear();

    await jest.advanceTimersByTimeAsync(ageMs);

    expect(location.getCurrentFix).toHaveBeenCalledTimes(count);
  });

  it.each([
    [29_999, 0],
    [30_000, 1],
  ])('should, after %i ms without reception, have reported %i losses', async (elapsedMs, count) => {
    await startTracker();
    location.getCurrentFix.mockReturnValue(new Promise(() => undefined));

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(onLoss).toHaveBeenCalledTimes(count);
  });

  it('should report no loss when the watcher delivers after a rejected request', async () => {
    location.getCurrentFix.mockRejectedValue(new Error('Location is unavailable'));
    await startTracker();

    location.emitFix(buildFix());
    await jest.advanceTimersByTimeAsync(15_000);

    expect(onLoss).not.toHaveBeenCalled();
  });

  it.each([
    ['is 4 minutes old', () => buildFix({ timestampMs: Date.now() - 240_000 })],
    ['has a negative accuracy', () => buildFix({ accuracyM: -1 })],
  ])('should ignore a fix that %s', async (_description, createFix) => {
    location.getCurrentFix.mockResolvedValue(createFix());

    await startTracker();

    expect(onFix).not.toHaveBeenCalled();
  });

  it.each([
    [1, 49.6],
    [3, 49.69],
  ])('should, after %i fixes 10 km away, report latitude %d', async (fixCount, expectedLat) => {
    await startTracker();

    for (let fixIndex = 0; fixIndex < fixCount; fixIndex += 1) {
      await jest.advanceTimersByTimeAsync(1_000);
      location.emitFix(buildFix({ lat: 49.69 }));
    }

    expect(onFix).toHaveBeenLastCalledWith(expect.objectContaining({ lat: expectedLat }));
  });

  it('should report a watcher error as a loss', async () => {
    await startTracker();

    location.failWatchers();

    expect(onLoss).toHaveBeenCalledTimes(1);
  });

  it('should retry a watcher that fails to start', async () => {
    location.watchFixes.mockRejectedValueOnce(new Error('Location services are disabled'));
    await startTracker();

    await jest.advanceTimersByTimeAsync(2_000);

    expect(location.getWatcherCount()).toBe(1);
  });

  it('should keep one watcher through repeated losses', async () => {
    location.getCurrentFix.mockRejectedValue(new Error('Location is unavailable'));
    await startTracker();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(location.getWatcherCount()).toBe(1);
  });

  it('should remove a watcher that is still starting when tracking stops', async () => {
    startLocationTracker(location, { getServerNowMs: Date.now, onFix, onLoss })();

    await jest.advanceTimersByTimeAsync(0);

    expect(location.getWatcherCount()).toBe(0);
  });

  it('should leave no timer after tracking stops', async () => {
    const stopTracker = await startTracker();
    location.failWatchers();

    stopTracker();
    await jest.advanceTimersByTimeAsync(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});
