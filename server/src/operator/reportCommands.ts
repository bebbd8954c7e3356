import { recordOperatorEvents } from '../audit/recordAuditEvent';
import type { AuditEventType } from '../database/auditRecord';
import type { Database, DatabaseTransaction } from '../database/types';
import { isUnlistedByOperator } from '../directory/unlistedSubjects';
import { applyUnlisting } from '../reports/applyUnlisting';
import type { Command, CommandContext } from './command';
import { parseAccountTarget } from './parseTarget';

/** `operand` is a community's id, a user id or a phone number. */
async function getSubject(database: Database, operand: string) {
  const target = parseAccountTarget(
    operand,
    'SUBJECT: expected a community id, a user id',
  );
  const user = await database
    .selectFrom('users')
    .select('id')
    .where(where => where.and(target))
    .where('phone', 'is not', null)
    .executeTakeFirst();
  const row =
    user ??
    ('id' in target &&
      (await database
        .selectFrom('conversations')
        .select('id')
        .where(where => where.and({ id: target.id, is_community: true }))
        .executeTakeFirst()));
  if (!row) {
    throw new Error('no community or account has this id or phone number');
  }
  return { subjectId: row.id, isAccount: !!user };
}

function defineSubjectCommand(
  name: string,
  summary: string,
  type: AuditEventType,
  /** Returns the outcome to print. */
  applyAction: (
    context: CommandContext,
    transaction: DatabaseTransaction,
    subjectId: string,
  ) => Promise<string>,
): Command {
  return {
    name,
    operand: 'SUBJECT',
    summary,
    runCommand: (context, operand) =>
      context.database.transaction().execute(async transaction => {
        const { subjectId, isAccount } = await getSubject(transaction, operand);
        const outcome = await applyAction(context, transaction, subjectId);
        await recordOperatorEvents(context, transaction, [
          isAccount
            ? { type, userIds: [subjectId] }
            : { type, userIds: [], conversationId: subjectId },
        ]);
        return `${outcome}: subjectId=${subjectId}`;
      }),
  };
}

/** Returns their number. */
async function deleteReports(
  transaction: DatabaseTransaction,
  subjectId: string,
): Promise<number> {
  const { numDeletedRows } = await transaction
    .deleteFrom('reports')
    .where('subject_id', '=', subjectId)
    .executeTakeFirst();
  return Number(numDeletedRows);
}

export const REPORT_COMMANDS: readonly Command[] = [
  {
    name: 'list-reports',
    operand: '',
    summary: 'Print the open reports of communities and profiles as JSON',
    async runCommand(context) {
      const reports = await context.database
        .selectFrom('reports')
        .select([
          'subject_kind as subjectKind',
          'subject_id as subjectId',
          'subject_snapshot as subject',
          'reason',
          'comment',
          'reporter_id as reporterId',
          'created_at as reportedAt',
        ])
        .orderBy('created_at')
        .execute();
      await recordOperatorEvents(context, context.database, [
        {
          type: 'list_reports',
          userIds: [],
          details: { rowCount: reports.length },
        },
      ]);
      return JSON.stringify(reports, null, 2);
    },
  },
  defineSubjectCommand(
    'unlist',
    'Keep a community out of Discover or a profile out of the directory, and close its reports',
    'unlist_subject',
    async (context, transaction, subjectId) => {
      await applyUnlisting(context, transaction, subjectId, true);
      await deleteReports(transaction, subjectId);
      return 'Unlisted';
    },
  ),
  defineSubjectCommand(
    'relist',
    'Allow the community or profile to be listed again',
    'relist_subject',
    async (context, transaction, subjectId) => {
      if (!(await isUnlistedByOperator(transaction, subjectId))) {
        throw new Error(`subject is not unlisted: subjectId=${subjectId}`);
      }
      await applyUnlisting(context, transaction, subjectId, false);
      return 'Allowed the listing';
    },
  ),
  defineSubjectCommand(
    'dismiss-reports',
    'Close the reports of a community or profile without unlisting it',
    'dismiss_reports',
    async (_context, transaction, subjectId) => {
      if ((await deleteReports(transaction, subjectId)) === 0) {
        throw new Error(`subject has no open report: subjectId=${subjectId}`);
      }
      return 'Dismissed the reports';
    },
  ),
];
