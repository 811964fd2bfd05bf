export { BackgroundSharingSheet } from './BackgroundSharingSheet';
export { isLocationBlocked, LocationAccessSheet } from './LocationAccessSheet';
