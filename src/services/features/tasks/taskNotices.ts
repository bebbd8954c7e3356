import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type {
  DroppedAction,
  Notice,
  NoticeEntry,
  TimelineEntry,
  TimelineRef,
} from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';

export interface NoticeRef extends TimelineRef {
  readonly index: number;
}

export const taskNoticesTables = {
  taskNotices: defineTable<readonly NoticeRef[]>({
    name: 'taskNotices',
    version: 1,
    scope: 'device',
    isIncremental: true,
    defaultValue: [],
  }),
};

/** The unread notices that report a change to the user's responsibilities. They alert like a mention. */
export function createTaskNotices({
  store,
  chatList,
  contacts,
  timelines,
  unread,
}: Pick<
  MessagingServices,
  'chatList' | 'contacts' | 'store' | 'timelines' | 'unread'
>) {
  const noticeRefs = store.openRecord(taskNoticesTables.taskNotices);
  const addedNotices = createEventChannel<NoticeRef>();

  const listUnreadRefs = () =>
    noticeRefs.get().filter(ref => unread.isEntryUnread(ref, ref.index));

  function trackNotice({ conversationId, caseId, index }: NoticeRef): void {
    const ref = { conversationId, caseId, index };
    noticeRefs.set([...listUnreadRefs(), ref]);
    chatList.setFlag(conversationId, 'archived', false);
    addedNotices.emitEvent(ref);
  }

  return {
    /** For a projection. Does nothing unless `entry` reports that one of `actions` was dropped. */
    trackDroppedAction(
      entry: TimelineEntry,
      index: number,
      actions: readonly DroppedAction[],
    ): void {
      if (
        entry.type === 'notice' &&
        entry.notice.kind === 'action_dropped' &&
        actions.includes(entry.notice.action)
      ) {
        timelines.runAfterProjections(() => trackNotice({ ...entry, index }));
      }
    },

    /** Fires inside the transaction. */
    onNoticeAdded: addedNotices.addListener,

    /** A notice of a blocked user stays hidden. */
    appendNotice(
      timeline: TimelineRef,
      sentAt: number,
      notice: Notice & { readonly actorId: string },
    ): void {
      const index = timelines.appendNotice(timeline, sentAt, notice);
      if (!contacts.isBlocked(notice.actorId)) {
        unread.addUnreadEntry(timeline, index, true);
        trackNotice({ ...timeline, index });
      }
    },

    /** Oldest first. */
    listUnreadNotices: (): (NoticeRef & NoticeEntry)[] =>
      listUnreadRefs().flatMap(ref => {
        const entry = timelines.getEntry(ref, ref.index);
        return entry?.type === 'notice' ? { ...entry, index: ref.index } : [];
      }),

    dismissNotice: (ref: NoticeRef) =>
      store.runTransaction(() => unread.removeUnreadEntry(ref, ref.index)),
  };
}

export type TaskNotices = ReturnType<typeof createTaskNotices>;
