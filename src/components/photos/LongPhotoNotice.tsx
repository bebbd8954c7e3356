import type { PhotoDrafts } from '../../hooks/usePhotoDrafts';
import { reviewText } from '../../i18n/photos';
import {
  isPhotoTooLong,
  listSplitCrops,
} from '../../services/features/photos/photoSplitting';
import { Notice } from '../../ui';

export function LongPhotoNotice({ flow }: { flow: PhotoDrafts }) {
  const draft = flow.drafts[flow.selectedIndex];
  if (!draft || !isPhotoTooLong(draft.photo)) {
    return null;
  }
  const crops = listSplitCrops(draft.photo, flow.remainingCount + 1);
  return crops.length > 1 ? (
    <Notice
      tone="warning"
      text={reviewText.tooLong}
      action={{
        label: reviewText.formatSplit(crops.length),
        onPress: () => flow.splitDraft(draft, crops),
      }}
    />
  ) : (
    <Notice tone="warning" text={reviewText.tooLongToSplit} />
  );
}
