import { useCallback, useMemo, useRef, useState } from 'react';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type {
  MessageRef,
  TimelineRef,
} from '../../services/messaging/model/types';
import { showToast } from '../../ui';
import type { ComposerHandle } from '../composer/Composer';
import type {
  MenuTarget,
  MessageHandlers,
  SheetTarget,
} from '../message/messageHandlers';
import type { MessageListHandle } from './MessageList';

/** Connects the rows to the screen's one list, composer, menu and sheets. */
export function useMessageHandlers(
  timeline: TimelineRef,
  canSend: boolean,
  startSelection: MessageHandlers['startSelection'],
) {
  const { timelineReader } = useSession();
  const navigation = useMainNavigation();
  const listRef = useRef<MessageListHandle>(null);
  const composerRef = useRef<ComposerHandle>(null);
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);
  const [sheetTarget, setSheetTarget] = useState<SheetTarget | null>(null);
  const [failedMessageRef, setFailedMessageRef] = useState<MessageRef | null>(
    null,
  );

  const showMessage = useCallback(
    (messageId: string) => {
      const { conversationId } = timeline;
      const message = timelineReader.getMessage({ conversationId, messageId });
      if (!message) {
        showToast({ tone: 'info', text: t('message.originalUnavailable') });
      } else if (message.caseId === timeline.caseId) {
        listRef.current?.showMessage(messageId);
      } else {
        navigation.push('Conversation', {
          conversationId,
          caseId: message.caseId,
          messageId,
        });
      }
    },
    [navigation, timeline, timelineReader],
  );

  const openSheet = useCallback<MessageHandlers['openSheet']>(
    (kind, { conversationId, messageId }) => {
      const ref = { conversationId, messageId };
      const content = timelineReader.getMessage(ref)?.content;
      // The fields of a case need a whole screen.
      if (kind === 'correction' && content?.kind === 'case') {
        const { caseId } = content;
        navigation.navigate('CaseCorrection', { conversationId, caseId });
      } else {
        setSheetTarget({ kind, ...ref });
      }
    },
    [navigation, timelineReader],
  );

  const handlers = useMemo(
    (): MessageHandlers => ({
      canSend,
      showMessage,
      startReply: message => composerRef.current?.startReply(message),
      startSelection,
      openMenu: setMenuTarget,
      openSheet,
      startForward: ({ conversationId, messageId }) =>
        navigation.navigate('Forward', { conversationId, messageId }),
      openMessageInfo: ({ conversationId, messageId }) =>
        navigation.navigate('MessageInfo', { conversationId, messageId }),
      openFailureSheet: setFailedMessageRef,
    }),
    [canSend, navigation, openSheet, showMessage, startSelection],
  );

  return {
    handlers,
    listRef,
    composerRef,
    menuTarget,
    sheetTarget,
    failedMessageRef,
    closeMenu: useCallback(() => setMenuTarget(null), []),
    closeSheet: () => setSheetTarget(null),
    closeFailureSheet: useCallback(() => setFailedMessageRef(null), []),
  };
}
