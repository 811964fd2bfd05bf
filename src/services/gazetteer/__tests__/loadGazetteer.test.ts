import fc from 'fast-check';

import { buildSearchKey, searchPlaces } from '../../../core/gazetteer';
import { loadGazetteer } from '../loadGazetteer';

describe('the bundled gazetteer', () => {
  const gazetteer = loadGazetteer();
  const placeIndexes = fc.nat(gazetteer.names.length - 1);

  it('should hold more than 100,000 places', () => {
    expect(gazetteer.names.length).toBeGreaterThan(100_000);
  });

  it('should have a search key and a location for every name', () => {
    const { names, searchKeys, locations } = gazetteer;

    expect([searchKeys.length, locations.length]).toEqual([names.length, names.length]);
  });

  it('should have been generated with the current buildSearchKey', () => {
    const { names, searchKeys } = gazetteer;

    expect(names.find((name, index) => buildSearchKey(name) !== searchKeys[index])).toBeUndefined();
  });

  it.each([
    ['zurich', 'Zürich', { lat: 47.367, lng: 8.55 }],
    ['ZÜRICH', 'Zürich', { lat: 47.367, lng: 8.55 }],
    ['lodz', 'Łódź', { lat: 51.771, lng: 19.474 }],
    ['sao paulo', 'São Paulo', { lat: -23.547, lng: -46.636 }],
    ['st petersburg', 'Saint Petersburg', { lat: 59.939, lng: 30.314 }],
    ['Paris, Texas', 'Paris', { lat: 33.661, lng: -95.556 }],
  ])('should rank the expected place first for %j', (query, name, position) => {
    expect(searchPlaces(gazetteer, query)[0]).toMatchObject({ name, position });
  });

  it('should distinguish the Springfields by region and country', () => {
    const regionNames = searchPlaces(gazetteer, 'Springfield').map((place) => place.regionName);

    expect(regionNames.slice(0, 3)).toEqual([
      'Missouri, United States',
      'Massachusetts, United States',
      'Illinois, United States',
    ]);
  });

  it('should rank an exact match first for any stored name', () => {
    fc.assert(
      fc.property(placeIndexes, (placeIndex) => {
        const [firstPlace] = searchPlaces(gazetteer, gazetteer.names[placeIndex].toUpperCase());

        expect(buildSearchKey(firstPlace.name)).toBe(gazetteer.searchKeys[placeIndex]);
      }),
      { seed: 1, numRuns: 50 }
    );
  });
});

describe('loadGazetteer', () => {
  it('should not evaluate the data when its module is imported', () => {
    const evaluateData = jest.fn();
    jest.resetModules();
    jest.doMock('../placeNames.generated.json', evaluateData);
    jest.doMock('../placeLocations.generated.json', evaluateData);

    require('../loadGazetteer');

    expect(evaluateData).not.toHaveBeenCalled();
  });
});
