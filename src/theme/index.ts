export {
  annotationColors,
  getAvatarColor,
  tileColors,
  type ThemeColors,
  type TileColor,
} from './colors';
export { createThemedStyles } from './createThemedStyles';
export { radii, sizes, spacing } from './metrics';
export { durationsMs, pressScales, springs } from './motion';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { StatusTone } from './themes';
export {
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from './typography';
