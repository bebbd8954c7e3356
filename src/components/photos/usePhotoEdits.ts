import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useServices';
import {
  isGeometryEdit,
  type PhotoEdit,
} from '../../services/features/photos/photoEdits';
import type { PhotoDraft } from '../../services/features/photos/photoRenderer';

/** Edits are accepted at once and rendered in the background. `draft` is the latest result: exactly what would be sent. */
export function usePhotoEdits(initialDraft: PhotoDraft) {
  const { media, scheduler } = useSession();
  const [draft, setDraft] = useState(initialDraft);
  const [edits, setEdits] = useState(initialDraft.edits);
  const [hasFailed, setHasFailed] = useState(false);
  const [runExclusively] = useState(() => pLimit(1));

  const listChangedEdits = (otherEdits: readonly PhotoEdit[]) => [
    ...edits.filter(edit => !otherEdits.includes(edit)),
    ...otherEdits.filter(edit => !edits.includes(edit)),
  ];
  const unrenderedEdits = listChangedEdits(draft.edits);
  const isRendering = unrenderedEdits.length > 0;

  useEffect(() => {
    let isCurrent = isRendering;
    runExclusively(() =>
      isCurrent ? media.renderDraft(draft.source, edits) : draft,
    ).then(
      renderedDraft => isCurrent && setDraft(renderedDraft),
      (error: unknown) => {
        scheduler.reportUnexpectedError(error);
        setEdits(draft.edits);
        setHasFailed(true);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [draft, edits, isRendering, media, runExclusively, scheduler]);

  return {
    draft,
    isRendering,
    hasFailed,
    /** Accepted, and not in `draft` yet. */
    pendingEdits: unrenderedEdits.filter(edit => edits.includes(edit)),
    /** While true, positions on the displayed image do not correspond to positions in the result. */
    isGeometryPending: unrenderedEdits.some(isGeometryEdit),
    hasChanges: listChangedEdits(initialDraft.edits).length > 0,
    canUndo: edits.length > 0,
    undoEdit: () => setEdits(previousEdits => previousEdits.slice(0, -1)),

    addEdit(edit: PhotoEdit): void {
      setHasFailed(false);
      setEdits(previousEdits => [...previousEdits, edit]);
    },
  };
}
