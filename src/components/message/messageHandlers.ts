import type { LayoutRectangle } from 'react-native';
import type {
  MessageEntry,
  MessageRef,
} from '../../services/messaging/model/types';
import type { MessageRowData } from '../../services/messaging/timelineView/timelineRows';

export interface MenuTarget {
  readonly row: MessageRowData;
  /** The bubble's frame in the window. */
  readonly frame: LayoutRectangle;
}

export type SheetKind =
  'correction' | 'revisions' | 'reactions' | 'deletion' | 'postToOriginal';

export interface SheetTarget extends MessageRef {
  readonly kind: SheetKind;
}

/**
 * The callbacks that a screen provides to its rows. A new object renders every row again, so the screen memoises it.
 */
export interface MessageHandlers {
  /** False in a read-only conversation. */
  readonly canSend: boolean;
  readonly startReply: (message: MessageEntry) => void;
  /** Scrolls to a message of this conversation, or opens the thread that holds it. */
  readonly showMessage: (messageId: string) => void;
  readonly startSelection: (messageId: string) => void;
  readonly startForward: (message: MessageRef) => void;
  readonly openMenu: (target: MenuTarget) => void;
  readonly openSheet: (kind: SheetKind, message: MessageRef) => void;
  readonly openMessageInfo: (message: MessageRef) => void;
  readonly openFailureSheet: (message: MessageRef) => void;
}
