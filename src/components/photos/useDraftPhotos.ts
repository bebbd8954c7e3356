import { useEffect, useState } from 'react';
import { showErrorToast } from '../../hooks/errorToasts';
import { useSession } from '../../hooks/useServices';
import {
  applyConsent,
  type EncodedPhoto,
  type PhotoDraft,
} from '../../services/features/photos/photoRenderer';
import { assertDefined } from '../../services/infrastructure/runtime/errors';
import type { DraftFile } from '../../services/messaging/drafts/draftFiles';

type PhotoFile = DraftFile & Pick<EncodedPhoto, 'hasConsent'>;

const storedFiles = new WeakMap<PhotoDraft, DraftFile | undefined>();

/**
 * The photos of a form's draft: `initialDrafts` until the first change defines `files`. Only the edited photo is
 * stored, so a restored one cannot be uncovered.
 */
export function useDraftPhotos(
  files: readonly PhotoFile[] | undefined,
  onFilesChange: (files: PhotoFile[]) => void,
  initialDrafts: readonly PhotoDraft[] = [],
) {
  const { formDrafts, media } = useSession();
  const [initialFiles] = useState(files);
  const [photoDrafts, setPhotoDrafts] = useState<readonly PhotoDraft[] | null>(
    files ? null : initialDrafts,
  );

  useEffect(() => {
    // One at a time, because each takes up to 16 MB as pixels.
    async function restorePhotos(
      draftFiles: readonly PhotoFile[],
    ): Promise<void> {
      const restoredDrafts: PhotoDraft[] = [];
      for (const file of draftFiles) {
        try {
          const jpeg = assertDefined(
            await formDrafts.readDraftFile(file),
            `content of fileName=${file.fileName}`,
          );
          const photoDraft = applyConsent(
            await media.renderDraft(jpeg),
            file.hasConsent,
          );
          storedFiles.set(photoDraft, file);
          restoredDrafts.push(photoDraft);
        } catch (error) {
          showErrorToast(error);
        }
      }
      setPhotoDrafts(restoredDrafts);
    }
    if (initialFiles) {
      void restorePhotos(initialFiles);
    }
  }, [formDrafts, initialFiles, media]);

  function savePhotoDrafts(drafts: readonly PhotoDraft[]): Promise<void> {
    const newDrafts = drafts.filter(draft => !storedFiles.has(draft));
    return formDrafts.writeDraftFiles(
      newDrafts.map(draft => draft.photo.jpeg),
      newFiles => {
        newDrafts.forEach((draft, index) =>
          storedFiles.set(draft, newFiles[index]),
        );
        setPhotoDrafts(drafts);
        onFilesChange(
          drafts.flatMap(draft => {
            const file = storedFiles.get(draft);
            return file ? { ...file, hasConsent: draft.photo.hasConsent } : [];
          }),
        );
      },
    );
  }

  /** `photoDrafts` is null while the stored photos are loading. */
  return { photoDrafts, savePhotoDrafts };
}
