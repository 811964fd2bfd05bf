export { colors, opacity, radius, shadows, spacing, touchTarget } from './theme';
export { fontAssets, fonts, MAX_FONT_SCALE, textStyles, type TextVariant } from './typography';
