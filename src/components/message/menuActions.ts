import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import Reply from 'lucide-react-native/icons/reply';
import { messageText } from '../../i18n/conversation';
import { messageInfoText } from '../../i18n/messageInfo';
import type { Session } from '../../services/session';
import { getPrimaryText } from '../../services/timeline/messageContent';
import type { MessageEntry } from '../../services/timeline/types';
import { type IconComponent, showToast } from '../../ui';
import type { MessageHandlers } from './messageHandlers';

export interface MenuActionContext {
  readonly message: MessageEntry;
  readonly session: Session;
  readonly handlers: MessageHandlers;
}

export interface MenuAction {
  readonly name: string;
  readonly label: string;
  readonly icon: IconComponent;
  readonly isDestructive?: boolean;
  /** Runs in a live query. */
  isAvailable(context: MenuActionContext): boolean;
  runAction(context: MenuActionContext): void;
}

/** The rows of the long-press menu, in order. They are also each message's accessibility actions. */
export const MENU_ACTIONS: readonly MenuAction[] = [
  {
    name: 'reply',
    label: messageText.reply,
    icon: Reply,
    isAvailable: ({ message, session, handlers }) =>
      handlers.canSend &&
      getPrimaryText(message.content) !== null &&
      !session.outbox.getItem(message)?.failure,
    runAction: ({ message, handlers }) => handlers.startReply(message),
  },
  {
    name: 'copy',
    label: messageText.copy,
    icon: Copy,
    isAvailable: ({ message }) => !!getPrimaryText(message.content),
    runAction({ message, session }) {
      session.platform.clipboard.copyText(
        getPrimaryText(message.content) ?? '',
      );
      showToast({ tone: 'success', text: messageText.copied });
    },
  },
  {
    name: 'info',
    label: messageInfoText.title,
    icon: Info,
    isAvailable: ({ message, session }) =>
      session.delivery.hasReceipts(message),
    runAction: ({ message, handlers }) => handlers.openMessageInfo(message),
  },
];
