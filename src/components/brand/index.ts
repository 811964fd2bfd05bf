export { BrandLayout, type BrandLayoutProps } from './BrandLayout';
export { BrandMark, type BrandMarkProps } from './BrandMark';
export { GridBackdrop } from './GridBackdrop';
