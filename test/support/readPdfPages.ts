import { execFileSync } from 'node:child_process';

const SCRIPT = `
import { readFileSync } from 'node:fs';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
const pdf = await getDocument({ data: new Uint8Array(readFileSync(0)), verbosity: 0, stopAtErrors: true }).promise;
const pages = [];
for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent({ disableNormalization: true });
  const { fnArray } = await page.getOperatorList();
  const rows = Map.groupBy(items, item => item.transform[5]);
  pages.push({
    lines: [...rows.values()].map(row => row.map(item => item.str).join('')),
    rightMargin: page.view[2] - Math.max(...items.map(item => item.transform[4] + item.width)),
    imageCount: fnArray.filter(operator => operator === OPS.paintImageXObject).length,
  });
}
console.log(JSON.stringify(pages));
`;

interface PdfPage {
  lines: string[];
  /** From the end of the longest line to the page's edge, in points. */
  rightMargin: number;
  imageCount: number;
}

/** Runs pdfjs-dist in its own process, because it installs globals. */
export function readPdfPages(pdf: Uint8Array): PdfPage[] {
  const output = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', SCRIPT],
    { input: pdf, encoding: 'utf8' },
  );
  return JSON.parse(output.trim().split('\n').at(-1)!);
}
