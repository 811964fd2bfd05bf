/** Ranked place search in one pass over the precomputed keys. */

import { getPlace, getRegion, type Gazetteer, type Place } from './gazetteer';
import { buildSearchKey } from './searchKey';

const MAX_RESULT_COUNT = 40;

/**
 * Returns the best matches for `query`, in this order and then by population:
 * 1. the whole name ("York");
 * 2. the start of the name ("Yorkton");
 * 3. the start of a later word ("New York City");
 * 4. a word of the name followed by words of the name, region or country ("York Maine").
 */
export function searchPlaces(gazetteer: Gazetteer, query: string): Place[] {
  const queryKey = buildSearchKey(query);
  const queryPrefix = queryKey.trimEnd();
  // Each word keeps its leading space, so it matches only at the start of a word.
  const [firstWord, ...otherWords] = queryKey.match(/ \S+/g) ?? [];
  if (firstWord === undefined) return [];

  function containsAllWords(searchKey: string, placeIndex: number): boolean {
    const fullKey = searchKey + getRegion(gazetteer, placeIndex).searchKey;
    return otherWords.every((word) => fullKey.includes(word));
  }

  const exactMatches: number[] = [];
  const prefixMatches: number[] = [];
  const laterWordMatches: number[] = [];
  const allWordMatches: number[] = [];
  const { searchKeys } = gazetteer;
  for (let placeIndex = 0; placeIndex < searchKeys.length; placeIndex += 1) {
    const searchKey = searchKeys[placeIndex]!;
    if (!searchKey.includes(firstWord)) continue;
    if (searchKey === queryKey) {
      exactMatches.push(placeIndex);
    } else if (searchKey.startsWith(queryPrefix)) {
      prefixMatches.push(placeIndex);
    } else if (searchKey.includes(queryPrefix)) {
      laterWordMatches.push(placeIndex);
    } else if (searchKey.includes(`${firstWord} `) && containsAllWords(searchKey, placeIndex)) {
      allWordMatches.push(placeIndex);
    }
  }

  return exactMatches
    .concat(prefixMatches, laterWordMatches, allWordMatches)
    .slice(0, MAX_RESULT_COUNT)
    .map((placeIndex) => getPlace(gazetteer, placeIndex));
}
