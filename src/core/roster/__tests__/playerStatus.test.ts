import { formatPlayerStatus } from '..';
import { buildPlayer, SERVER_TIME } from '../../../tests/factories';

const NOW_MS = Date.parse(SERVER_TIME);
const OWN_POSITION = { lat: 49.6, lng: 14.2 };

describe('formatPlayerStatus', () => {
  it('should give the distance and direction of an active player', () => {
    const player = buildPlayer({ lat: 49.6004, lng: 14.1994 });

    expect(formatPlayerStatus(player, OWN_POSITION, NOW_MS)).toBe('62 m NW');
  });

  it('should give the age of a stale player', () => {
    const player = buildPlayer({ state: 'stale' });

    expect(formatPlayerStatus(player, OWN_POSITION, NOW_MS + 240_000)).toBe('Last seen 4 min ago');
  });

  it('should give the age of an active player without an update for over a minute', () => {
    expect(formatPlayerStatus(buildPlayer(), OWN_POSITION, NOW_MS + 61_000)).toBe(
      'Last seen 1 min ago'
    );
  });

  it('should say that a player has no position yet', () => {
    const player = buildPlayer({ lat: null, lng: null });

    expect(formatPlayerStatus(player, OWN_POSITION, NOW_MS)).toBe('No GPS fix yet');
  });

  it('should give no distance without an own position', () => {
    expect(formatPlayerStatus(buildPlayer(), null, NOW_MS)).toBe('Active');
  });
});
