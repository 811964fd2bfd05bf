export { colors, MAX_FONT_SCALE, opacity, radius, shadows, spacing, touchTarget } from './theme';
export { fontAssets, fonts, textStyles, type TextVariant } from './typography';
