import type { CaseDetails } from '@wardline/protocol';
import { EMPTY_CASE_FORM } from '../../src/services/features/cases/caseForm';
import type { CaseRef } from '../../src/services/features/cases/caseStore';
import type { EncodedPhoto } from '../../src/services/features/photos/photoRenderer';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import type { HeadlessDevice } from './headlessDevice';

/** Works offline. Resolves once the `case` payload is in the outbox. */
export async function queueCase(
  device: HeadlessDevice,
  conversationId: string,
  details: Partial<CaseDetails> & Pick<CaseDetails, 'title'>,
  photos: readonly EncodedPhoto[] = [],
): Promise<CaseRef> {
  const caseId = await device.session.media.sendContentWithPhotos(
    getMainTimeline(conversationId),
    { kind: 'case', details: { ...EMPTY_CASE_FORM, tags: [], ...details } },
    photos,
  );
  return { conversationId, caseId };
}
