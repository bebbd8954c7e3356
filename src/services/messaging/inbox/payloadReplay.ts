import { decodePayload, isContentPayload } from '@wardline/protocol';
import type { MessageStores } from '../stores/messageStores';
import type { DeferredPayload, DeferredPayloads } from './deferredPayloads';
import type { PayloadApplier } from './payloadApplier';

/** Applies the deferred payloads that this release supports. Call at each start, before any new event is applied. */
export function replayDeferredPayloads(
  {
    store,
    payloads,
    timelines,
  }: Pick<MessageStores, 'payloads' | 'store' | 'timelines'>,
  deferredPayloads: DeferredPayloads,
  payloadApplier: PayloadApplier,
): void {
  function replayPayload(deferred: DeferredPayload, json: string): void {
    const { origin, targetMessageId, overwrittenValueKeys = [] } = deferred;
    const findMessage = (messageId = '') =>
      timelines.findMessage(origin.conversationId, messageId);
    const payload = decodePayload(json);
    if (
      payload?.kind === 'unsupported' ||
      findMessage(targetMessageId)?.content.kind === 'unsupported'
    ) {
      return;
    }
    deferredPayloads.releasePayload(deferred);
    const placeholder = findMessage(origin.messageId);
    if (!payload) {
      return (
        placeholder &&
        timelines.replaceMessage({
          ...placeholder,
          content: { kind: 'undecryptable' },
        })
      );
    }

    // Release 1.0.0 stored every placeholder in the main timeline, those of actions too.
    const canKeepIndex =
      isContentPayload(payload) &&
      placeholder?.caseId === (payload.thread?.caseId ?? null);
    if (placeholder && !canKeepIndex) {
      timelines.replaceMessage(payloads.createTombstone(placeholder, 'local'));
      timelines.markApplied(origin, null);
    }
    if (!overwrittenValueKeys.includes(payloads.getValueKey(payload) ?? '')) {
      timelines.runWithIndexChooser(
        ({ type, caseId }) =>
          canKeepIndex && type === 'message' && caseId === placeholder?.caseId
            ? timelines.getMessageIndex(origin)
            : undefined,
        () =>
          payloadApplier.applySupportedPayload(
            { ...origin, isReplayed: true },
            payload,
          ),
      );
    }
  }

  for (const conversationId of deferredPayloads.listReplayableConversationIds()) {
    store.runTransaction(() => {
      deferredPayloads.markReplayed(conversationId);
      // Read first, because removing a placeholder also removes the actions on it.
      const replays = deferredPayloads
        .listPayloads(conversationId)
        .map(deferred => ({
          deferred,
          json: deferredPayloads.readJson(deferred),
        }));
      // A payload whose JSON a power failure has dropped stays deferred, and so unread.
      replays.forEach(
        ({ deferred, json }) => json && replayPayload(deferred, json),
      );
    });
  }
}
