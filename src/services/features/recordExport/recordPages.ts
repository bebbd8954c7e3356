import {
  beginText,
  endText,
  grayscale,
  moveText,
  PageSizes,
  type PDFDocument,
  type PDFImage,
  PDFName,
  type PDFPage,
  setFillingGrayscaleColor,
  setFontAndSize,
  setLineWidth,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
} from '@cantoo/pdf-lib';
import { splitLines } from '../cases/recordSections';
import type { RecordFont } from './recordFont';
import { wrapLine } from './wrapLine';

// In points.
const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 50;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const CONTENT_BOTTOM = 70;
const FONT_SIZE = 10;
const FOOTER_FONT_SIZE = 8;
const ROW_HEIGHT = 14;
const GAP = 9;
const MAX_IMAGE_HEIGHT = 420;
/** Outlined glyphs appear bold, which saves a second font. */
const HEADING_OUTLINE_WIDTH = 0.35;

/**
 * Starts every row of a block but its first. It is a character, because text extraction drops indentation,
 * and a wide grey one, because a thin bar before a dose reads as 1.
 */
const CONTINUATION_PREFIX = '▌ ';
const PREFIX_GRAY_LEVEL = 0.8;

export interface PageTexts {
  /** The blocks at the top of every page. The first is emphasised. */
  readonly header: readonly string[];
  /** On every page of a document that has escaped characters. */
  readonly escapeNote: string;
  formatPageNumber(pageNumber: number, pageCount: number): string;
}

/** Appends text and images from top to bottom, and starts pages as needed. */
export function createRecordPages(
  document: PDFDocument,
  font: RecordFont,
  texts: PageTexts,
) {
  const fontName = PDFName.of('RecordFont');
  const maxRowWidth =
    CONTENT_WIDTH / FONT_SIZE - font.measureText(CONTINUATION_PREFIX);
  let hasEscapes = false;
  const headerRows = texts.header.flatMap((block, index) =>
    listRows(block, index === 0),
  );
  let cursorY = 0;
  let page = addPage();

  function escapeLine(line: string): string {
    const result = font.escapeText(line);
    hasEscapes ||= result.hasEscapes;
    return result.text;
  }

  function listRows(block: string, hasHeading: boolean) {
    return splitLines(block).flatMap((line, lineIndex) =>
      wrapLine(escapeLine(line), maxRowWidth, font.measureText).map(
        (text, rowIndex) => ({
          prefix: lineIndex + rowIndex > 0 ? CONTINUATION_PREFIX : '',
          text: text.trimEnd(),
          isHeading: hasHeading && lineIndex === 0,
        }),
      ),
    );
  }

  function drawRow(
    targetPage: PDFPage,
    y: number,
    { prefix = '', text = '', isHeading = false, size = FONT_SIZE },
  ): void {
    targetPage.pushOperators(
      beginText(),
      setFontAndSize(fontName, size),
      setTextRenderingMode(
        isHeading ? TextRenderingMode.FillAndOutline : TextRenderingMode.Fill,
      ),
      moveText(MARGIN, y),
      setFillingGrayscaleColor(PREFIX_GRAY_LEVEL),
      showText(font.encodeText(prefix)),
      setFillingGrayscaleColor(0),
      showText(font.encodeText(text)),
      endText(),
    );
  }

  function addPage(): PDFPage {
    const newPage = document.addPage(PageSizes.A4);
    newPage.node.setFontDictionary(fontName, font.ref);
    newPage.pushOperators(setLineWidth(HEADING_OUTLINE_WIDTH));
    cursorY = Math.floor(PAGE_HEIGHT) - MARGIN + ROW_HEIGHT;
    headerRows.forEach(row => drawRow(newPage, (cursorY -= ROW_HEIGHT), row));
    cursorY -= GAP;
    newPage.drawLine({
      start: { x: MARGIN, y: cursorY },
      end: { x: MARGIN + CONTENT_WIDTH, y: cursorY },
      thickness: 0.5,
      color: grayscale(0.5),
    });
    cursorY -= GAP;
    return newPage;
  }

  function reserveHeight(height: number): void {
    if (cursorY - height < CONTENT_BOTTOM) {
      page = addPage();
    }
  }

  /** Keeps the block's first two rows on one page. */
  function appendText(block: string, hasHeading = false): void {
    const rows = listRows(block, hasHeading);
    reserveHeight(Math.min(rows.length, 2) * ROW_HEIGHT);
    for (const row of rows) {
      reserveHeight(ROW_HEIGHT);
      drawRow(page, (cursorY -= ROW_HEIGHT), row);
    }
  }

  return {
    appendText,
    hasEscapes: () => hasEscapes,

    appendGap(): void {
      cursorY -= GAP;
    },

    /** Framed and on the page of its `caption`, so that an image of text cannot imitate an entry. */
    appendImage(image: PDFImage, caption: string): void {
      const size = image.scaleToFit(
        Math.min(image.width, CONTENT_WIDTH),
        MAX_IMAGE_HEIGHT,
      );
      reserveHeight(
        listRows(caption, false).length * ROW_HEIGHT + GAP + size.height,
      );
      appendText(caption);
      cursorY -= GAP + size.height;
      const frame = { x: MARGIN, y: cursorY, ...size };
      page.drawImage(image, frame);
      page.drawRectangle({
        ...frame,
        borderWidth: 1,
        borderColor: grayscale(0),
      });
      cursorY -= GAP;
    },

    /** Call after the last append. Yields after each page. */
    *drawFooters(): Generator<void, void, void> {
      const pages = document.getPages();
      for (const [index, targetPage] of pages.entries()) {
        const lines = [
          texts.formatPageNumber(index + 1, pages.length),
          ...(hasEscapes ? [texts.escapeNote] : []),
        ];
        lines.forEach((line, lineIndex) =>
          drawRow(targetPage, MARGIN - lineIndex * ROW_HEIGHT, {
            text: escapeLine(line),
            size: FOOTER_FONT_SIZE,
          }),
        );
        yield;
      }
    },
  };
}
