import type { MessageOf, NoticeEntry, TimelineRef } from '../model/types';

/** A thread's timeline. `caseId` is the stored and wire name of its id. */
export interface ThreadRef extends TimelineRef {
  readonly caseId: string;
}

/** What names a thread outside it. The feature that owns threads adds fields by declaration merging. */
export interface ThreadLabel {
  /** Null when the thread's root was deleted. */
  readonly title: string | null;
}

/** What the core needs from the feature that owns threads. */
export interface ThreadDirectory {
  /** Oldest first. */
  listThreads(conversationId: string): ThreadRef[];
  /** False until a message that starts the thread, or is in it, has been applied. */
  hasThread(thread: ThreadRef): boolean;
  hasReplies(thread: ThreadRef): boolean;
  /** The author of the thread's original root. */
  getAuthorId(thread: ThreadRef): string | undefined;
  getThreadLabel(thread: ThreadRef): ThreadLabel;
  /** The messages of an open thread do not expire. */
  isThreadOpen(thread: ThreadRef): boolean;
  /** The messages in the main timeline that start the thread. */
  listRootMessageIds(thread: ThreadRef): readonly string[];
  /** The first of `listRootMessageIds`. */
  findRoot(thread: ThreadRef): MessageOf<'case'> | undefined;
  /** Whether a correction of the root from `senderId` applies. `isByMember` is the payload's field. */
  canCorrectRoot(
    thread: ThreadRef,
    senderId: string,
    isByMember?: boolean,
  ): boolean;
  /** Null unless the notice represents a thread's missing first message. */
  findRootNotice(entry: NoticeEntry): { readonly isVisible: boolean } | null;
  /** Fires inside the transaction that closes an open thread, after the projections. */
  onThreadClosed(listener: (thread: ThreadRef) => void): void;
}
