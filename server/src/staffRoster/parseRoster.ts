import { isDeepStrictEqual } from 'node:util';
import {
  MAX_PROFILE_FIELD_LENGTH,
  normalizeProfileText,
  type Profession,
  PROFESSIONS,
  professionSchema,
  profileTextSchema,
} from '@wardline/protocol';
import type { CountryCode } from 'libphonenumber-js';
import { parse } from 'papaparse';
import { type DateOrder, parseRosterDate } from './parseRosterDate';
import { parseRosterPhone } from './parseRosterPhone';

/** An optional field is undefined when the file lacks its column, and null when its cell is empty. */
export interface RosterRow {
  /** As a spreadsheet numbers it. */
  readonly rowNumber: number;
  readonly phone: string;
  readonly fullName: string;
  readonly profession: Profession;
  readonly organisation?: string | null;
  readonly endDate?: string | null;
}

interface RosterFormat {
  readonly country?: CountryCode;
  readonly dateOrder?: DateOrder;
}

/** Matched against the lower-case letters of a heading. */
const HEADING_PATTERNS = {
  phone: /^(mobile|(mobile|tele)?phone)(number|no)?$/,
  name: /^(full)?name$/,
  profession: /^profession$/,
  organisation: /^organi[sz]ation$/,
  end_date: /^(end|leaving)date$/,
};
type Column = keyof typeof HEADING_PATTERNS;
const COLUMNS = Object.keys(HEADING_PATTERNS) as Column[];
const REQUIRED_COLUMNS: readonly Column[] = ['phone', 'name', 'profession'];

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;
const MAX_REPORTED_ERROR_COUNT = 50;
const EMPTY_CELL_PATTERN = /^(\p{Pd}*|n\/?a|null|none)$/iu;
const ENCODING_ADVICE = 'save the file as "CSV UTF-8"';

/** Removes the `="…"` and `'` with which spreadsheets mark a cell as text. */
function normalizeCell(cell: string): string {
  return (normalizeProfileText(cell) ?? '')
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[\d=+@-])/, '');
}

function findColumn(heading: string): Column | undefined {
  const letters = heading.toLowerCase().replace(/\(.*\)|\P{L}/gu, '');
  return COLUMNS.find(column => HEADING_PATTERNS[column].test(letters));
}

/** The header decides the delimiter, because title rows above it mislead a guess from the first rows. */
function findHeader(text: string) {
  const [header] = DELIMITERS.flatMap(delimiter =>
    parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROW_NUMBER,
    }).data.map((headings, rowIndex) => {
      const columns = headings.map(findColumn);
      const missingColumns = REQUIRED_COLUMNS.filter(
        column => !columns.includes(column),
      );
      return { delimiter, rowIndex, headings, columns, missingColumns };
    }),
  ).sort(
    (first, second) =>
      first.missingColumns.length - second.missingColumns.length,
  );
  if (!header || header.missingColumns.length === REQUIRED_COLUMNS.length) {
    throw new Error(
      `no row has the headings ${REQUIRED_COLUMNS.join(', ')}; add them, and ${ENCODING_ADVICE}`,
    );
  }
  const { rowIndex, columns, missingColumns } = header;
  if (missingColumns.length > 0) {
    throw new Error(
      `row ${rowIndex + 1}: no column has the heading ${missingColumns.join(' or ')}`,
    );
  }
  const repeatedColumn = columns.find(
    (column, index) => column && columns.indexOf(column) < index,
  );
  if (repeatedColumn) {
    throw new Error(
      `row ${rowIndex + 1}: several columns could be ${repeatedColumn}; rename all but one`,
    );
  }
  return header;
}

function parseProfileText(cell: string): string {
  if (!profileTextSchema.safeParse(cell).success) {
    throw new Error(`expected 1 to ${MAX_PROFILE_FIELD_LENGTH} characters`);
  }
  if (/^#([A-Z/0]+[!?]|N\/A|#+)$/.test(cell)) {
    throw new Error('the cell holds a spreadsheet error');
  }
  return cell;
}

