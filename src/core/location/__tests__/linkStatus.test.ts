import { areMarkersFrozen, getLinkStatus, isLinkInterrupted } from '../linkStatus';

const LIVE_LINK = {
  connectionStatus: 'joined',
  isEchoOverdue: false,
  gpsStatus: 'tracking',
  hasFix: true,
};

describe('getLinkStatus', () => {
  it.each([
    ['live', {}],
    ['connecting', { connectionStatus: 'connecting' }],
    ['offline', { connectionStatus: 'offline' }],
    ['offline', { isEchoOverdue: true }],
    ['offline', { connectionStatus: 'offline', gpsStatus: 'lost' }],
    ['gpsLost', { gpsStatus: 'lost' }],
    ['waitingForGps', { gpsStatus: 'searching' }],
    ['waitingForGps', { gpsStatus: 'lost', hasFix: false }],
  ])('should return %s for %j', (expectedStatus, changes) => {
    expect(getLinkStatus({ ...LIVE_LINK, ...changes })).toBe(expectedStatus);
  });
});

describe('areMarkersFrozen', () => {
  it.each([
    ['connecting', true],
    ['offline', true],
    ['waitingForGps', false],
    ['live', false],
  ])('should map %s to %s', (status, expected) => {
    expect(areMarkersFrozen(status)).toBe(expected);
  });
});

describe('isLinkInterrupted', () => {
  it('should be true only for offline and gpsLost', () => {
    const statuses = ['connecting', 'waitingForGps', 'live', 'offline', 'gpsLost'];

    expect(statuses.filter(isLinkInterrupted)).toEqual(['offline', 'gpsLost']);
  });
});
