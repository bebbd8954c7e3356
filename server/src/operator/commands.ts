import { open, rm, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { hasErrorCode } from '@wardline/protocol';
import {
  revokeDevice,
  setAccountSuspended,
  setAccountVerified,
  unblockRegistration,
} from '../accounts/operatorService';
import { exportAuditLog, readAuditLog } from '../audit/auditLogFile';
import { recordOperatorEvents } from '../audit/recordAuditEvent';
import type { CodeMessage } from '../codeDelivery/codeDelivery';
import type { AuditEventType } from '../database/auditRecord';
import { importAuditCopies } from '../restore/importLostEvents';
import { reapplyAuditLog } from '../restore/reapplyAuditLog';
import type { Command, CommandContext } from './command';
import { copyMediaCommand } from './copyMediaCommand';
import { type Account, describeAccount } from './describeAccount';
import { importRosterCommand } from './importRosterCommand';
import {
  createUnknownTargetError,
  parseAccountTarget,
  parsePhone,
} from './parseTarget';
import { REPORT_COMMANDS } from './reportCommands';
import { revokeReplacedDevices } from './revokeReplacedDevices';
import { sendTestCode } from './sendTestCode';
import {
  deleteCommand,
  exportAccountCommand,
  listCommand,
  offboardCommand,
} from './staffCommands';

async function getAccount(
  { database }: CommandContext,
  operand: string,
): Promise<Account> {
  const target = parseAccountTarget(operand);
  const user = await database
    .selectFrom('users')
    .selectAll()
    .where(where => where.and(target))
    .executeTakeFirst();
  if (!user?.phone) {
    throw createUnknownTargetError(target);
  }
  return { ...user, phone: user.phone };
}

/** A routine read is recorded only when it has `--operator` or `--reason`. */
async function recordRead(
  context: CommandContext,
  type: AuditEventType,
  userIds: readonly string[],
): Promise<void> {
  if (context.attribution?.operator || context.attribution?.reason) {
    await recordOperatorEvents(context, context.database, [{ type, userIds }]);
  }
}

function defineAccountCommand(
  name: string,
  summary: string,
  outcome: string,
  applyAction: (
    context: CommandContext,
    userId: string,
    account: Account,
  ) => Promise<void>,
): Command {
  return {
    name,
    operand: 'ACCOUNT',
    summary,
    async runCommand(context, operand) {
      const account = await getAccount(context, operand);
      await applyAction(context, account.id, account);
      return `${outcome}: userId=${account.id}`;
    },
  };
}

function defineGatewayTest(channel: CodeMessage['channel']): Command {
  return {
    name: `test-${channel}`,
    operand: 'PHONE',
    summary: `Send a test code through the ${channel} gateway`,
    async runCommand(context, operand) {
      const request = { channel, phone: parsePhone(operand) };
      const code = await sendTestCode(context, context.codeDelivery, request);
      return `The ${channel} gateway accepted the test code ${code}`;
    },
  };
}

async function unblockNumber(
  context: CommandContext,
  operand: string,
): Promise<string> {
  const target = parseAccountTarget(operand);
  const { phone } =
    'phone' in target ? target : await getAccount(context, operand);
  if (!(await unblockRegistration(context, phone))) {
    throw new Error('this phone number is not blocked');
  }
  return 'The number can register again';
}

async function writeAuditLog(
  context: CommandContext,
  filePath: string,
): Promise<string | null> {
  await recordRead(context, 'export_audit_log', []);
  const pages = exportAuditLog(context.database);
  if (!filePath) {
    await pipeline(pages, process.stdout);
    return null;
  }
  // Never overwrites: after a restore, an earlier export is the only record of the lost events.
  await using file = await open(filePath, 'wx', 0o600);
  try {
    await writeFile(file, pages);
    await file.sync();
  } catch (error) {
    await rm(filePath);
    throw error;
  }
  return `Exported the audit log to ${filePath}`;
}

async function applyLostEvents(
  context: CommandContext,
  filePath: string,
): Promise<string> {
  const exportedRecords = filePath ? await readAuditLog(filePath) : [];
  const warnings = await importAuditCopies(context).then(
    invalidPaths =>
      invalidPaths.map(
        path =>
          `Skipped a copy that is corrupted, or was written under another SERVER_SECRET: ${path}`,
      ),
    (error: Error) => {
      if (!filePath || !hasErrorCode(error, 'unavailable')) {
        throw error;
      }
      return [`Events after the export are not applied. ${error.message}`];
    },
  );
  const { importedCount, appliedCount, skippedRecords } = await reapplyAuditLog(
    context,
    exportedRecords,
  );
  return [
    `Applied the audit log: importedCount=${importedCount} appliedCount=${appliedCount}`,
    ...warnings,
    ...skippedRecords.map(
      ({ type, userIds }) =>
        `Account is not in the backup or has registered again since: type=${type} userId=${userIds[0]}`,
    ),
  ].join('\n');
}

export const COMMANDS: readonly Command[] = [
  defineGatewayTest('sms'),
  defineGatewayTest('voice'),
  importRosterCommand,
  listCommand,
  {
    name: 'show',
    operand: 'ACCOUNT',
    summary: 'Print the account as JSON',
    async runCommand(context, operand) {
      const account = await getAccount(context, operand);
      await recordRead(context, 'show_account', [account.id]);
      return describeAccount(context, account);
    },
  },
  defineAccountCommand(
    'verify',
    'Mark the account as a verified professional',
    'Verified the account',
    (context, userId) => setAccountVerified(context, userId, true),
  ),
  defineAccountCommand(
    'unverify',
    'Remove the verified badge',
    'Removed the badge',
    (context, userId) => setAccountVerified(context, userId, false),
  ),
  defineAccountCommand(
    'revoke',
    "Wipe all the account's phones when they connect, and block its number",
    'Revoked the phone and blocked its number',
    revokeDevice,
  ),
  defineAccountCommand(
    'revoke-replaced',
    'Wipe only the phones that a newer registration has replaced',
    'Revoked the replaced phones',
    revokeReplacedDevices,
  ),
  {
    name: 'unblock',
    operand: 'ACCOUNT',
    summary: 'Let a revoked number register again',
    runCommand: unblockNumber,
  },
  defineAccountCommand(
    'suspend',
    "Refuse the account's requests, and keep its data",
    'Suspended the account',
    (context, userId) => setAccountSuspended(context, userId, true),
  ),
  defineAccountCommand(
    'unsuspend',
    'End a suspension',
    'Ended the suspension',
    (context, userId, account) => {
      if (!account.suspended_at) {
        throw new Error(
          `account is not suspended; after revoke, use unblock: userId=${userId}`,
        );
      }
      return setAccountSuspended(context, userId, false);
    },
  ),
  ...REPORT_COMMANDS,
  offboardCommand,
  deleteCommand,
  exportAccountCommand,
  {
    name: 'export-audit',
    operand: '[FILE]',
    summary: 'Write the audit log as JSON Lines to a new file, or to stdout',
    runCommand: writeAuditLog,
  },
  {
    name: 'reapply-audit',
    operand: '[FILE]',
    summary:
      'After a restore, repeat lost revocations, suspensions and deletions',
    runCommand: applyLostEvents,
  },
  copyMediaCommand,
];
