import {
  hasErrorCode,
  hashControlEvent,
  MAX_RESTORE_EVENT_COUNT,
  type ServerFrameOf,
} from '@wardline/protocol';
import { ChainFaultError } from '../conversations/conversationStore';
import { getMainTimeline } from '../model/refs';
import type { MessageStores } from '../stores/messageStores';

/** The server skips the events that it has, so a rejection of the position means that its chain differs. */
export async function uploadChain(
  { api, conversations }: Pick<MessageStores, 'api' | 'conversations'>,
  conversationId: string,
  firstIndex: number,
): Promise<void> {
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
    await api
      .callRoute('restoreControlEvents', { conversationId, events })
      .catch((error: unknown) => {
        throw hasErrorCode(error, 'stale_chain', 'conversation_exists')
          ? new ChainFaultError('conflicting_chain', conversationId)
          : error;
      });
  }
}

type RecoverFromRestoreDependencies = Pick<
  MessageStores,
  | 'api'
  | 'conversations'
  | 'crypto'
  | 'ownWatermarks'
  | 'serverClock'
  | 'store'
  | 'timelines'
>;

/**
 * Handles a server whose database was restored from a backup. The device keeps its history and verified chain,
 * uploads the control events that the server lacks, and starts a new generation with no cursor.
 */
export async function recoverFromRestore(
  services: RecoverFromRestoreDependencies,
  conversationId: string,
  {
    chainLength,
    chainHeadHash,
  }: Pick<ServerFrameOf<'log_reset'>, 'chainLength' | 'chainHeadHash'>,
): Promise<void> {
  const { crypto, store, serverClock } = services;
  const { conversations, timelines, ownWatermarks } = services;
  const eventAtServerHead = conversations.controlEvents.getUncached(
    `${conversationId}/${chainLength - 1}`,
  );
  if (
    eventAtServerHead &&
    hashControlEvent(crypto, eventAtServerHead.body) !== chainHeadHash
  ) {
    throw new ChainFaultError('conflicting_chain', conversationId);
  }

  await uploadChain(services, conversationId, chainLength);

  store.runTransaction(() => {
    const timeline = getMainTimeline(conversationId);
    const { generation, isReplaying } =
      conversations.logStates.get(conversationId);
    conversations.logStates.set(conversationId, {
      cursor: null,
      generation: generation + 1,
      isReplaying: true,
    });
    ownWatermarks.resetWatermarks(conversationId);
    if (!isReplaying && timelines.getLength(timeline) > 0) {
      timelines.appendNotice(timeline, serverClock.getEstimateMs(), {
        kind: 'log_restored',
      });
    }
  });
}
