import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { composerText } from '../i18n/conversation';
import { getErrorText } from '../i18n/errors';
import { getReadOnlyReason } from '../services/messaging/sendRestriction';
import type { TimelineRef } from '../services/timeline/types';
import type { ConfirmationOptions } from '../ui';
import { showErrorIfClosed } from './errorToasts';
import { useDiscardGuard } from './useDiscardGuard';
import { useMainNavigation } from './useMainNavigation';
import { useSession } from './useServices';

interface SendFormOptions {
  readonly timeline: TimelineRef;
  readonly hasInput: boolean;
  readonly discardConfirmation: ConfirmationOptions;
  /** By default the screen returns to `timeline`, which shows the message. */
  readonly onDidSend?: () => void;
}

/** For a screen whose form becomes one message. The screen stays, with its input, until that message is queued. */
export function useSendForm({
  timeline: { conversationId, caseId },
  hasInput,
  discardConfirmation,
  onDidSend,
}: SendFormOptions) {
  const { composer, scheduler } = useSession();
  const navigation = useMainNavigation();
  const isFocused = useIsFocused();
  const [isSending, setIsSending] = useState(false);
  const [sentMessageId, setSentMessageId] = useState<string | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  // State would not stop the second press of a double tap.
  const hasStarted = useRef(false);

  useDiscardGuard(hasInput && sentMessageId === null, discardConfirmation);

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

  /** `queueMessage` gives the message id. */
  async function submitForm(
    queueMessage: () => string | Promise<string>,
  ): Promise<void> {
    const readOnlyReason = getReadOnlyReason(
      composer.getSendRestriction(conversationId),
    );
    if (readOnlyReason) {
      return setErrorText(composerText.readOnlyReasons[readOnlyReason]);
    }
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    setErrorText(null);
    setIsSending(true);
    try {
      setSentMessageId(await queueMessage());
    } catch (error) {
      scheduler.reportUnexpectedError(error);
      showErrorIfClosed(navigation, error);
      setErrorText(getErrorText(error));
      setIsSending(false);
      hasStarted.current = false;
    }
  }

  return { isSending, errorText, submitForm };
}
