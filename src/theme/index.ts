export { colors, getTint, type ColorName } from './colors';
export { radius, sizes, spacing } from './layout';
export { MAX_FONT_SCALE, textVariants, type TextVariant } from './typography';
