import { buildPlayer } from '../../../tests/factories';
import { indexPlayers } from '../livePlayers';
import { getMarkerPlayers } from '../markerVisibility';

const OWN_PLAYER_NUMBER = 1;

function getMarkerNumbers(...playerFields) {
  const players = indexPlayers(playerFields.map((fields) => buildPlayer(fields)));
  return getMarkerPlayers(players, OWN_PLAYER_NUMBER).map((player) => player.playerNumber);
}

describe('getMarkerPlayers', () => {
  it.each([
    ['the own player', { playerNumber: 1 }],
    ['a stale player', { playerNumber: 2, state: 'stale' }],
    ['a player who left', { playerNumber: 2, state: 'left' }],
    ['a player without a position', { playerNumber: 2, lat: null, lng: null }],
  ])('should omit %s', (_description, fields) => {
    expect(getMarkerNumbers(fields)).toEqual([]);
  });

  it('should include a player at latitude 0 and longitude 0', () => {
    expect(getMarkerNumbers({ playerNumber: 2, lat: 0, lng: 0 })).toEqual([2]);
  });

  it('should order players by number', () => {
    expect(getMarkerNumbers({ playerNumber: 10 }, { playerNumber: 2 })).toEqual([2, 10]);
  });
});
