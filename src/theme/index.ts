export { colors, getTint, type ColorName } from './colors';
export { radius, sizes, spacing } from './layout';
export { textVariants, type TextVariant } from './typography';
