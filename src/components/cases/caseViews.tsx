import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import { t } from '../../i18n';
import { assertDefined } from '../../services/infrastructure/runtime/errors';
import type { ContentFormProps } from '../payloads/contentForm';
import type { BodyProps, PayloadViews } from '../payloads/payloadView';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { CaseBody } from './CaseBody';
import { CaseForm } from './CaseForm';
import { caseTexts } from './caseTexts';
import { ConclusionBody } from './ConclusionBody';
import { ConclusionForm } from './ConclusionForm';

function CaseMessageBody({
  message,
  accessibilityProps,
}: BodyProps<'case' | 'deleted'>) {
  return (
    <CaseBody
      conversationId={message.conversationId}
      caseId={assertDefined(message.content.caseId, 'content.caseId')}
      message={message}
      accessibilityProps={accessibilityProps}
    />
  );
}

function NewCaseForm({ timeline, onBack }: ContentFormProps) {
  return <CaseForm conversationId={timeline.conversationId} onBack={onBack} />;
}

export const caseViews = {
  ...caseTexts,
  case: {
    ...caseTexts.case,
    Body: CaseMessageBody,
    isCard: true,
    Thumbnail: PhotoThumbnail,
    form: {
      Page: NewCaseForm,
      tile: {
        order: 10,
        icon: ClipboardPlus,
        color: 'accent',
        getLabel: () => t('cases.case'),
        isAvailable: timeline => timeline.caseId === null,
      },
    },
  },
  deletedThreadStart: { Body: CaseMessageBody, isCard: true },
  conclusion: {
    ...caseTexts.conclusion,
    Body: ConclusionBody,
    isCard: true,
    form: { Page: ConclusionForm, tile: null },
  },
} satisfies Partial<PayloadViews>;
