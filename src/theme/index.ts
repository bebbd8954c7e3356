export {
  annotationColors,
  getAvatarColor,
  tileColors,
  type ThemeColors,
  type TileColor,
} from './colors';
export { createThemedStyles } from './createThemedStyles';
export { radii, shadows, sizes, spacing } from './metrics';
export { durationsMs, pressScales, springs } from './motion';
export { ThemeProvider, useTheme, type Appearance } from './ThemeProvider';
export type { StatusTone, Theme } from './themes';
export {
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from './typography';
