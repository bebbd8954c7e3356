import { readFile } from 'node:fs/promises';
import { getCountries } from 'libphonenumber-js';
import { parseRoster } from '../staffRoster/parseRoster';
import { DATE_ORDERS } from '../staffRoster/parseRosterDate';
import { assertConfirmed, type Command, parseChoice } from './command';
import {
  importRoster,
  type PlannedRow,
  planRosterImport,
} from './importRoster';

function formatRow({ rowNumber, change, entry }: PlannedRow): string {
  const fields = Object.entries({
    phone: entry.phone,
    name: entry.full_name,
    profession: entry.profession,
    organisation: entry.organisation,
    end_date: entry.end_date,
    offboardAt: entry.ends_at,
  }).flatMap(([name, value]) =>
    value ? `${name}=${JSON.stringify(value)}` : [],
  );
  return `row ${rowNumber}: change=${change} ${fields.join(' ')}`;
}

function listRowNumbers(
  plan: readonly PlannedRow[],
  change: PlannedRow['change'],
) {
  return plan.flatMap(row => (row.change === change ? row.rowNumber : []));
}

function formatCounts(plan: readonly PlannedRow[]): string {
  const countRows = (change: PlannedRow['change']) =>
    listRowNumbers(plan, change).length;
  return [
    `rowCount=${plan.length}`,
    `addedCount=${countRows('add')}`,
    `updatedCount=${countRows('update')}`,
    `unchangedCount=${countRows('none')}`,
    `endedCount=${countRows('ended')}`,
    `offboardedCount=${countRows('offboard')}`,
    `skippedCount=${countRows('skip')}`,
  ].join(' ');
}

export const importRosterCommand: Command = {
  name: 'import-roster',
  operand: 'FILE',
  summary:
    'Admit staff from a CSV file: phone, name, profession, [organisation], [end_date]',
  options: [
    {
      name: 'dry-run',
      summary: 'Print each row as understood, and change nothing',
    },
    {
      name: 'country',
      valueName: 'CODE',
      summary: 'The country of numbers without +, such as GB',
    },
    {
      name: 'date-order',
      valueName: DATE_ORDERS.join('|'),
      summary: 'How to read a date such as 01/02/2027',
    },
    {
      name: 'readmit',
      summary: 'Also admit the numbers that offboard has removed',
    },
  ],
  async runCommand(context, filePath) {
    const { options, database } = context;
    const format = {
      country: parseChoice(
        options,
        'country',
        getCountries(),
        'an ISO 3166 code, such as GB',
      ),
      dateOrder: parseChoice(options, 'date-order', DATE_ORDERS),
    };
    const { rows, ignoredHeadings } = parseRoster(
      await readFile(filePath, 'utf8'),
      format,
    );
    const shouldReadmit = Boolean(options.readmit);
    const listWarnings = (plan: readonly PlannedRow[]) => [
      ...ignoredHeadings.map(
        heading => `Ignored the column ${JSON.stringify(heading)}`,
      ),
      ...listRowNumbers(plan, 'skip').map(
        rowNumber =>
          `Skipped row ${rowNumber}: the number was offboarded; --readmit admits it again`,
      ),
    ];

    if (options['dry-run']) {
      const plan = await planRosterImport(
        context,
        database,
        rows,
        shouldReadmit,
      );
      return [
        ...plan.map(formatRow),
        ...listWarnings(plan),
        `Dry run, nothing was changed: ${formatCounts(plan)}`,
      ].join('\n');
    }
    const { plan, verifiedCount } = await importRoster(
      context,
      rows,
      shouldReadmit,
      pendingPlan => {
        const rowNumbers = listRowNumbers(pendingPlan, 'offboard');
        if (rowNumbers.length > 0) {
          assertConfirmed(
            context,
            'an import that offboards accounts whose end_date has passed',
            `rows=${rowNumbers.join()}`,
          );
        }
      },
    );
    return [
      ...listWarnings(plan),
      `Imported the roster: ${formatCounts(plan)} verifiedCount=${verifiedCount}`,
    ].join('\n');
  },
};
