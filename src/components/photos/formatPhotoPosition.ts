import { t } from '../../i18n';

/** "Photo 2 of 3", or "Photo" when `total` is 1. */
export function formatPhotoPosition(index: number, total: number): string {
  return total > 1
    ? t('photos.position', { position: index + 1, total })
    : t('photos.photo');
}
