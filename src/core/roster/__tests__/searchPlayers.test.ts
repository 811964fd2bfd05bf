import { searchPlayers } from '../searchPlayers';

const PLAYERS = ['Żubr', 'Nguyễn', 'Red Fox', 'Ёж', 'Λύκος', '狼王'].map((displayCallsign) => ({
  displayCallsign,
}));

describe('searchPlayers', () => {
  it.each([
    [' ZUBR', 'Żubr'],
    ['nguyen', 'Nguyễn'],
    ['red  fox ', 'Red Fox'],
    ['еж', 'Ёж'],
    ['λυκ', 'Λύκος'],
    ['王', '狼王'],
  ])('should match %j with %j only', (search, displayCallsign) => {
    expect(searchPlayers(PLAYERS, search)).toEqual([{ displayCallsign }]);
  });

  it('should return every player for a blank search', () => {
    expect(searchPlayers(PLAYERS, ' ')).toEqual(PLAYERS);
  });
});
