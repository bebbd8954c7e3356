import {
  type ControlEvent,
  type ControlLogEvent,
  type ConversationHead,
  hasErrorCode,
  MAX_EPOCH_AGE_MS,
  MAX_RESTORE_EVENT_COUNT,
  type MessageLogEvent,
  type SequenceRange,
} from '@wardline/protocol';
import { getMainTimeline } from '../model/refs';
import type { MessageStores } from '../stores/messageStores';
import { abandonBranch, readLocalBranch } from './branchAdoption';

/** The server skips the events that it has. Resolves to false when its chain cannot take the others. */
export async function uploadChain(
  { api, conversations }: Pick<MessageStores, 'api' | 'conversations'>,
  conversationId: string,
  firstIndex: number,
): Promise<boolean> {
  const getControlEvent = (index: number) =>
    conversations.controlEvents.getUncached(`${conversationId}/${index}`);
  for (
    let index = firstIndex;
    getControlEvent(index);
    index += MAX_RESTORE_EVENT_COUNT
  ) {
    const events = Array.from(
      { length: MAX_RESTORE_EVENT_COUNT },
      (_value, offset) => getControlEvent(index + offset) ?? [],
    ).flat();
    try {
      await api.callRoute('restoreControlEvents', { conversationId, events });
    } catch (error) {
      // `invalid_signature`: a suspension was signed under an earlier `SERVER_SECRET`.
      if (
        hasErrorCode(
          error,
          'stale_chain',
          'conversation_exists',
          'invalid_signature',
          'not_member',
        )
      ) {
        return false;
      }
      throw error;
    }
  }
  return true;
}

/** After a restore of the server's database, starts a new generation with no cursor. The device keeps its history. */
export function startReplay(
  {
    conversations,
    gaps,
    ownWatermarks,
    serverClock,
    store,
    timelines,
  }: Pick<
    MessageStores,
    | 'conversations'
    | 'gaps'
    | 'ownWatermarks'
    | 'serverClock'
    | 'store'
    | 'timelines'
  >,
  conversationId: string,
  serverHead: ConversationHead | undefined,
): void {
  store.runTransaction(() => {
    ownWatermarks.resetWatermarks(conversationId, serverHead);
    const { cursor, generation, isReplaying } =
      conversations.logStates.get(conversationId);
    conversations.logStates.set(conversationId, {
      cursor: null,
      generation: generation + 1,
      isReplaying: true,
      replayedChainLength: 0,
    });
    // The gap of a replay that has applied nothing covers this restore too.
    if (
      (!isReplaying || cursor) &&
      timelines.getLength(getMainTimeline(conversationId)) > 0
    ) {
      gaps.recordGap(conversationId, serverClock.getEstimateMs(), {
        kind: 'log_restored',
      });
    }
  });
}

/** Call before applying `event`, in its transaction. Does nothing outside a replay. */
export function recordReplayedMessage(
  {
    conversations,
    timelines,
  }: Pick<MessageStores, 'conversations' | 'timelines'>,
  event: MessageLogEvent,
): void {
  const { conversationId } = event;
  const logState = conversations.logStates.get(conversationId);
  if (logState.isReplaying && !timelines.getAppliedMessage(event)) {
    conversations.logStates.setIfChanged(conversationId, {
      ...logState,
      hasNewMessage: true,
    });
  }
}

/**
 * For sequences that a replay skips. The gap at the replay's start covers them, unless they follow a new message, as
 * they can when the replay was interrupted.
 */
export function recordSkippedRange(
  {
    conversations,
    gaps,
    ownWatermarks,
  }: Pick<MessageStores, 'conversations' | 'gaps' | 'ownWatermarks'>,
  conversationId: string,
  range: SequenceRange,
  endedAt: number,
): void {
  const { hasNewMessage, ...logState } =
    conversations.logStates.get(conversationId);
  ownWatermarks.excludeSkippedRange(conversationId, range);
  if (hasNewMessage) {
    conversations.logStates.set(conversationId, logState);
    gaps.recordGap(conversationId, endedAt, { kind: 'log_restored' }, range[1]);
  }
}

/** Call in the transaction that applies or skips a control event. Does nothing outside a replay. */
export function recordReplayedEvent(
  {
    conversations,
    epochKeys,
  }: Pick<MessageStores, 'conversations' | 'epochKeys'>,
  logEvent: ControlLogEvent,
  { index, action }: ControlEvent,
): void {
  const { conversationId, sentAt } = logEvent;
  const logState = conversations.logStates.get(conversationId);
  if (!logState.isReplaying) {
    return;
  }
  conversations.logStates.set(conversationId, {
    ...logState,
    replayedChainLength: index + 1,
  });
  // An uploaded rotation has a new `sentAt` and no sealed copies, so members that missed the original lack its key.
  const epochKey = epochKeys.get(conversationId);
  if (
    logEvent.type === 'group_key' &&
    !logEvent.sealedKey &&
    action.type === 'rotate_key' &&
    action.epoch === epochKey?.epoch &&
    sentAt + MAX_EPOCH_AGE_MS !== epochKey.expiresAt &&
    !conversations.forkStates.get(conversationId).dueRotation
  ) {
    conversations.updateForkState(conversationId, { dueRotation: 'any' });
  }
}

/** Call after the last page. A former member's log ends at its removal, so it may end before the event that forked. */
export async function abandonUnreplayedEvents(
  services: Parameters<typeof abandonBranch>[0] &
    Parameters<typeof readLocalBranch>[0],
  conversationId: string,
): Promise<void> {
  const { logStates, chains } = services.conversations;
  const { isReplaying, replayedChainLength = Infinity } =
    logStates.get(conversationId);
  if (
    isReplaying &&
    replayedChainLength < (chains.get(conversationId)?.length ?? 0)
  ) {
    const branch = await readLocalBranch(
      services,
      conversationId,
      replayedChainLength,
    );
    services.store.runTransaction(() => abandonBranch(services, branch));
  }
}

/** The server's chain forked before this device's admission, so the device can neither fetch nor extend it. */
export function recordLostAdmission(
  {
    conversations,
    serverClock,
    store,
    timelines,
    unread,
  }: Pick<
    MessageStores,
    'conversations' | 'serverClock' | 'store' | 'timelines' | 'unread'
  >,
  conversationId: string,
): void {
  if (conversations.isMember(conversationId)) {
    const timeline = getMainTimeline(conversationId);
    const { kind } = conversations.getConversation(conversationId);
    store.runTransaction(() => {
      conversations.detachedFlags.set(conversationId, true);
      unread.addUnreadEntry(
        timeline,
        timelines.appendNotice(timeline, serverClock.getEstimateMs(), {
          kind: kind === 'group' ? 'admission_lost' : 'conversation_replaced',
        }),
      );
    });
  }
}
