/** Colours that do not depend on the appearance. */
const sharedColors = {
  /** For icons, borders and marks. Text uses `accentText`; white text goes on `accentStrong`. */
  accent: '#FF4E8C',
  accentStrong: '#D6246A',
  accentRing: 'rgba(255, 78, 140, 0.33)',
  dangerStrong: '#D3122B',
  success: '#1FB37A',
  warning: '#FF9F0A',
  badgeMuted: '#6C7080',
  /** On `accentStrong`, `dangerStrong`, `badgeMuted`, avatars and icon tiles. */
  textOnAccent: '#FFFFFF',
  switchThumb: '#FFFFFF',
  sheetHandle: 'rgba(127, 127, 137, 0.45)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  menuScrim: 'rgba(8, 8, 12, 0.5)',

  bubbleOutgoing: '#D6246A',
  bubbleOutgoingText: '#FFFFFF',
  quoteOutgoingBackground: 'rgba(0, 0, 0, 0.18)',
  quoteOutgoingBar: 'rgba(255, 255, 255, 0.7)',
  quoteOutgoingAuthor: '#FFFFFF',
  quoteOutgoingSnippet: 'rgba(255, 255, 255, 0.86)',
  quoteIncomingBar: '#1FB37A',
  messageHighlight: 'rgba(255, 78, 140, 0.16)',
  deliveryMark: '#85858B',
  searchHighlight: '#FFD84D',
  searchHighlightText: '#0E0F14',

  photoUploadOverlay: 'rgba(0, 0, 0, 0.42)',
  photoFailureOverlay: 'rgba(160, 10, 30, 0.78)',
  /** Dark enough for `viewerText` over a white photo. */
  photoLabelBackground: 'rgba(0, 0, 0, 0.62)',
  photoProgressTrack: 'rgba(255, 255, 255, 0.3)',
  photoRedaction: '#000000',
  viewerBackground: '#000000',
  viewerControl: 'rgba(40, 40, 46, 0.72)',
  viewerText: '#FFFFFF',
  cameraShutter: '#FFFFFF',
};

export const lightColors = {
  ...sharedColors,
  backgroundPrimary: '#FFFFFF',
  backgroundGrouped: '#F3F3F6',
  /** Toasts and menus. */
  backgroundElevated: '#FFFFFF',
  controlFill: '#E9E9EE',
  composerField: '#F3F3F6',
  separator: 'rgba(14, 15, 20, 0.08)',
  translucentBorder: 'rgba(14, 15, 20, 0.06)',
  switchTrack: '#D5D5DC',
  /** Chevrons and unchecked marks. Not for text. */
  iconMuted: '#868A98',

  textPrimary: '#0E0F14',
  textSecondary: '#5D6170',
  textTertiary: '#636775',
  textInverted: '#FFFFFF',

  accentText: '#BE185A',
  accentTint: 'rgba(255, 78, 140, 0.11)',
  danger: '#D3122B',
  dangerText: '#BD0F26',
  dangerTint: 'rgba(211, 18, 43, 0.11)',
  successText: '#0A7049',
  successTint: 'rgba(31, 179, 122, 0.13)',
  warningText: '#8F5200',
  warningTint: 'rgba(255, 159, 10, 0.16)',

  bubbleIncoming: '#F3F3F6',
  quoteIncomingBackground: 'rgba(0, 0, 0, 0.07)',
  quoteIncomingAuthor: '#0A7049',
  quoteIncomingSnippet: '#5D6170',
  urgentBackground: '#FFF3DF',
  urgentText: '#8F5200',
};

export type ThemeColors = Readonly<typeof lightColors>;

export const darkColors: ThemeColors = {
  ...sharedColors,
  backgroundPrimary: '#0B0B0F',
  backgroundGrouped: '#16161C',
  backgroundElevated: '#202028',
  controlFill: '#202028',
  composerField: '#202028',
  separator: 'rgba(255, 255, 255, 0.09)',
  translucentBorder: 'rgba(255, 255, 255, 0.1)',
  switchTrack: '#3A3A44',
  iconMuted: '#6C7080',

  textPrimary: '#F4F4F6',
  textSecondary: '#A3A6B2',
  textTertiary: '#8A8E9C',
  textInverted: '#0B0B0F',

  accentText: '#FF5F98',
  accentTint: 'rgba(255, 78, 140, 0.16)',
  danger: '#FF3B4E',
  dangerText: '#FF6472',
  dangerTint: 'rgba(255, 59, 78, 0.16)',
  successText: '#34C98F',
  successTint: 'rgba(31, 179, 122, 0.16)',
  warningText: '#FFB340',
  warningTint: 'rgba(255, 159, 10, 0.16)',

  bubbleIncoming: '#16161C',
  quoteIncomingBackground: 'rgba(255, 255, 255, 0.07)',
  quoteIncomingAuthor: '#34C98F',
  quoteIncomingSnippet: '#A3A6B2',
  urgentBackground: '#2B1F0D',
  urgentText: '#FFB340',
};

/** Backgrounds for a white initial. */
export const avatarColors = [
  '#D6246A',
  '#0A6CDB',
  '#B25E00',
  '#0F8055',
  '#7C4DE8',
  '#CC4418',
] as const;

/** Backgrounds for a white decorative icon. Not for text. */
export const tileColors = {
  accent: '#FF4E8C',
  blue: '#0A84FF',
  green: '#1FB37A',
  violet: '#7C5CFF',
  teal: '#14B8A6',
  red: '#FF3B4E',
  amber: '#FF9F0A',
  indigo: '#5E5CE6',
  grey: '#8E8E99',
  darkGrey: '#636366',
} as const;

export type TileColor = keyof typeof tileColors;

/** Pen colours of the photo editor. */
export const annotationColors = {
  yellow: '#FFD60A',
  red: '#FF3B4E',
  blue: '#0A84FF',
  green: '#1FB37A',
  white: '#FFFFFF',
} as const;

/** The same `id` has the same colour on every device. */
export function getAvatarColor(id: string): string {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % 1_000_003;
  }
  return avatarColors[hash % avatarColors.length] ?? avatarColors[0];
}
