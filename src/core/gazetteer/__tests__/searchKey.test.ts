import { buildSearchKey } from '../searchKey';

describe('buildSearchKey', () => {
  it.each([
    ['ZÜRICH', ' zurich '],
    ['Zu\u0308rich', ' zurich '],
    ['Łódź', ' lodz '],
    ['Gießen', ' giessen '],
    ['Tromsø', ' tromso '],
    ['İSTANBUL', ' istanbul '],
    ['Diyarbakır', ' diyarbakir '],
    ['Ｏｓｌｏ', ' oslo '],
  ])('should fold the case and accents of %s', (text, expectedKey) => {
    expect(buildSearchKey(text)).toBe(expectedKey);
  });

  it.each([
    ['  São\u00A0 Paulo ', ' sao paulo '],
    ['Aix-en-Provence', ' aix en provence '],
    ['Xi’an', ' xian '],
    ['Washington, D.C.', ' washington dc '],
  ])('should normalize the spaces and punctuation of %j', (text, expectedKey) => {
    expect(buildSearchKey(text)).toBe(expectedKey);
  });

  it.each(['St. Gallen', 'St.Gallen', 'st gallen', 'Sankt Gallen', 'Saint-Gallen'])(
    'should read %s as "saint"',
    (text) => {
      expect(buildSearchKey(text)).toBe(' saint gallen ');
    }
  );

  it('should keep a final "st", which may be the start of any name', () => {
    expect(buildSearchKey('St')).toBe(' st ');
  });
});
