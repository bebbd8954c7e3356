import { useEffect, useState } from 'react';
import { showErrorToast } from '../../hooks/errorToasts';
import { useSession } from '../../hooks/useServices';
import type { PhotoDraft } from '../../services/features/photos/photoRenderer';
import { assertDefined } from '../../services/infrastructure/runtime/errors';
import type { DraftFile } from '../../services/messaging/drafts/draftFiles';

const storedFiles = new WeakMap<PhotoDraft, DraftFile | undefined>();

/**
 * The photos of a form's draft: `initialDrafts` until the first change defines `files`. Only the edited photo is
 * stored, so a restored one cannot be uncovered.
 */
export function useDraftPhotos(
  files: readonly DraftFile[] | undefined,
  onFilesChange: (files: DraftFile[]) => void,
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
      draftFiles: readonly DraftFile[],
    ): Promise<void> {
      const restoredDrafts: PhotoDraft[] = [];
      for (const file of draftFiles) {
        try {
          const photoDraft = await media.renderDraft(
            assertDefined(
              await formDrafts.readDraftFile(file),
              `content of fileName=${file.fileName}`,
            ),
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
        onFilesChange(drafts.flatMap(draft => storedFiles.get(draft) ?? []));
      },
    );
  }

  /** `photoDrafts` is null while the stored photos are loading. */
  return { photoDrafts, savePhotoDrafts };
}
