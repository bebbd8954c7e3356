import { t } from '../../i18n';
import type { PayloadTexts } from '../payloads/payloadText';

export const documentTexts = {
  document: {
    getPreview: ({ fileName, text }) =>
      text
        ? t('documents.previewWithCaption', { fileName, caption: text })
        : t('documents.preview', { fileName }),
    listSummaryLines: ({ fileName, text }) => [
      t('documents.summary', { fileName }),
      text,
    ],
    getDraftLabel: () => t('documents.document'),
  },
} satisfies Partial<PayloadTexts>;
