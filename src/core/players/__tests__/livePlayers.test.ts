import { buildPlayer, buildPlayersEvent } from '../../../tests/factories';
import { applyPlayerBatch, indexPlayers } from '../livePlayers';

const PLAYERS = indexPlayers([
  buildPlayer({ playerNumber: 1 }),
  buildPlayer({ playerNumber: 2, state: 'stale' }),
]);

function applyEvent(changes) {
  return applyPlayerBatch(PLAYERS, buildPlayersEvent(changes));
}

describe('applyPlayerBatch', () => {
  it('should convert a position row from microdegrees', () => {
    const { players } = applyEvent({ positions: [[1, -33_868_820, 151_209_296, 7]] });

    expect(players.get(1)).toMatchObject({ lat: -33.86882, lng: 151.209296, accuracyM: 7 });
  });

  it('should set lastSeen to the server time of a position row', () => {
    const { players } = applyEvent({
      serverTime: '2026-06-06T10:00:05Z',
      positions: [[1, 0, 0, 4]],
    });

    expect(players.get(1).lastSeen).toBe('2026-06-06T10:00:05Z');
  });

  it('should make a stale player active on a position row', () => {
    const { players } = applyEvent({ positions: [[2, 0, 0, 4]] });

    expect(players.get(2).state).toBe('active');
  });

  it('should keep the object of a player whom the batch does not mention', () => {
    const { players } = applyEvent({ positions: [[1, 0, 0, 4]] });

    expect(players.get(2)).toBe(PLAYERS.get(2));
  });

  it('should not modify the previous players', () => {
    applyEvent({ positions: [[1, 0, 0, 4]], removedPlayerNumbers: [2] });

    expect([...PLAYERS.values()].map((player) => player.lat)).toEqual([49.6, 49.6]);
  });

  it('should apply a position row to a player added in the same batch', () => {
    const { players } = applyEvent({
      updatedPlayers: [buildPlayer({ playerNumber: 3, lat: null, lng: null })],
      positions: [[3, 50_000_000, 14_000_000, 4]],
    });

    expect(players.get(3)).toMatchObject({ lat: 50, lng: 14 });
  });

  it('should delete removed players', () => {
    const { players } = applyEvent({ removedPlayerNumbers: [2] });

    expect([...players.keys()]).toEqual([1]);
  });

  it.each([
    [1, false],
    [9, true],
  ])('should report a row for player %i with hasUnknownPlayer %s', (playerNumber, expected) => {
    expect(applyEvent({ positions: [[playerNumber, 0, 0, 4]] }).hasUnknownPlayer).toBe(expected);
  });
});
