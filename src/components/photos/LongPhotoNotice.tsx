import { t } from '../../i18n';
import {
  isPhotoTooLong,
  listSplitCrops,
} from '../../services/features/photos/photoSplitting';
import { Notice } from '../../ui';
import type { PhotoDrafts } from './usePhotoDrafts';

export function LongPhotoNotice({ flow }: { flow: PhotoDrafts }) {
  const draft = flow.drafts[flow.selectedIndex];
  if (!draft || !isPhotoTooLong(draft.photo)) {
    return null;
  }
  const crops = listSplitCrops(draft.photo, flow.remainingCount + 1);
  return crops.length > 1 ? (
    <Notice
      tone="warning"
      text={t('photoReview.tooLong')}
      action={{
        label: t('photoReview.split', { count: crops.length }),
        onPress: () => flow.splitDraft(draft, crops),
      }}
    />
  ) : (
    <Notice tone="warning" text={t('photoReview.tooLongToSplit')} />
  );
}
