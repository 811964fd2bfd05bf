export { NewMarkerSheet } from './NewMarkerSheet';
export { SharedMarkerSheet, type SharedMarkerSheetProps } from './SharedMarkerSheet';
