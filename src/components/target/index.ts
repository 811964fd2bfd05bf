export { GridReferenceSheet, type GridReferenceSheetProps } from './GridReferenceSheet';
