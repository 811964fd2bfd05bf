export { GridReferenceSheet } from './GridReferenceSheet';
