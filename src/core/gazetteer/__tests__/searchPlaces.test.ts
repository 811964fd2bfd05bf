import { decodeGazetteer, encodeGazetteer, type SourcePlace } from '../gazetteer';
import { searchPlaces } from '../searchPlaces';

function buildGazetteer(places: Partial<SourcePlace>[]) {
  const defaults = {
    name: 'Springfield',
    regionName: 'Ohio, United States',
    regionAliases: [],
    position: { lat: 0, lng: 0 },
    population: 1_000,
  };
  return decodeGazetteer(encodeGazetteer(places.map((place) => ({ ...defaults, ...place }))));
}

function searchNames(places, query) {
  return searchPlaces(buildGazetteer(places), query).map(({ name }) => name);
}

function searchRegionNames(places, query) {
  return searchPlaces(buildGazetteer(places), query).map(({ regionName }) => regionName);
}

describe('searchPlaces', () => {
  it('should return the name, region and position rounded to three decimals', () => {
    const gazetteer = buildGazetteer([
      {
        name: 'São Paulo',
        regionName: 'São Paulo, Brazil',
        position: { lat: -23.5476, lng: -46.63611 },
      },
    ]);

    expect(searchPlaces(gazetteer, 'sao')).toEqual([
      {
        name: 'São Paulo',
        regionName: 'São Paulo, Brazil',
        position: { lat: -23.548, lng: -46.636 },
      },
    ]);
  });

  it('should rank a closer match above a larger population', () => {
    const places = [
      { name: 'New York City', population: 8_000_000 },
      { name: 'Yorkton', population: 16_000 },
      { name: 'York', population: 2_000 },
    ];

    expect(searchNames(places, 'york')).toEqual(['York', 'Yorkton', 'New York City']);
  });

  it('should rank equal matches by population', () => {
    const places = [
      { regionName: 'Ohio', population: 59_000 },
      { regionName: 'Missouri', population: 166_000 },
      { regionName: 'Illinois', population: 116_000 },
    ];

    expect(searchRegionNames(places, 'springfield')).toEqual(['Missouri', 'Illinois', 'Ohio']);
  });

  it.each(['Springfield, Queensland', 'springfield austr', 'Springfield AU'])(
    'should narrow %j to the named region',
    (query) => {
      const places = [
        { regionName: 'Ohio, United States' },
        { regionName: 'Queensland, Australia' },
      ];

      expect(searchRegionNames(places, query)).toEqual(['Queensland, Australia']);
    }
  );

  it("should match a region's alias", () => {
    expect(searchNames([{ regionAliases: ['USA'] }], 'springfield usa')).toEqual(['Springfield']);
  });

  it('should match a name whose middle word is omitted', () => {
    expect(searchNames([{ name: 'Frankfurt am Main' }], 'frankfurt main')).toEqual([
      'Frankfurt am Main',
    ]);
  });

  it('should not match a region alone', () => {
    expect(searchNames([{ regionName: 'Ohio' }], 'ohio')).toEqual([]);
  });

  it('should not match inside a word', () => {
    expect(searchNames([{ name: 'Kłodzko' }], 'lodz')).toEqual([]);
  });

  it.each(['', '   ', '.*', '|', '🌲'])(
    'should return nothing for %j, which has no word',
    (query) => {
      expect(searchNames([{ name: 'Springfield' }], query)).toEqual([]);
    }
  );

  it('should return at most 40 places', () => {
    expect(searchNames(Array(100).fill({ name: 'Santa Ana' }), 'san')).toHaveLength(40);
  });

  it('should keep a small exact match when larger places fill the limit', () => {
    const places = [...Array(100).fill({ name: 'Santa Ana' }), { name: 'San', population: 1 }];

    expect(searchNames(places, 'san')[0]).toBe('San');
  });
});

describe('encodeGazetteer', () => {
  it('should reject a name that contains the column separator', () => {
    expect(() => buildGazetteer([{ name: 'Biel|Bienne' }])).toThrow('name must not contain "|"');
  });
});
