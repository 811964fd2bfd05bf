export { PlaceSearchResults, type PlaceSearchResultsProps } from './PlaceSearchResults';
export { SearchField, type SearchFieldProps } from './SearchField';
