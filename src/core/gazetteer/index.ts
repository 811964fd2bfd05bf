export { classifyQuery } from './classifyQuery';
export {
  decodeGazetteer,
  encodeGazetteer,
  type Gazetteer,
  type Place,
  type SourcePlace,
} from './gazetteer';
export { buildSearchKey } from './searchKey';
export { searchPlaces } from './searchPlaces';
