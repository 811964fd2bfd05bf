export {
  isLocationBlocked,
  LocationAccessSheet,
  type LocationAccessSheetProps,
} from './LocationAccessSheet';
