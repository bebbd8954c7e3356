import { expect, type Page } from '@playwright/test';
import type { Language } from '@wardline/protocol';
import { flattenTexts } from '../../../scripts/languages/findTextViolations';
import { SERVER_TEXTS } from '../../../server/src/texts/serverTexts';
import { resources } from '../../../src/i18n/resources';
import { waitForStableScreen } from './appearance';

const TEXT_ATTRIBUTES = [
  'aria-label',
  'aria-description',
  'aria-valuetext',
  'alt',
  'placeholder',
  'title',
];
const CONTROL_SELECTOR = [
  'a',
  'input',
  'textarea',
  ...['button', 'checkbox', 'heading', 'radio', 'switch', 'tab'].map(
    role => `[role=${role}]`,
  ),
].join();

const splitWords = (text: string) =>
  text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];

/** The words of the app's and the server's texts, and the names of weekdays and months. */
function getVocabulary(language: Language) {
  const texts = flattenTexts({
    app: resources[language].translation,
    server: SERVER_TEXTS[language],
  });
  const dates = Array.from({ length: 12 }, (_, month) =>
    new Date(2027, month).toLocaleDateString(language, { dateStyle: 'full' }),
  );
  return new Set(
    splitWords(
      [...texts.values(), ...dates].join(' ').replace(/{{.*?}}/g, ' '),
    ),
  );
}

/** The displayed texts and accessibility labels with a word of the English vocabulary that `language` lacks. */
export async function listEnglishTexts(page: Page, language: Language) {
  const englishWords = getVocabulary('en').difference(getVocabulary(language));
  const texts = await page
    .locator('body *')
    .evaluateAll(
      (elements, attributeNames) =>
        elements
          .filter(element => element.checkVisibility())
          .flatMap(element => [
            ...attributeNames.map(name => element.getAttribute(name) ?? ''),
            ...Array.from(element.childNodes, node =>
              node instanceof Text ? node.data : '',
            ),
          ]),
      TEXT_ATTRIBUTES,
    );
  return [...new Set(texts)].filter(text =>
    splitWords(text).some(word => englishWords.has(word)),
  );
}

/** The controls and headings whose text or placeholder is truncated, leaves their frame or the screen, or breaks inside a word. */
export function listClippedControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(controls => {
    /** Glyph boxes exceed a tight line height, so the vertical test uses the middle of the line. */
    function isLineClipped(line: DOMRect, element: Element, control: Element) {
      const middleY = line.top + line.height / 2;
      let canScrollX = false;
      let canScrollY = false;
      for (
        let parent: Element | null = element;
        parent;
        parent = parent.parentElement
      ) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        const frame = parent.getBoundingClientRect();
        canScrollX ||= /auto|scroll/.test(overflowX);
        canScrollY ||= /auto|scroll/.test(overflowY);
        const isOutside =
          (!canScrollX &&
            (line.left < frame.left - 1 || line.right > frame.right + 1)) ||
          (!canScrollY && (middleY < frame.top || middleY > frame.bottom));
        if (isOutside && (parent === control || overflowX !== 'visible')) {
          return true;
        }
      }
      return !canScrollX && line.right > innerWidth + 1;
    }

    function isTextClipped(node: Text, control: Element) {
      return [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].some(
        ({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const lines = [...range.getClientRects()].filter(
            line => line.width > 0,
          );
          return (
            lines.length > 1 ||
            lines.some(line =>
              isLineClipped(line, node.parentElement!, control),
            )
          );
        },
      );
    }

    function isPlaceholderClipped(field: HTMLInputElement) {
      const { font, paddingLeft, paddingRight } = getComputedStyle(field);
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      context.font = font;
      return (
        context.measureText(field.placeholder).width >
        field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight)
      );
    }

    return controls
      .filter(
        control =>
          control.checkVisibility({ opacityProperty: true }) &&
          !control.closest('[inert], [aria-hidden=true]'),
      )
      .filter(control =>
        control instanceof HTMLInputElement
          ? control.placeholder && isPlaceholderClipped(control)
          : [control, ...control.querySelectorAll('*')]
              .flatMap(element => [...element.childNodes])
              .some(
                node => node instanceof Text && isTextClipped(node, control),
              ),
      )
      .map(control => control.textContent || control.ariaLabel);
  });
}

/** Users' own text counts too, so a test writes it in `language`, and short enough for a preview. */
export async function expectTranslated(page: Page, language: Language) {
  await waitForStableScreen(page);
  await expect
    .poll(async () => ({
      englishTexts: await listEnglishTexts(page, language),
      clippedControls: await listClippedControls(page),
    }))
    .toEqual({ englishTexts: [], clippedControls: [] });
}
