import type { TextStyle } from 'react-native';

export const typography = {
  tabTitle: { fontSize: 32, fontWeight: '900', letterSpacing: -1.2 },
  formTitle: {
    fontSize: 30,
    fontWeight: '800',
    lineHeight: 37,
    letterSpacing: -0.8,
  },
  heroTitle: { fontSize: 26, fontWeight: '800', letterSpacing: -0.6 },
  profileName: { fontSize: 22, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 20, fontWeight: '800', letterSpacing: -0.5 },
  headline: { fontSize: 17, fontWeight: '700', letterSpacing: -0.2 },
  chatTitle: { fontSize: 16.5, fontWeight: '700', letterSpacing: -0.2 },
  listTitle: { fontSize: 16, fontWeight: '600' },
  button: { fontSize: 16, fontWeight: '700' },
  buttonSmall: { fontSize: 14, fontWeight: '700' },
  menuItem: { fontSize: 16, fontWeight: '500' },
  input: { fontSize: 17, fontWeight: '400' },
  composer: { fontSize: 16, fontWeight: '400', lineHeight: 20 },
  rowTitle: { fontSize: 15.5, fontWeight: '500', lineHeight: 20 },
  body: { fontSize: 15.5, fontWeight: '400', lineHeight: 21 },
  bubble: { fontSize: 15.5, fontWeight: '400', lineHeight: 22 },
  secondary: { fontSize: 14, fontWeight: '400', lineHeight: 19 },
  subtitle: { fontSize: 13, fontWeight: '400', lineHeight: 17 },
  sectionLabel: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 12.5, fontWeight: '400', lineHeight: 16 },
  quote: { fontSize: 12, fontWeight: '400', lineHeight: 17 },
  badge: { fontSize: 12, fontWeight: '700' },
  timestamp: { fontSize: 11, fontWeight: '400' },
  tabLabel: { fontSize: 10.5, fontWeight: '600', letterSpacing: -0.2 },
  codeDigit: { fontSize: 24, fontWeight: '700' },
  keypadDigit: { fontSize: 26, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The 200% that WCAG asks for. iOS offers over 350%, at which single words no longer fit a line. */
export const MAX_FONT_SCALE = 2;

/** `maxFontSizeMultiplier` for titles, bubbles, and text that cannot scroll or wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
