export {
  decodeGazetteer,
  encodeGazetteer,
  type EncodedGazetteer,
  type Gazetteer,
  type Place,
  type SourcePlace,
} from './gazetteer';
export { buildSearchKey } from './searchKey';
export { searchPlaces } from './searchPlaces';
