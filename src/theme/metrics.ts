export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  cardMargin: 14,
  listMargin: 16,
  titleMargin: 18,
  formMargin: 20,
  sectionLabelMargin: 30,
} as const;

export const radii = {
  bubbleJoined: 6,
  quote: 8,
  tile: 9,
  replyBar: 10,
  search: 12,
  photo: 14,
  codeBox: 16,
  notice: 16,
  field: 18,
  menu: 18,
  bubble: 20,
  composer: 20,
  card: 22,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  menuRow: 46,
  header: 52,
  settingsRow: 52,
  conversationHeader: 56,
  textField: 56,
  personRow: 60,
  tabBar: 62,
  chatRow: 70,
} as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  tabBar: '0 8px 24px rgba(0, 0, 0, 0.14)',
  toast: '0 6px 20px rgba(0, 0, 0, 0.16)',
  menu: '0 20px 40px rgba(0, 0, 0, 0.32)',
  control: '0 1px 4px rgba(0, 0, 0, 0.2)',
  accent: '0 10px 24px rgba(255, 78, 140, 0.35)',
} as const;
