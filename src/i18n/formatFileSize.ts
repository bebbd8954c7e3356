import { t } from '.';

/** In decimal units, as the phones' file managers show them. */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000
    ? t('documents.kilobytes', { size: kilobytes })
    : t('documents.megabytes', { size: Math.round(kilobytes / 100) / 10 });
}
