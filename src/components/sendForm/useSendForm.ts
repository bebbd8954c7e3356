import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { saveOrShowError, showErrorIfClosed } from '../../hooks/errorToasts';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useIdentifierReview } from '../../hooks/useIdentifierReview';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';
import { resolveMemberMentions } from '../../services/features/mentions/mentions';
import { getReadOnlyReason } from '../../services/messaging/conversations/sendRestriction';
import type { DraftRef } from '../../services/messaging/drafts/draftIndex';
import type { FormValues } from '../../services/messaging/drafts/formDrafts';
import type { TimelineRef } from '../../services/messaging/model/types';
import type { ContentKind } from '../../services/messaging/payloads/payloadDefinition';
import type { SendOptions } from '../../services/messaging/sending/composer';
import { type ConfirmationOptions, useConfirmation } from '../../ui';

interface SendFormOptions<Values> {
  readonly timeline: TimelineRef;
  /** Names the stored draft. */
  readonly formName: ContentKind | 'secondOpinion';
  /** The message that the form copies. The draft is listed in its conversation, and deleted with it. */
  readonly source?: Omit<DraftRef, 'formName'>;
  readonly initialValues: Values;
  /** What the user has written, the most descriptive text first. */
  readonly listTexts: (values: Values) => readonly string[];
  readonly discardConfirmation: ConfirmationOptions;
  /** By default the screen returns to `timeline`, which shows the message. */
  readonly onDidSend?: () => void;
}

/** For a screen whose form becomes one message. It owns the form's draft, urgency and mentions. */
export function useSendForm<Values extends FormValues>({
  timeline: { conversationId, caseId },
  formName,
  source,
  initialValues,
  listTexts,
  discardConfirmation,
  onDidSend,
}: SendFormOptions<Values>) {
  const session = useSession();
  const { composer, drafts, formDrafts, scheduler } = session;
  const navigation = useMainNavigation();
  const isFocused = useIsFocused();
  const requestConfirmation = useConfirmation();
  const reviewIdentifiers = useIdentifierReview();
  const timeline = { conversationId, caseId };
  const draftRef = { ...timeline, ...source, formName };
  const { values, updateValues, hasInput, isRestored, hasSaveFailed } =
    useFormDraft<Values & { isUrgent: boolean }>({
      draftRef,
      listTexts,
      getInitialValues: storedValues => ({
        ...initialValues,
        ...storedValues,
        isUrgent: storedValues?.isUrgent || drafts.getDraft(timeline).isUrgent,
      }),
    });
  const { isUrgent } = values;
  const mentionedUserIds = resolveMemberMentions(
    session,
    conversationId,
    listTexts(values).join('\n'),
  );
  const [isSending, setIsSending] = useState(false);
  const [sentMessageId, setSentMessageId] = useState<string | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  // State would not stop a second call before the next render.
  const hasStarted = useRef(false);

  const removeDraft = () => formDrafts.setFormDraft(draftRef, null);

  // A restored draft stays stored when the user leaves, until `discardDraft`.
  useDiscardGuard(
    hasInput && (!isRestored || hasSaveFailed) && sentMessageId === null,
    discardConfirmation,
    () => saveOrShowError(removeDraft),
  );

  // An effect, so that the guard is off when the screen closes.
  const closeScreen = useEffectEvent((messageId: string) =>
    onDidSend
      ? onDidSend()
      : navigation.popTo('Conversation', { conversationId, caseId, messageId }),
  );
  useEffect(() => {
    if (isFocused && sentMessageId !== null) {
      closeScreen(sentMessageId);
    }
  }, [isFocused, sentMessageId]);

  function handleQueue(): void {
    removeDraft();
    // The composer's urgency flag is consumed by this message, unless the composer's draft still has text.
    if (drafts.getDraft(timeline).text === '') {
      drafts.updateDraft(timeline, { isUrgent: false });
    }
  }

  /** `queueMessage` gives the message id. `otherTexts` are sent with it, but are not fields of the form. */
  async function submitForm(
    queueMessage: (options: SendOptions) => string | Promise<string>,
    otherTexts: readonly string[] = [],
  ): Promise<void> {
    if (
      session.conversations.isCommunity(conversationId) &&
      !(await reviewIdentifiers(conversationId, [
        ...listTexts(values),
        ...otherTexts,
      ]))
    ) {
      return;
    }
    const readOnlyReason = getReadOnlyReason(
      composer.getContentRestriction(conversationId),
    );
    if (readOnlyReason) {
      return setErrorText(t(`composer.readOnlyReasons.${readOnlyReason}`));
    }
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    setErrorText(null);
    setIsSending(true);
    try {
      const messageId = await queueMessage({
        isUrgent,
        mentionedUserIds,
        onQueue: handleQueue,
      });
      // Sending and navigating each render two screens, which is too much for one task.
      await scheduler.yieldToEventLoop();
      setSentMessageId(messageId);
    } catch (error) {
      scheduler.reportUnexpectedError(error);
      showErrorIfClosed(navigation, error);
      setErrorText(getErrorText(error));
      setIsSending(false);
      hasStarted.current = false;
    }
  }

  async function discardDraft(): Promise<void> {
    if (
      await requestConfirmation({ ...discardConfirmation, isDestructive: true })
    ) {
      saveOrShowError(() => {
        removeDraft();
        navigation.goBack();
      });
    }
  }

  return {
    values,
    updateValues,
    submitForm,
    /** For `SendFormPage`. */
    form: {
      conversationId,
      isUrgent,
      mentionedUserIds,
      isRestored,
      isSending,
      errorText:
        errorText ?? (hasSaveFailed ? t('composer.draftNotSaved') : null),
      discardDraft,
      setIsUrgent: (isMarked: boolean) =>
        updateValues({ ...values, isUrgent: isMarked }),
    },
  };
}

export type SendFormState = ReturnType<typeof useSendForm>['form'];
