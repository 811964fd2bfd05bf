export { GridBackdrop } from './GridBackdrop';
export { HeroLayout, type HeroLayoutProps } from './HeroLayout';
export { Logo, type LogoProps } from './Logo';
export { Wordmark, type WordmarkProps } from './Wordmark';
