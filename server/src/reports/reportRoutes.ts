import {
  createFieldError,
  DAY_MS,
  type ReportSubject,
} from '@wardline/protocol';
import type { FastifyInstance } from 'fastify';
import { findListing } from '../communities/listingQueries';
import type { AccountContext } from '../context/accountContext';
import { registerRoute } from '../http/registerRoute';
import { queryProfiles } from '../profiles/profileService';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { getDate } from '../runtime/clock';
import type { Session } from '../users/sessions';
import { runSessionTransaction } from '../users/userRepository';

const REPORT_LIFETIME_MS = 180 * DAY_MS;

/** The subject's text as the reporter sees it. Undefined for a subject that the reporter may not see. */
async function findSubjectSnapshot(
  context: AccountContext,
  reporter: Session,
  { subjectKind, subjectId }: ReportSubject,
) {
  if (subjectKind === 'profile') {
    const [profile] = await queryProfiles(context, reporter.userId, [
      subjectId,
    ]);
    return (
      profile && {
        fullName: profile.fullName,
        profession: profile.profession,
        specialisation: profile.specialisation,
        organisation: profile.organisation,
        isVerified: profile.isVerified,
      }
    );
  }
  const listing = await findListing(context.database, reporter, subjectId);
  return listing
    ? {
        name: listing.name,
        description: listing.description,
        specialty: listing.specialty,
        adminIds: listing.admins.map(admin => admin.userId),
      }
    : undefined;
}

export function registerReportRoutes(
  app: FastifyInstance,
  context: AccountContext,
): void {
  registerRoute(app, context, 'createReport', async ({ session, input }) => {
    await consumeRateLimit(context, 'reportsPerDay', session.userId);
    const snapshot = await findSubjectSnapshot(context, session, input);
    if (!snapshot) {
      throw createFieldError(
        'not_found',
        'subjectId',
        `expected a visible ${input.subjectKind}`,
      );
    }
    const columns = {
      subject_id: input.subjectId,
      reporter_id: session.userId,
      subject_kind: input.subjectKind,
      subject_snapshot: snapshot,
      reason: input.reason,
      comment: input.comment,
      created_at: getDate(context.clock),
      expires_at: getDate(context.clock, REPORT_LIFETIME_MS),
    };
    await runSessionTransaction(context, session, [], transaction =>
      transaction
        .insertInto('reports')
        .values(columns)
        .onConflict(conflict =>
          conflict.columns(['subject_id', 'reporter_id']).doUpdateSet(columns),
        )
        .execute(),
    );
  });
}
