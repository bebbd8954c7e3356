import { MAX_PINNED_MESSAGE_COUNT } from '@wardline/protocol';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import FileOutput from 'lucide-react-native/icons/file-output';
import Forward from 'lucide-react-native/icons/forward';
import Info from 'lucide-react-native/icons/info';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { saveOrShowError } from '../../hooks/errorToasts';
import { t } from '../../i18n';
import {
  canMarkHelpful,
  isMarkedHelpful,
  setHelpfulMark,
} from '../../services/features/communities/helpfulMarks';
import { listCaseActions } from '../../services/features/cases/caseView';
import { findPostTarget } from '../../services/features/cases/referrals';
import {
  isPinnedListFull,
  listPinnedMessages,
  pinMessage,
} from '../../services/features/pinnedMessages/pinnedMessages';
import type { MessageEntry } from '../../services/messaging/model/types';
import { type IconComponent, showToast } from '../../ui';
import type { MessageHandlers } from './messageHandlers';

export interface MenuActionContext {
  readonly message: MessageEntry;
  readonly session: ScreenSession;
  readonly handlers: MessageHandlers;
}

export interface MenuAction {
  readonly name: string;
  readonly icon: IconComponent;
  readonly isDestructive?: boolean;
  getLabel(): string;
  /** Runs in a live query. */
  isAvailable(context: MenuActionContext): boolean;
  runAction(context: MenuActionContext): void;
}

function canCorrectMessage({ message, session }: MenuActionContext): boolean {
  const { conversationId, content } = message;
  if (content.kind === 'case') {
    const ref = { conversationId, caseId: content.caseId };
    return listCaseActions(session, ref).includes('correct');
  }
  // A forwarded text is attributed to its first author, so it only follows their corrections.
  return (
    !session.forwarder.isVerbatimCopy(message) &&
    session.composer.canApplyAction(message, 'edit')
  );
}

/** Whether a reply, reaction, correction or `pin` payload can be sent for the message. */
export function canActOnMessage({
  message,
  session,
  handlers,
}: MenuActionContext): boolean {
  return (
    handlers.canSend &&
    session.payloads.getPrimaryText(message.content) !== null &&
    !session.outbox.getItem(message)?.failure
  );
}

function createPinMessageAction(isPinned: boolean): MenuAction {
  return {
    name: isPinned ? 'pin' : 'unpin',
    getLabel: () =>
      isPinned ? t('pinnedMessages.pin') : t('pinnedMessages.unpin'),
    icon: isPinned ? Pin : PinOff,
    isAvailable(context) {
      const {
        session,
        message: { conversationId, messageId, caseId, forwardedFrom },
      } = context;
      return (
        canActOnMessage(context) &&
        // A pinned message's shared copies name no case, so it would appear without its patient reference.
        !(isPinned && (caseId || forwardedFrom?.caseName)) &&
        session.conversations.canManageConversation(
          conversationId,
          session.userId,
        ) &&
        listPinnedMessages(session, conversationId).some(
          pinned => pinned.messageId === messageId,
        ) !== isPinned
      );
    },
    runAction({ session, message: { conversationId, messageId } }) {
      if (isPinned && isPinnedListFull(session, conversationId)) {
        return showToast({
          tone: 'info',
          text: t('pinnedMessages.limitReached', {
            limit: MAX_PINNED_MESSAGE_COUNT,
          }),
        });
      }
      saveOrShowError(() =>
        isPinned
          ? pinMessage(session, { conversationId, messageId })
          : session.composer.sendAction(conversationId, {
              kind: 'pin',
              messageId,
              isPinned,
            }),
      );
    },
  };
}

function createHelpfulMarkAction(isHelpful: boolean): MenuAction {
  const name = isHelpful ? 'markHelpful' : 'unmarkHelpful';
  return {
    name,
    getLabel: () => t(`communities.${name}`),
    icon: isHelpful ? Lightbulb : LightbulbOff,
    isAvailable: context =>
      canMarkHelpful(context.session, context.message) &&
      canActOnMessage(context) &&
      isMarkedHelpful(context.session, context.message) !== isHelpful,
    runAction: ({ session, message }) =>
      saveOrShowError(() => setHelpfulMark(session, message, isHelpful)),
  };
}

/** The rows of the long-press menu, in order. They are also each message's accessibility actions. */
export const MENU_ACTIONS: readonly MenuAction[] = [
  {
    name: 'reply',
    getLabel: () => t('message.reply'),
    icon: Reply,
    isAvailable: context =>
      canActOnMessage(context) &&
      context.session.composer.getContentRestriction(
        context.message.conversationId,
      ) !== 'announcements_only',
    runAction: ({ message, handlers }) => handlers.startReply(message),
  },
  {
    name: 'postToOriginal',
    getLabel: () => t('secondOpinion.post'),
    icon: ClipboardPaste,
    isAvailable: ({ message, session }) => !!findPostTarget(session, message),
    runAction: ({ message, handlers }) =>
      handlers.openSheet('postToOriginal', message),
  },
  {
    name: 'forward',
    getLabel: () => t('forwarding.forward'),
    icon: Forward,
    isAvailable: ({ message, session }) =>
      session.getSessionPhase() !== 'replaced' &&
      session.forwarder.canForward(message),
    runAction: ({ message, handlers }) => handlers.startForward(message),
  },
  createHelpfulMarkAction(true),
  createHelpfulMarkAction(false),
  {
    name: 'copy',
    getLabel: () => t('message.copy'),
    icon: Copy,
    isAvailable: ({ message, session }) =>
      !!session.payloads.getPrimaryText(message.content),
    runAction({ message, session }) {
      session.platform.clipboard.copyText(
        session.payloads.getPrimaryText(message.content) ?? '',
      );
      showToast({ tone: 'success', text: t('message.copied') });
    },
  },
  {
    name: 'correct',
    getLabel: () => t('corrections.correct'),
    icon: Pencil,
    isAvailable: context =>
      canActOnMessage(context) && canCorrectMessage(context),
    runAction: ({ message, handlers }) =>
      handlers.openSheet('correction', message),
  },
  createPinMessageAction(true),
  createPinMessageAction(false),
  {
    name: 'info',
    getLabel: () => t('messageInfo.title'),
    icon: Info,
    isAvailable: ({ message, session }) =>
      session.delivery.hasReceipts(message),
    runAction: ({ message, handlers }) => handlers.openMessageInfo(message),
  },
  {
    name: 'select',
    getLabel: () => t('recordExport.select'),
    icon: FileOutput,
    isAvailable: ({ message, session }) =>
      session.getPolicy().isExportAllowed &&
      session.payloads.getPrimaryText(message.content) !== null,
    runAction: ({ message, handlers }) =>
      handlers.startSelection(message.messageId),
  },
  {
    name: 'delete',
    getLabel: () => t('message.deletion.delete'),
    icon: Trash,
    isDestructive: true,
    isAvailable: ({ message, session }) =>
      session.messageDeletion.listDeletionScopes(message).length > 0,
    runAction: ({ message, handlers }) =>
      handlers.openSheet('deletion', message),
  },
];
