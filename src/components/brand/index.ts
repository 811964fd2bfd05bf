export { BrandMark, type BrandMarkProps } from './BrandMark';
export { GridBackdrop } from './GridBackdrop';
export { HeroLayout, type HeroLayoutProps } from './HeroLayout';
