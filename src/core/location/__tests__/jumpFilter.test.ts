import { buildFix } from '../../../tests/factories';
import { applyJumpFilter, INITIAL_JUMP_FILTER_STATE } from '../jumpFilter';

const ORIGIN = 49.6;
const TEN_KM_NORTH = 49.69;
const TEN_KM_SOUTH = 49.51;

function getAcceptedLatitude(fixes) {
  return fixes.reduce(applyJumpFilter, INITIAL_JUMP_FILTER_STATE).acceptedFix.lat;
}

function buildTrack(latitudes, intervalMs = 1_000) {
  return latitudes.map((lat, index) => buildFix({ lat, timestampMs: index * intervalMs }));
}

describe('applyJumpFilter', () => {
  it.each([
    ['one jump of 10 km', [TEN_KM_NORTH]],
    ['two jumps that agree', [TEN_KM_NORTH, TEN_KM_NORTH]],
    ['three jumps that disagree', [TEN_KM_NORTH, TEN_KM_SOUTH, TEN_KM_NORTH]],
    [
      'three jumps with a normal fix between them',
      [TEN_KM_NORTH, TEN_KM_NORTH, ORIGIN, TEN_KM_NORTH],
    ],
  ])('should ignore %s', (_description, latitudes) => {
    expect(getAcceptedLatitude(buildTrack([ORIGIN, ...latitudes]))).toBe(ORIGIN);
  });

  it('should accept three consecutive jumps that agree', () => {
    const track = buildTrack([ORIGIN, TEN_KM_NORTH, TEN_KM_NORTH, TEN_KM_NORTH]);

    expect(getAcceptedLatitude(track)).toBe(TEN_KM_NORTH);
  });

  it('should ignore one jump that is delivered three times', () => {
    const [origin, jump] = buildTrack([ORIGIN, TEN_KM_NORTH]);

    expect(getAcceptedLatitude([origin, jump, jump, jump])).toBe(ORIGIN);
  });

  it('should accept a vehicle at 120 km/h', () => {
    expect(getAcceptedLatitude(buildTrack([ORIGIN, 49.6003]))).toBe(49.6003);
  });

  it('should accept 10 km after 10 minutes without a fix', () => {
    expect(getAcceptedLatitude(buildTrack([ORIGIN, TEN_KM_NORTH], 600_000))).toBe(TEN_KM_NORTH);
  });

  it('should accept a precise fix within the accuracy of a coarse one', () => {
    const track = [buildFix({ lat: ORIGIN, accuracyM: 2_000 }), buildFix({ lat: 49.61 })];

    expect(getAcceptedLatitude(track)).toBe(49.61);
  });
});
