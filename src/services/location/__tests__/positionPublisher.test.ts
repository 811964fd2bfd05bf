import fc from 'fast-check';

import { buildFix } from '../../../tests/factories';
import { createPositionPublisher } from '../positionPublisher';

function createRecordingPublisher() {
  const sentFixes = [];
  const publisher = createPositionPublisher(({ lat }) => sentFixes.push({ lat, atMs: Date.now() }));
  return { publisher, sentFixes };
}

describe('createPositionPublisher', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));

  it('should resend an unchanged fix every 5 s', () => {
    const { publisher, sentFixes } = createRecordingPublisher();

    publisher.setFix(buildFix());
    jest.advanceTimersByTime(12_000);

    expect(sentFixes.map(({ atMs }) => atMs)).toEqual([0, 5_000, 10_000]);
  });

  it('should send only the newest of several fixes within a second', () => {
    const { publisher, sentFixes } = createRecordingPublisher();

    [49.6, 49.601, 49.602].forEach((lat) => publisher.setFix(buildFix({ lat })));
    jest.advanceTimersByTime(1_000);

    expect(sentFixes).toEqual([
      { lat: 49.6, atMs: 0 },
      { lat: 49.602, atMs: 1_000 },
    ]);
  });

  it('should measure movement from the last sent position', () => {
    const { publisher, sentFixes } = createRecordingPublisher();
    const latitudesThreeMetersApart = [49.6, 49.600027, 49.600054];

    for (const lat of latitudesThreeMetersApart) {
      publisher.setFix(buildFix({ lat }));
      jest.advanceTimersByTime(1_000);
    }

    expect(sentFixes.map(({ lat }) => lat)).toEqual([49.6, 49.600054]);
  });

  it('should stop when the fix is null', () => {
    const { publisher, sentFixes } = createRecordingPublisher();
    publisher.setFix(buildFix());

    publisher.setFix(null);
    jest.advanceTimersByTime(60_000);

    expect(sentFixes).toHaveLength(1);
  });

  it('should keep every interval between 1 s and 5 s on any track', () => {
    const step = fc.record({
      lat: fc.integer({ min: 0, max: 100 }).map((microdegrees) => 49.6 + microdegrees / 1e6),
      delayMs: fc.integer({ min: 0, max: 8_000 }),
    });

    fc.assert(
      fc.property(fc.array(step, { minLength: 5 }), (track) => {
        const { publisher, sentFixes } = createRecordingPublisher();
        for (const { lat, delayMs } of track) {
          publisher.setFix(buildFix({ lat }));
          jest.advanceTimersByTime(delayMs);
        }
        publisher.setFix(null);

        const intervalsMs = sentFixes
          .slice(1)
          .map(({ atMs }, index) => atMs - sentFixes[index].atMs);
        expect(intervalsMs.filter((interval) => interval < 1_000 || interval > 5_000)).toEqual([]);
      }),
      { seed: 1 }
    );
  });
});
