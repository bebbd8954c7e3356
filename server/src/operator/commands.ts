import { open, rm, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import {
  deleteAccount,
  revokeDevice,
  setAccountSuspended,
  setAccountVerified,
  unblockRegistration,
} from '../accounts/operatorService';
import { exportAuditLog, readAuditLog } from '../audit/auditLogFile';
import type { CodeDelivery, CodeMessage } from '../codeDelivery/codeDelivery';
import type { AccountContext } from '../context/accountContext';
import { reapplyAuditLog } from '../restore/reapplyAuditLog';
import { type Account, describeAccount } from './describeAccount';
import { parseAccountTarget, parsePhone, UsageError } from './parseTarget';
import { revokeReplacedDevices } from './revokeReplacedDevices';
import { sendTestCode } from './sendTestCode';

interface CommandContext extends AccountContext {
  readonly codeDelivery: CodeDelivery;
  /** Whether `--yes` was given. */
  readonly isConfirmed: boolean;
}

export interface Command {
  readonly name: string;
  /** Brackets mark an optional operand. */
  readonly operand: 'ACCOUNT' | 'PHONE' | 'FILE' | '[FILE]';
  readonly summary: string;
  /** Returns the text to print. */
  runCommand(context: CommandContext, operand: string): Promise<string | null>;
}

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
    throw new Error(
      `no account has this ${'id' in target ? 'user id' : 'phone number'}`,
    );
  }
  return { ...user, phone: user.phone };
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
  { database }: CommandContext,
  filePath: string,
): Promise<string | null> {
  const pages = exportAuditLog(database);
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

async function applyAuditLogFile(
  context: CommandContext,
  filePath: string,
): Promise<string> {
  const { importedCount, appliedCount, skippedRecords } = await reapplyAuditLog(
    context,
    await readAuditLog(filePath),
  );
  return [
    `Applied the audit log: importedCount=${importedCount} appliedCount=${appliedCount}`,
    ...skippedRecords.map(
      ({ type, userIds }) =>
        `Account is not in the backup or has registered again since: type=${type} userId=${userIds[0]}`,
    ),
  ].join('\n');
}

export const COMMANDS: readonly Command[] = [
  defineGatewayTest('sms'),
  defineGatewayTest('voice'),
  {
    name: 'show',
    operand: 'ACCOUNT',
    summary: 'Print the account as JSON',
    runCommand: async (context, operand) =>
      describeAccount(context, await getAccount(context, operand)),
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
  defineAccountCommand(
    'delete',
    'Delete the account and wipe its phones. Needs --yes',
    'Deleted the account',
    (context, userId) => {
      if (!context.isConfirmed) {
        throw new UsageError(
          `delete cannot be undone; repeat it with --yes: userId=${userId}`,
        );
      }
      return deleteAccount(context, userId);
    },
  ),
  {
    name: 'export-audit',
    operand: '[FILE]',
    summary: 'Write the audit log as JSON Lines to a new file, or to stdout',
    runCommand: writeAuditLog,
  },
  {
    name: 'reapply-audit',
    operand: 'FILE',
    summary:
      'After a restore, repeat lost revocations, suspensions and deletions',
    runCommand: applyAuditLogFile,
  },
];
