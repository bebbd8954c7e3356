import type { Session } from '../../../bootstrap/createSession';
import { assertDefined } from '../../infrastructure/runtime/errors';
import { listPhotoRefs } from '../../messaging/attachments/attachmentRef';
import { getMainTimeline } from '../../messaging/timeline/timelineStore';
import type { EncodedPhoto, PhotoDraft } from '../photos/photoRenderer';
import type { CaseFormValues } from './caseForm';
import type { CaseCard, CaseRef } from './caseStore';
import { getCaseView } from './caseView';

/** `missingCount` counts photos that are not on this device: not downloaded, or deleted from the vault. */
async function readCasePhotos(
  { media }: Session,
  card: CaseCard,
): Promise<{ photos: EncodedPhoto[]; missingCount: number }> {
  const results = await Promise.allSettled(
    listPhotoRefs(card, card.content.photos).map(media.readPhoto),
  );
  const photos = results.flatMap(result =>
    result.status === 'fulfilled' ? result.value : [],
  );
  return { photos, missingCount: card.content.photos.length - photos.length };
}

/** Queues a copy of the card, which joins the existing thread, for members who joined later. */
export async function shareCaseAgain(
  session: Session,
  ref: CaseRef,
): Promise<{ missingCount: number }> {
  const { caseId, authorId, status, card } = getCaseView(session, ref);
  const sourceCard = assertDefined(card, `card of caseId=${caseId}`);
  const { details, isSecondOpinion } = sourceCard.content;
  const { photos, missingCount } = await readCasePhotos(session, sourceCard);
  await session.media.sendContentWithPhotos(
    getMainTimeline(ref.conversationId),
    {
      kind: 'case',
      details,
      isSecondOpinion,
      sharedCase: { caseId, authorId, isResolved: status === 'resolved' },
    },
    photos,
  );
  return { missingCount };
}

/** The editable copy of a case, without its patient reference and replies. Null when there is no card. */
export async function prepareSecondOpinion(session: Session, ref: CaseRef) {
  const { card } = getCaseView(session, ref);
  if (!card) {
    return null;
  }
  const { details } = card.content;
  const { photos, missingCount } = await readCasePhotos(session, card);
  const photoDrafts: PhotoDraft[] = [];
  // One at a time, because each takes up to 16 MB as pixels.
  for (const { jpeg } of photos) {
    photoDrafts.push(await session.media.renderDraft(jpeg));
  }
  const values: CaseFormValues = {
    ...details,
    patientReference: '',
    tags: details.tags.join(', '),
  };
  return {
    values,
    photoDrafts,
    missingCount,
    patientReference: details.patientReference,
  };
}
