export { APPEARANCE_BY_KIND } from './appearance';
export { NewMarkerSheet, type NewMarkerSheetProps } from './NewMarkerSheet';
export { SharedMarkerSheet, type SharedMarkerSheetProps } from './SharedMarkerSheet';
