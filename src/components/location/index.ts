export { BackgroundSharingSheet, type BackgroundSharingSheetProps } from './BackgroundSharingSheet';
export {
  isLocationBlocked,
  LocationAccessSheet,
  type LocationAccessSheetProps,
} from './LocationAccessSheet';
