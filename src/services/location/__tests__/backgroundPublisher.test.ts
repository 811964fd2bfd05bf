import { buildFix } from '../../../tests/factories';
import { createFakeLocationService } from '../../../tests/fakeDevice';
import { createBackgroundPublisher } from '../backgroundPublisher';

describe('createBackgroundPublisher', () => {
  let publisher;
  let sendFix;

  const getSentLatitudes = () => sendFix.mock.calls.map(([fix]) => fix.lat);

  async function deliverOneFixPerSecond(latitudes) {
    for (const lat of latitudes) {
      publisher.publishIfDue([buildFix({ lat })], sendFix);
      await jest.advanceTimersByTimeAsync(1_000);
    }
  }

  beforeEach(() => {
    jest.useFakeTimers();
    publisher = createBackgroundPublisher(createFakeLocationService(), Date.now);
    sendFix = jest.fn(async () => undefined);
  });

  it('should send an unchanged position every 5 s', async () => {
    await deliverOneFixPerSecond(Array(11).fill(49.6));

    expect(sendFix).toHaveBeenCalledTimes(3);
  });

  it('should send after 5 m of movement', async () => {
    await deliverOneFixPerSecond([49.6, 49.600027, 49.600054]);

    expect(getSentLatitudes()).toEqual([49.6, 49.600054]);
  });

  it('should not send a jump of 10 km', async () => {
    await deliverOneFixPerSecond([49.6, 49.69]);

    expect(getSentLatitudes()).toEqual([49.6]);
  });

  it('should not send a fix that is 4 minutes old', async () => {
    await publisher.publishIfDue([buildFix({ timestampMs: Date.now() - 240_000 })], sendFix);

    expect(sendFix).not.toHaveBeenCalled();
  });

  it('should not send a fix that arrives after a newer one', async () => {
    const olderFix = buildFix({ lat: 49.6001, timestampMs: Date.now() - 2_000 });
    await deliverOneFixPerSecond([49.6]);

    await publisher.publishIfDue([olderFix], sendFix);

    expect(getSentLatitudes()).toEqual([49.6]);
  });

  it('should skip the fixes that arrive during a slow request', async () => {
    sendFix.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 2_500)));

    await deliverOneFixPerSecond([49.6, 49.6001, 49.6002, 49.6003]);

    expect(getSentLatitudes()).toEqual([49.6, 49.6003]);
  });
});
