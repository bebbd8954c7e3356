import { t } from '../../i18n';
import type { PayloadTexts } from '../payloads/payloadText';

export const photoTexts = {
  photo: {
    getPreview: ({ text, photos }) =>
      text
        ? t('photos.previewWithCaption', {
            count: photos.length,
            caption: text,
          })
        : t('photos.preview', { count: photos.length }),
    listSummaryLines: summary => [summary.text],
  },
} satisfies Partial<PayloadTexts>;
