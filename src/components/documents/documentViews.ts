import FileText from 'lucide-react-native/icons/file-text';
import { t } from '../../i18n';
import type { PayloadViews } from '../payloads/payloadView';
import { DocumentBody, getDocumentBubbleStyle } from './DocumentBody';
import { DocumentForm } from './DocumentForm';
import { documentTexts } from './documentTexts';

export const documentViews = {
  document: {
    ...documentTexts.document,
    Body: DocumentBody,
    isCard: false,
    getBubbleStyle: getDocumentBubbleStyle,
    previewIcon: FileText,
    form: {
      Page: DocumentForm,
      tile: {
        order: 0,
        icon: FileText,
        color: 'red',
        getLabel: () => t('documents.document'),
        isAvailable: () => true,
      },
    },
  },
} satisfies Partial<PayloadViews>;
