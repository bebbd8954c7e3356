import { foldSearchText, PROFESSIONS } from '@wardline/protocol';
import { unparse } from 'papaparse';
import { offboardPhone } from '../accounts/offboarding';
import { deleteAccount } from '../accounts/operatorService';
import { hashPhone } from '../accounts/phoneBlocks';
import { recordOperatorEvents } from '../audit/recordAuditEvent';
import { deleteStaffRecords } from '../staffRoster/rosterRepository';
import {
  assertConfirmed,
  type Command,
  type OptionValues,
  parseChoice,
} from './command';
import { exportAccount } from './exportAccount';
import {
  getStaffRecords,
  selectStaffRecords,
  STAFF_RECORD_FIELDS,
  STAFF_STATUSES,
  type StaffRecord,
} from './staffRecords';

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';

function parseBoolean(options: OptionValues, name: string) {
  const choice = parseChoice(options, name, ['yes', 'no']);
  return choice && choice === 'yes';
}

function formatCsv(records: StaffRecord[]): string {
  return (
    BYTE_ORDER_MARK +
    unparse(
      { fields: [...STAFF_RECORD_FIELDS], data: records },
      { escapeFormulae: true, newline: '\n' },
    )
  );
}

function formatSubject({ userId, fullName }: StaffRecord): string {
  return `userId=${userId} fullName=${JSON.stringify(fullName)}`;
}

export const listCommand: Command = {
  name: 'list',
  operand: '',
  summary:
    'Print the accounts, the leavers and the staff who have yet to register',
  options: [
    { name: 'status', valueName: 'STATUS', summary: STAFF_STATUSES.join(', ') },
    { name: 'profession', valueName: 'NAME', summary: PROFESSIONS.join(', ') },
    {
      name: 'verified',
      valueName: 'yes|no',
      summary: 'With or without the badge',
    },
    {
      name: 'on-roster',
      valueName: 'yes|no',
      summary: 'With or without a current roster entry',
    },
    {
      name: 'search',
      valueName: 'TEXT',
      summary: 'Part of the name, organisation or number',
    },
    { name: 'format', valueName: 'json|csv', summary: 'The default is json' },
  ],
  async runCommand(context) {
    const { database, options } = context;
    const format = parseChoice(options, 'format', ['json', 'csv']);
    const searchText = foldSearchText(String(options.search ?? ''));
    const candidates = await selectStaffRecords(database)
      .where(where =>
        where.and({
          status: parseChoice(options, 'status', STAFF_STATUSES),
          profession: parseChoice(options, 'profession', PROFESSIONS),
          isVerified: parseBoolean(options, 'verified'),
          isOnRoster: parseBoolean(options, 'on-roster'),
        }),
      )
      .orderBy('fullName')
      .orderBy('phone')
      .execute();
    const records = candidates.filter(({ fullName, organisation, phone }) =>
      [fullName, organisation, phone].some(text =>
        foldSearchText(text ?? '').includes(searchText),
      ),
    );
    await recordOperatorEvents(context, database, [
      {
        type: 'list_accounts',
        userIds: [],
        details: { rowCount: records.length },
      },
    ]);
    return format === 'csv'
      ? formatCsv(records)
      : JSON.stringify(records, null, 2);
  },
};

export const exportAccountCommand: Command = {
  name: 'export-account',
  operand: 'ACCOUNT',
  summary: 'Print what the server holds about the person as JSON',
  async runCommand(context, operand) {
    const [record] = await getStaffRecords(context.database, operand);
    await recordOperatorEvents(context, context.database, [
      { type: 'export_account', userIds: record.userId ? [record.userId] : [] },
    ]);
    return exportAccount(context.database, record);
  },
};

export const offboardCommand: Command = {
  name: 'offboard',
  operand: 'ACCOUNT',
  summary:
    'Remove a leaver from every group and the roster, and wipe their phones. Needs --yes',
  async runCommand(context, operand) {
    const records = await getStaffRecords(context.database, operand);
    const currentRecord = records.find(({ status }) => status !== 'offboarded');
    if (!currentRecord) {
      return `Already offboarded: ${formatSubject(records[0])}`;
    }
    assertConfirmed(context, 'offboard', formatSubject(currentRecord));
    await offboardPhone(context, currentRecord.phone, 'operator');
    return `Offboarded: ${formatSubject(currentRecord)}`;
  },
};

export const deleteCommand: Command = {
  name: 'delete',
  operand: 'ACCOUNT',
  summary: 'Delete the account and wipe its phones. Needs --yes',
  async runCommand(context, operand) {
    const [record] = await getStaffRecords(context.database, operand);
    const { userId, phone, status } = record;
    assertConfirmed(context, 'delete', formatSubject(record));
    if (userId && status !== 'offboarded') {
      await deleteAccount(context, userId);
    }
    await context.database.transaction().execute(async transaction => {
      if (await deleteStaffRecords(transaction, { phone }, userId)) {
        await recordOperatorEvents(context, transaction, [
          {
            type: 'delete_staff_records',
            userIds: userId ? [userId] : [],
            details: { phoneHash: hashPhone(context, phone) },
          },
        ]);
      }
    });
    return `Deleted the account: userId=${userId}`;
  },
};
