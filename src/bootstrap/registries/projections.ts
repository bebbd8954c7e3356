import { createReferralPreviewProjection } from '../../services/features/cases/referrals';
import { createObsoleteItemProjection } from '../../services/messaging/inbox/actionOutcome';
import type { Projection } from '../../services/messaging/timeline/projections';
import type { Session } from '../session';

/** Every change to a timeline updates these, in this order, inside its transaction. */
export function listProjections(session: Session): Projection[] {
  return [
    // First, because retention reads whether a thread is open.
    session.cases.projection,
    session.unread.projection,
    session.ownWatermarks.projection,
    session.deferredPayloads.projection,
    session.conversationActivity.projection,
    session.chatList.projection,
    session.conversationPreviews.projection,
    createReferralPreviewProjection(session),
    session.delivery.projection,
    session.sentActionProjection,
    session.expiryProjection,
    session.attachments.projection,
    session.forwarder.projection,
    session.media.projection,
    session.documents.projection,
    session.voiceNotes.index.projection,
    session.textPages.projection,
    session.keyMismatchProjection,
    session.urgency.projection,
    session.tasks.projection,
    session.tasks.announcementProjection,
    session.tasks.deletionProjection,
    session.handovers.projection,
    session.handovers.announcementProjection,
    session.notifications.projection,
    session.statefulEntries.projection,
    session.sharedState.projection,
    session.libraryProjection,
    createObsoleteItemProjection(session),
  ];
}
