export { BrandLayout } from './BrandLayout';
export { BrandMark } from './BrandMark';
export { GridBackdrop } from './GridBackdrop';