function parseProfession(cell: string): Profession {
  const { data } = professionSchema.safeParse(cell.toLowerCase());
  if (!data) {
    throw new Error(`expected one of ${PROFESSIONS.join(', ')}`);
  }
  return data;
}

function parseCells(
  cells: readonly string[],
  columns: readonly (Column | undefined)[],
  { country, dateOrder }: RosterFormat,
): Omit<RosterRow, 'rowNumber'> {
  const getCell = (column: Column) => cells[columns.indexOf(column)] ?? '';

  function readCell<Value>(column: Column, parseCell: (cell: string) => Value) {
    const cell = getCell(column);
    try {
      if (cell.includes('\ufffd')) {
        throw new Error(`a character is unreadable; ${ENCODING_ADVICE}`);
      }
      return parseCell(cell);
    } catch (cause) {
      throw new Error(
        `${column}=${JSON.stringify(cell)}: ${(cause as Error).message}`,
        { cause },
      );
    }
  }

  function readOptionalCell(
    column: Column,
    parseCell: (cell: string) => string,
  ) {
    if (!columns.includes(column)) {
      return undefined;
    }
    return EMPTY_CELL_PATTERN.test(getCell(column))
      ? null
      : readCell(column, parseCell);
  }

  if (cells.slice(columns.length).some(Boolean)) {
    throw new Error(
      'the row has more cells than the header; quote a value that contains the delimiter',
    );
  }
  return {
    phone: readCell('phone', cell => parseRosterPhone(cell, country)),
    fullName: readCell('name', parseProfileText),
    profession: readCell('profession', parseProfession),
    organisation: readOptionalCell('organisation', parseProfileText),
    endDate: readOptionalCell('end_date', cell =>
      parseRosterDate(cell, dateOrder),
    ),
  };
}

/** Throws one line for each invalid row. A repeated row counts once. */
export function parseRoster(
  fileText: string,
  format: RosterFormat,
): { rows: RosterRow[]; ignoredHeadings: string[] } {
  if (fileText.includes('\0')) {
    throw new Error(
      `the file has NUL bytes, like a workbook or UTF-16 text; ${ENCODING_ADVICE}`,
    );
  }
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, rowIndex, headings, columns } = findHeader(text);
  const {
    data,
    errors: [syntaxError],
  } = parse<string[]>(text, { delimiter });
  if (syntaxError) {
    throw new Error(
      `row ${(syntaxError.row ?? 0) + 1}: ${syntaxError.message}`,
    );
  }
  const rowsByPhone = new Map<string, RosterRow>();
  const errors: string[] = [];
  for (const [index, rawCells] of data.entries()) {
    const cells = rawCells.map(normalizeCell);
    const isHeader =
      findColumn(cells[columns.indexOf('phone')] ?? '') === 'phone';
    if (index < rowIndex || isHeader || !cells.some(Boolean)) {
      continue;
    }
    try {
      const row = {
        rowNumber: index + 1,
        ...parseCells(cells, columns, format),
      };
      const firstRow = rowsByPhone.get(row.phone) ?? row;
      if (
        !isDeepStrictEqual(firstRow, { ...row, rowNumber: firstRow.rowNumber })
      ) {
        throw new Error(
          `row ${firstRow.rowNumber} has the same phone with other details`,
        );
      }
      rowsByPhone.set(row.phone, firstRow);
    } catch (error) {
      errors.push(`row ${index + 1}: ${(error as Error).message}`);
    }
  }
  if (errors.length > 0) {
    throw new Error(
      [
        ...errors.slice(0, MAX_REPORTED_ERROR_COUNT),
        `nothing was imported: invalidRowCount=${errors.length}`,
      ].join('\n'),
    );
  }
  if (rowsByPhone.size === 0) {
    throw new Error(`no row follows the header in row ${rowIndex + 1}`);
  }
  return {
    rows: [...rowsByPhone.values()],
    ignoredHeadings: headings
      .map(normalizeCell)
      .filter((heading, index) => heading && !columns[index]),
  };
}
