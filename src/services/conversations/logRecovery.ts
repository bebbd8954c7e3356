import {
  hashControlEvent,
  MAX_RESTORE_EVENT_COUNT,
  type ServerFrameOf,
} from '@wardline/protocol';
import type { LocalStores } from '../localStores';
import type { SessionContext } from '../sessionContext';
import { getMainTimeline } from '../timeline/timelineStore';
import { ChainFaultError } from './conversationStore';

/**
 * Handles a server whose database was restored from a backup. The device keeps its history and verified chain,
 * uploads the control events that the server lacks, and starts a new generation with no cursor.
 */
export async function recoverFromRestore(
  { crypto, api, store, serverClock }: SessionContext,
  { conversations, timelines, ownWatermarks }: LocalStores,
  conversationId: string,
  {
    chainLength,
    chainHeadHash,
  }: Pick<ServerFrameOf<'log_reset'>, 'chainLength' | 'chainHeadHash'>,
): Promise<void> {
  const getControlEvent = (index: number) =>
    conversations.controlEvents.getUncached(`${conversationId}/${index}`);
  const eventAtServerHead = getControlEvent(chainLength - 1);
  if (
    eventAtServerHead &&
    hashControlEvent(crypto, eventAtServerHead.body) !== chainHeadHash
  ) {
    throw new ChainFaultError('conflicting_chain', conversationId);
  }

  for (
    let index = chainLength;
    getControlEvent(index);
    index += MAX_RESTORE_EVENT_COUNT
  ) {
    const events = Array.from(
      { length: MAX_RESTORE_EVENT_COUNT },
      (_value, offset) => getControlEvent(index + offset) ?? [],
    ).flat();
    await api.callRoute('restoreControlEvents', { conversationId, events });
  }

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
