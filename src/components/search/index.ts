export { PlaceSearchResults, type PlaceSearchResultsProps } from './PlaceSearchResults';
export { SearchField } from './SearchField';
