import * as fontkit from '@cantoo/fontkit';
import { type PDFDocument, PDFHexString } from '@cantoo/pdf-lib';
import { concatBytes, decodeBase64 } from '@wardline/protocol';
import fontFile from '../../../../assets/fonts/dejaVuSans.json';
import { hasRightToLeftText } from '../../../text/textDirection';
import type { Scheduler } from '../../infrastructure/runtime/scheduler';

/** The left-to-right mark, the app's isolates and the emoji selector have no effect on left-to-right, monochrome text. */
const INEFFECTIVE_PATTERN = /\u200e|\u2068|\u2069|\ufe0f/g;
const COMBINING_SEQUENCE_PATTERN = /\P{M}\p{M}+/gu;
/** Control, format and private-use characters, and Lao, which needs shaping. */
const UNPRINTABLE_PATTERN = /[\p{C}\u0e80-\u0eff]/u;

function formatCodePoint(codePoint: number): string {
  return `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
}

/**
 * Embeds DejaVu Sans. Text is set from left to right with one glyph for each code point, so no ligature or shaping
 * changes what is extracted.
 */
export async function embedRecordFont(
  document: PDFDocument,
  scheduler: Scheduler,
) {
  const chunks: Uint8Array[] = [];
  await scheduler.forEachInTimeSlices(fontFile.base64Chunks, chunk =>
    chunks.push(decodeBase64(chunk)),
  );
  const fontBytes = concatBytes(...chunks);
  const typeface = fontkit.create(fontBytes) as fontkit.Font;
  // pdf-lib reads only the glyphs of a layout. fontkit's own would parse the shaping tables in one long task.
  document.registerFontkit({
    create: () =>
      Object.assign(Object.create(typeface), {
        layout: (text: string) => ({ glyphs: typeface.glyphsForString(text) }),
      }),
  });
  const font = await document.embedFont(fontBytes, { subset: true });
  const glyphs = new Map<string, { hexCode: string; width: number }>();

  function getGlyph(character: string) {
    let glyph = glyphs.get(character);
    if (!glyph) {
      glyph = {
        hexCode: font.encodeText(character).asString(),
        width: font.widthOfTextAtSize(character, 1),
      };
      glyphs.set(character, glyph);
    }
    return glyph;
  }

  function escapeCharacter(character: string): string {
    const codePoint = character.codePointAt(0) ?? 0;
    const isPrintable =
      glyphs.has(character) ||
      (typeface.hasGlyphForCodePoint(codePoint) &&
        !UNPRINTABLE_PATTERN.test(character) &&
        !hasRightToLeftText(character));
    return isPrintable ? character : formatCodePoint(codePoint);
  }

  return {
    ref: font.ref,

    /** Replaces each character that cannot be set correctly with its code point. The other functions take the result. */
    escapeText(line: string): { text: string; hasEscapes: boolean } {
      const normalizedLine = line
        .replace(INEFFECTIVE_PATTERN, '')
        .replaceAll('\t', '    ')
        .replace(COMBINING_SEQUENCE_PATTERN, sequence =>
          sequence.normalize('NFC'),
        );
      const text = Array.from(normalizedLine, escapeCharacter).join('');
      return { text, hasEscapes: text !== normalizedLine };
    },

    /** In multiples of the font size. */
    measureText(text: string): number {
      let width = 0;
      for (const character of text) {
        width += getGlyph(character).width;
      }
      return width;
    },

    encodeText: (text: string) =>
      PDFHexString.of(
        Array.from(text, character => getGlyph(character).hexCode).join(''),
      ),
  };
}

export type RecordFont = Awaited<ReturnType<typeof embedRecordFont>>;
