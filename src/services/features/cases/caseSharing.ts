import { assertDefined } from '../../infrastructure/runtime/errors';
import { listAttachmentRefs } from '../../messaging/attachments/attachmentRef';
import { getMainTimeline } from '../../messaging/model/refs';
import type { createMedia } from '../photos/media';
import {
  applyConsent,
  type EncodedPhoto,
  type PhotoDraft,
} from '../photos/photoRenderer';
import { getCaseFormValues } from './caseCorrections';
import type { CaseFormValues } from './caseForm';
import type { CaseServices } from './caseServices';
import type { CaseMessage, CaseRef } from './caseStore';
import { getCaseView } from './caseView';

type SharingServices = Parameters<typeof getCaseView>[0] & {
  readonly media: Pick<
    ReturnType<typeof createMedia>,
    'readPhoto' | 'renderDraft' | 'sendContentWithPhotos'
  >;
};

/** `missingCount` counts photos that are not on this device: not downloaded, or deleted from the vault. */
async function readCasePhotos(
  { media }: SharingServices,
  caseMessage: CaseMessage,
): Promise<{ photos: EncodedPhoto[]; missingCount: number }> {
  const results = await Promise.allSettled(
    listAttachmentRefs(caseMessage, caseMessage.content.photos).map(
      media.readPhoto,
    ),
  );
  const photos = results.flatMap(result =>
    result.status === 'fulfilled' ? result.value : [],
  );
  return {
    photos,
    missingCount: caseMessage.content.photos.length - photos.length,
  };
}

/** Queues a copy of the `case` payload, which joins the existing thread, for members who joined later or have a gap. */
export async function shareCaseAgain(
  services: SharingServices,
  ref: CaseRef,
): Promise<{ missingCount: number }> {
  const { caseId, authorId, status, caseMessage } = getCaseView(services, ref);
  const sourceMessage = assertDefined(caseMessage, `card of caseId=${caseId}`);
  const { details, isSecondOpinion } = sourceMessage.content;
  const { photos, missingCount } = await readCasePhotos(
    services,
    sourceMessage,
  );
  await services.media.sendContentWithPhotos(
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

/** The editable copy of a case, without its patient reference and replies. Null when there is no `case` message. */
export async function prepareSecondOpinion(
  services: SharingServices & Pick<CaseServices, 'gaps'>,
  ref: CaseRef,
) {
  const { conversationId, caseId, caseMessage } = getCaseView(services, ref);
  if (!caseMessage) {
    return null;
  }
  const { details } = caseMessage.content;
  const { photos, missingCount } = await readCasePhotos(services, caseMessage);
  const photoDrafts: PhotoDraft[] = [];
  // One at a time, because each takes up to 16 MB as pixels.
  for (const { jpeg, hasConsent } of photos) {
    photoDrafts.push(
      applyConsent(await services.media.renderDraft(jpeg), hasConsent),
    );
  }
  const values: CaseFormValues = {
    ...getCaseFormValues(details),
    patientReference: '',
  };
  return {
    values,
    photoDrafts,
    missingCount,
    isOutOfDate: services.gaps.isEntryOutOfDate(caseMessage),
    patientReference: details.patientReference,
    source: { conversationId, caseId, sourceMessageId: caseMessage.messageId },
  };
}

export type SecondOpinion = NonNullable<
  Awaited<ReturnType<typeof prepareSecondOpinion>>
>;
