import PenLine from 'lucide-react-native/icons/pen-line';
import Siren from 'lucide-react-native/icons/siren';
import type { ComponentProps } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import {
  Button,
  type ButtonProps,
  Card,
  FormPage,
  InlineError,
  Notice,
  Row,
} from '../../ui';
import { useCanSendUrgent } from '../urgency/useCanSendUrgent';
import { DraftNotices } from './DraftNotices';
import type { SendFormState } from './useSendForm';

interface SendFormPageProps extends Omit<
  ComponentProps<typeof FormPage>,
  'description' | 'footer'
> {
  form: SendFormState;
  /** Why the form cannot be sent. */
  validationError: string | false;
  submitAction: ButtonProps;
}

/** The page of a form that becomes one message: its recipient, fields, urgency, notices and send button. */
export function SendFormPage({
  form,
  validationError,
  submitAction,
  children,
  ...pageProps
}: SendFormPageProps) {
  const canSendUrgent = useCanSendUrgent(form.conversationId);
  const chatTitle = useLiveQuery(
    ({ names }) => names.getConversationTitle(form.conversationId),
    [form.conversationId],
  );
  return (
    <FormPage
      {...pageProps}
      description={t('caseForm.recipient', { chatTitle })}
      footer={
        <>
          <DraftNotices
            conversationId={form.conversationId}
            draft={form}
            isCompact
            onCancelUrgency={() => form.setIsUrgent(false)}
          />
          <InlineError text={validationError || form.errorText} />
          <Button {...submitAction} isLoading={form.isSending} />
        </>
      }
    >
      {form.isRestored && (
        <Notice
          icon={PenLine}
          text={t('drafts.restored')}
          action={{ label: t('drafts.discard'), onPress: form.discardDraft }}
        />
      )}
      {children}
      {canSendUrgent && (
        <Card hasMargin={false}>
          <Row
            icon={Siren}
            iconColor="amber"
            title={t('urgency.markUrgent')}
            subtitle={t('urgency.explanation')}
            control="switch"
            isChecked={form.isUrgent}
            onPress={() => form.setIsUrgent(!form.isUrgent)}
          />
        </Card>
      )}
    </FormPage>
  );
}
