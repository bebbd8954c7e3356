import { avatarColors, getAvatarColor, type ThemeColors } from '../colors';
import { darkTheme, lightTheme } from '../themes';

type Token = keyof ThemeColors;

function parseColor(color: string) {
  return color.startsWith('#')
    ? color.match(/\w\w/g)!.map(pair => parseInt(pair, 16))
    : color.match(/[\d.]+/g)!.map(Number);
}

/** Composites `layers`, ordered top to bottom, over white. */
function computeLuminance(layers: string[]) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduceRight(
      (below, layer) =>
        below.map(
          (channel, index) =>
            channel + (layer[index]! - channel) * (layer[3] ?? 1),
        ),
      [255, 255, 255],
    )
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(layers: string[]) {
  const ratio =
    (computeLuminance(layers) + 0.05) /
    (computeLuminance(layers.slice(1)) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function combineLayers(tops: Token[][], bottoms: Token[]) {
  return tops.flatMap(top => bottoms.map(bottom => [...top, bottom]));
}

function findFailures(
  colors: ThemeColors,
  stacks: Token[][],
  minContrast: number,
) {
  return stacks
    .map(stack => ({
      stack: stack.join(' on '),
      contrast: computeContrast(stack.map(token => colors[token])),
    }))
    .filter(({ contrast }) => !(contrast >= minContrast));
}

const PAGES: Token[] = ['backgroundPrimary', 'backgroundGrouped'];
const TONES = ['accent', 'danger', 'success', 'warning'] as const;

/** Each entry is a text colour, then its backgrounds from top to bottom. */
const TEXT_STACKS: Token[][] = [
  ...combineLayers(
    [
      ['textPrimary'],
      ['textSecondary'],
      ['textTertiary'],
      ...TONES.map((tone): Token[] => [`${tone}Text`]),
    ],
    [
      ...PAGES,
      'backgroundElevated',
      'controlFill',
      'composerField',
      'bubbleIncoming',
      'urgentBackground',
    ],
  ),
  ...combineLayers(
    TONES.flatMap(tone =>
      combineLayers(
        [[`${tone}Text`], ['textPrimary'], ['textSecondary']],
        [`${tone}Tint`],
      ),
    ),
    [...PAGES, 'backgroundElevated'],
  ),
  ...combineLayers(
    [['textOnAccent']],
    ['accentStrong', 'dangerStrong', 'badgeMuted'],
  ),
  ...combineLayers([['urgentText']], [...PAGES, 'urgentBackground']),
  ...combineLayers(
    [['viewerText']],
    [
      'viewerBackground',
      'viewerControl',
      'photoLabelBackground',
      'photoFailureOverlay',
    ],
  ),
  ['textInverted', 'textPrimary'],
  ['searchHighlightText', 'searchHighlight'],
  ['textSecondary', 'messageHighlight', 'backgroundPrimary'],
  ['textPrimary', 'bubbleIncoming'],
  ['bubbleOutgoingText', 'bubbleOutgoing'],
  ['quoteIncomingAuthor', 'quoteIncomingBackground', 'bubbleIncoming'],
  ['quoteIncomingSnippet', 'quoteIncomingBackground', 'bubbleIncoming'],
  ['quoteOutgoingAuthor', 'quoteOutgoingBackground', 'bubbleOutgoing'],
  ['quoteOutgoingSnippet', 'quoteOutgoingBackground', 'bubbleOutgoing'],
];

test('computeContrast matches WCAG reference values', () => {
  expect(computeContrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(computeContrast(['#767676', '#FFFFFF'])).toBeCloseTo(4.54);
  expect(computeContrast(['#FFFFFF', 'rgba(0, 0, 0, 0.6)'])).toBeCloseTo(5.74);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  test('text has a contrast of 4.5 on each of its backgrounds', () => {
    expect(findFailures(colors, TEXT_STACKS, 4.5)).toEqual([]);
  });

  test('every text token is checked', () => {
    const checkedTokens = new Set<unknown>(TEXT_STACKS.map(([token]) => token));
    expect(
      Object.keys(colors).filter(
        token =>
          /text|author|snippet/i.test(token) && !checkedTokens.has(token),
      ),
    ).toEqual([]);
  });

  test('state marks have a contrast of 3 on pages', () => {
    expect(
      findFailures(
        colors,
        combineLayers([['iconMuted'], ['deliveryMark'], ['danger']], PAGES),
        3,
      ),
    ).toEqual([]);
  });

  test('initials have a contrast of 4.5 on every avatar colour', () => {
    expect(
      avatarColors.filter(
        color => computeContrast([colors.textOnAccent, color]) < 4.5,
      ),
    ).toEqual([]);
  });
});

test('getAvatarColor uses the whole palette', () => {
  const usedColors = Array.from({ length: 100 }, (_, index) =>
    getAvatarColor(`user-${index}`),
  );
  expect(new Set(usedColors)).toEqual(new Set(avatarColors));
});
