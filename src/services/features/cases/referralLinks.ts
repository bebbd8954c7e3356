import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { CONTENT_BY_ID } from '../../messaging/model/partitioning';
import { getTimelineId } from '../../messaging/model/refs';
import type { ThreadRef } from '../../messaging/timeline/threadDirectory';

export const referralLinksTables = {
  originalCase: defineTable<ThreadRef>({
    name: 'originalCase',
    version: 1,
    scope: 'history',
    partitioning: CONTENT_BY_ID,
  }),
  caseReferrals: defineTable<readonly ThreadRef[]>({
    name: 'caseReferrals',
    version: 1,
    scope: 'history',
    partitioning: CONTENT_BY_ID,
    defaultValue: [],
  }),
};

/** Links each second opinion to its original case. Only the asker's device has the link. */
export function createReferralLinks({ store }: Pick<SessionContext, 'store'>) {
  const originals = store.openTable(referralLinksTables.originalCase);
  const referrals = store.openTable(referralLinksTables.caseReferrals);
  const listReferrals = (original: ThreadRef) =>
    referrals.get(getTimelineId(original));

  return {
    /** Oldest first, deleted ones included. */
    listReferrals,
    findOriginalCase: (referral: ThreadRef) =>
      originals.get(getTimelineId(referral)),

    /** Call in the transaction that queues the referral. */
    linkReferral(original: ThreadRef, referral: ThreadRef): void {
      originals.set(getTimelineId(referral), original);
      referrals.set(getTimelineId(original), [
        ...listReferrals(original),
        referral,
      ]);
    },
  };
}
