import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { PhotoEdit } from '../../services/features/photos/photoEdits';
import {
  applyConsent,
  ImageDecodeError,
  type PhotoDraft,
} from '../../services/features/photos/photoRenderer';
import type { AttachmentRef } from '../../services/messaging/attachments/attachmentRef';
import type { PhotoFlowInput, PhotoSource } from './usePhotoFlow';

/** In `review` with no draft and no error, the user has cancelled. */
export type PhotoFlowStep =
  | 'loading'
  | 'camera'
  | 'vault'
  | 'cameraDenied'
  | 'galleryDenied'
  | 'review'
  | 'editor';

/** By `PhotoDraft.source`, which edits keep. */
const vaultRefs = new WeakMap<Uint8Array, AttachmentRef | undefined>();
export const getVaultRef = (draft: PhotoDraft) => vaultRefs.get(draft.source);

/** The photos of one flow, and the steps that add to them. */
export function usePhotoDrafts(input: PhotoFlowInput, maxCount: number) {
  const { media, platform, scheduler } = useSession();
  const [drafts, setDrafts] = useState('drafts' in input ? input.drafts : []);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [step, setStep] = useState<PhotoFlowStep>(
    'drafts' in input ? 'review' : 'loading',
  );
  const [errorText, setErrorText] = useState<string | null>(null);
  const remainingCount = maxCount - drafts.length;

  async function runLoadingStep(getNextStep: () => Promise<PhotoFlowStep>) {
    setErrorText(null);
    setStep('loading');
    try {
      setStep(await getNextStep());
    } catch (error) {
      scheduler.reportUnexpectedError(error);
      setErrorText(t('photoReview.importFailed'));
      setStep('review');
    }
  }

  /** Decodes one file at a time, because each takes up to 16 MB as pixels. */
  async function importFiles(files: readonly Uint8Array[]) {
    let invalidCount = 0;
    for (const file of files.slice(0, remainingCount)) {
      try {
        const vaultRef = vaultRefs.get(file);
        const draft = applyConsent(
          await media.renderDraft(file),
          vaultRef && media.getPhoto(vaultRef)?.hasConsent,
        );
        setDrafts(previousDrafts => [...previousDrafts, draft]);
        setSelectedIndex(drafts.length);
      } catch (error) {
        if (!(error instanceof ImageDecodeError)) {
          throw error;
        }
        setErrorText(t('photoReview.notImages', { count: ++invalidCount }));
      }
    }
    return 'review' as const;
  }

  const openSource = (source: PhotoSource) =>
    runLoadingStep(async () => {
      if (source === 'vault') {
        return 'vault';
      }
      if (source === 'camera') {
        const status = await platform.camera.requestPermission();
        return status === 'granted' ? 'camera' : 'cameraDenied';
      }
      const result = await platform.photoPicker.pickPhotos(remainingCount);
      return result.status === 'denied'
        ? 'galleryDenied'
        : importFiles(result.status === 'picked' ? result.files : []);
    });

  const addVaultPhotos = (refs: readonly AttachmentRef[]) =>
    runLoadingStep(async () => {
      const photos = await Promise.all(refs.map(media.readPhoto));
      photos.forEach(({ jpeg }, index) => vaultRefs.set(jpeg, refs[index]));
      return importFiles(photos.map(({ jpeg }) => jpeg));
    });

  const openInput = useEffectEvent(() => {
    if ('source' in input) {
      openSource(input.source);
    } else if ('vaultRefs' in input) {
      addVaultPhotos(input.vaultRefs);
    }
  });
  useEffect(() => openInput(), []);

  return {
    drafts,
    selectedIndex,
    remainingCount,
    step,
    errorText,
    setStep,
    setErrorText,
    setSelectedIndex,
    openSource,
    addVaultPhotos,
    getVaultRef,
    addCapture: (file: Uint8Array) => runLoadingStep(() => importFiles([file])),

    /** Applies to the current drafts only, so a photo that is added later needs its own consent. */
    setConsent(hasConsent: boolean): void {
      setDrafts(drafts.map(draft => applyConsent(draft, hasConsent)));
    },

    replaceSelectedDraft(editedDraft: PhotoDraft): void {
      setDrafts(
        drafts.map((draft, index) =>
          index === selectedIndex
            ? applyConsent(editedDraft, draft.photo.hasConsent)
            : draft,
        ),
      );
      setStep('review');
    },

    /** Replaces `draft` with one part for each of `crops`. Every part keeps the draft's edits and consent. */
    splitDraft: (draft: PhotoDraft, crops: readonly PhotoEdit[]) =>
      runLoadingStep(async () => {
        const parts: PhotoDraft[] = [];
        for (const crop of crops) {
          parts.push(
            applyConsent(
              await media.renderDraft(draft.source, [...draft.edits, crop]),
              draft.photo.hasConsent,
            ),
          );
        }
        setDrafts(drafts.flatMap(other => (other === draft ? parts : other)));
        return 'review';
      }),

    removeSelectedDraft(): void {
      setDrafts(drafts.filter((_draft, index) => index !== selectedIndex));
      setSelectedIndex(Math.max(0, selectedIndex - 1));
    },
  };
}

export type PhotoDrafts = ReturnType<typeof usePhotoDrafts>;
