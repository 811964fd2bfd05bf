/**
 * The bundled list of places and its storage format. Each column is stored as one delimited string,
 * so the bundle holds three constants instead of a literal per place.
 */

import type { Position } from '../geo';
import { buildSearchKey } from './searchKey';

const SEPARATOR = '|';
/** About 100 m, which is enough to point a camera at a town. */
const COORDINATE_DECIMALS = 3;

export interface Place {
  name: string;
  /** The first-level division and the country, such as "Illinois, United States". */
  regionName: string;
  position: Position;
}

export interface SourcePlace extends Place {
  /** Further words that find the region, such as "US". */
  regionAliases: string[];
  population: number;
}

interface Region {
  name: string;
  searchKey: string;
}

/** Columns have one entry per place, in order of descending population. */
interface GazetteerColumns<Column> {
  names: Column;
  searchKeys: Column;
  /** Each entry is "regionIndex,lat,lng". */
  locations: Column;
  regions: Region[];
}

export type EncodedGazetteer = GazetteerColumns<string>;
export type Gazetteer = GazetteerColumns<string[]>;

export function encodeGazetteer(sourcePlaces: SourcePlace[]): EncodedGazetteer {
  const places = [...sourcePlaces].sort((first, second) => second.population - first.population);
  const invalidPlace = places.find(({ name }) => name.includes(SEPARATOR));
  if (invalidPlace) {
    throw new Error(`name must not contain "${SEPARATOR}", got "${invalidPlace.name}"`);
  }

  const aliasesByRegionName = new Map(
    places.map((place) => [place.regionName, place.regionAliases])
  );
  const regions = Array.from(aliasesByRegionName, ([name, aliases]) => ({
    name,
    searchKey: buildSearchKey([name, ...aliases].join(' ')),
  }));
  const regionIndexByName = new Map(regions.map(({ name }, index) => [name, index]));
  const encodeLocation = ({ regionName, position: { lat, lng } }: Place): string =>
    [
      regionIndexByName.get(regionName),
      lat.toFixed(COORDINATE_DECIMALS),
      lng.toFixed(COORDINATE_DECIMALS),
    ].join(',');

  return {
    names: places.map(({ name }) => name).join(SEPARATOR),
    searchKeys: places.map(({ name }) => buildSearchKey(name)).join(SEPARATOR),
    locations: places.map(encodeLocation).join(SEPARATOR),
    regions,
  };
}

export function decodeGazetteer({
  names,
  searchKeys,
  locations,
  regions,
}: EncodedGazetteer): Gazetteer {
  return {
    names: names.split(SEPARATOR),
    searchKeys: searchKeys.split(SEPARATOR),
    locations: locations.split(SEPARATOR),
    regions,
  };
}

export function getRegion({ locations, regions }: Gazetteer, placeIndex: number): Region {
  return regions[Number.parseInt(locations[placeIndex]!, 10)]!;
}

export function getPlace(gazetteer: Gazetteer, placeIndex: number): Place {
  const [, lat, lng] = gazetteer.locations[placeIndex]!.split(',');
  return {
    name: gazetteer.names[placeIndex]!,
    regionName: getRegion(gazetteer, placeIndex).name,
    position: { lat: Number(lat), lng: Number(lng) },
  };
}
