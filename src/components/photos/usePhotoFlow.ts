import { useMainNavigation } from '../../hooks/useMainNavigation';
import type { PhotoDraft } from '../../services/features/photos/photoRenderer';
import { assertDefined } from '../../services/infrastructure/runtime/errors';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import type { TimelineRef } from '../../services/messaging/model/types';

export type PhotoSource = 'camera' | 'vault' | 'gallery';

/** A source to open, vault photos to start from, or the drafts of an earlier flow. */
export type PhotoFlowInput =
  | { readonly source: PhotoSource }
  | { readonly vaultRefs: readonly AttachmentRef[] }
  | { readonly drafts: readonly PhotoDraft[] };

export interface PhotoFlowRequest {
  readonly input: PhotoFlowInput;
  readonly title: string;
  readonly submitLabel: string;
  /** Defaults to `MAX_PHOTO_COUNT`. */
  readonly maxCount?: number;
  /** When undefined, the review has no caption field. */
  readonly initialCaption?: string;
  /** The timeline whose draft the caption is. The review shows that draft's notices. */
  readonly draftTimeline?: TimelineRef;
  onCaptionChange?(caption: string): void;
  /** When this resolves to false, the review stays open and `onSubmit` is not called. */
  confirmSubmission?(caption: string): Promise<boolean>;
  /** When this throws or rejects, the review stays open and shows the error. */
  onSubmit(drafts: readonly PhotoDraft[], caption: string): unknown;
  /** Called after the flow's screen has closed. */
  onDidSubmit?(): void;
}

/** Navigation params hold only an empty object as the key, so no photo or caption enters the navigation state. */
const requests = new WeakMap<object, PhotoFlowRequest>();

export function getPhotoFlowRequest(requestKey: object): PhotoFlowRequest {
  return assertDefined(
    requests.get(requestKey),
    'photo flow request of requestKey',
  );
}

/** Returns the function that opens capture or selection, then review and editing. The flow stores nothing itself. */
export function usePhotoFlow(): (request: PhotoFlowRequest) => void {
  const navigation = useMainNavigation();
  return request => {
    const requestKey = {};
    requests.set(requestKey, request);
    navigation.push('PhotoFlow', { requestKey });
  };
}
