import { PAYLOAD_KINDS } from '@wardline/protocol';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { CONTENT_BY_ID, INDEX_BY_CONVERSATION } from '../model/partitioning';
import { getMessageKey } from '../model/refs';
import type { AuthorizedOrigin, MessageEntry } from '../model/types';
import type { MessageStores } from '../stores/messageStores';
import type { Projection } from '../timeline/projections';

/** Longer than any real kind. It bounds what a sender can add to the main store. */
const MAX_KIND_LENGTH = 40;

/** An unsupported payload, or an action on one. */
export interface DeferredPayload {
  readonly origin: AuthorizedOrigin;
  /** Content has a placeholder entry, which holds its JSON. */
  readonly isAction: boolean;
  readonly targetMessageId?: string;
  /** The values that later chat actions have overwritten, and that a replay must leave alone. */
  readonly overwrittenValueKeys?: readonly string[];
}

export const deferredPayloadsTables = {
  deferredPayloads: defineTable<readonly DeferredPayload[]>({
    name: 'deferredPayloads',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
    isIncremental: true,
    defaultValue: [],
  }),
  deferredActionJson: defineTable<string>({
    name: 'deferredActionJson',
    version: 1,
    scope: 'history',
    partitioning: CONTENT_BY_ID,
  }),
  /** For each conversation, the kinds that it has deferred, so that a start reads no history while they are unknown. */
  deferredKinds: defineTable<Readonly<Record<string, readonly string[]>>>({
    name: 'deferredKinds',
    version: 1,
    scope: 'history',
    defaultValue: {},
  }),
};

/** Keeps the payloads that this release cannot apply, in log order, until an update can. */
export function createDeferredPayloads({
  store,
  conversations,
  timelines,
  ownWatermarks,
}: Pick<
  MessageStores,
  'conversations' | 'ownWatermarks' | 'store' | 'timelines'
>) {
  const deferredPayloads = store.openTable(
    deferredPayloadsTables.deferredPayloads,
  );
  const actionJsons = store.openTable(
    deferredPayloadsTables.deferredActionJson,
  );
  const deferredKinds = store.openRecord(deferredPayloadsTables.deferredKinds);

  const findTarget = ({ origin, targetMessageId }: DeferredPayload) =>
    targetMessageId
      ? timelines.findMessage(origin.conversationId, targetMessageId)
      : undefined;

  function addPayload(deferred: DeferredPayload, json: string): void {
    const { conversationId } = deferred.origin;
    const { kind } = JSON.parse(json) as { kind: string };
    deferredPayloads.set(conversationId, [
      ...deferredPayloads.get(conversationId),
      deferred,
    ]);
    if (findTarget(deferred)?.content.kind !== 'unsupported') {
      const kinds = deferredKinds.get()[conversationId] ?? [];
      deferredKinds.set({
        ...deferredKinds.get(),
        [conversationId]: setListMembership(
          kinds,
          kind.slice(0, MAX_KIND_LENGTH),
          true,
        ),
      });
    }
  }

  function removePayloads(
    conversationId: string,
    isRemoved: (deferred: DeferredPayload) => boolean,
  ): void {
    const removed = deferredPayloads.get(conversationId).filter(isRemoved);
    const remaining = deferredPayloads
      .get(conversationId)
      .filter(deferred => !isRemoved(deferred));
    if (removed.length === 0) {
      return;
    }
    for (const { origin, isAction } of removed) {
      if (isAction) {
        actionJsons.remove(getMessageKey(origin));
        store.requestCompaction();
      }
    }
    deferredPayloads.set(conversationId, remaining);
    if (remaining.length === 0) {
      const { [conversationId]: _removedKinds, ...otherKinds } =
        deferredKinds.get();
      deferredKinds.set(otherKinds);
      deferredPayloads.remove(conversationId);
    }
  }

  function updateTargetMark(deferred: DeferredPayload): void {
    const target = findTarget(deferred);
    if (
      target &&
      target.content.kind !== 'deleted' &&
      target.content.kind !== 'unsupported'
    ) {
      const hasUnsupportedAction = deferredPayloads
        .get(target.conversationId)
        .some(other => other.targetMessageId === target.messageId);
      timelines.replaceMessage({
        ...target,
        hasUnsupportedAction: hasUnsupportedAction || undefined,
      });
    }
  }

  /** Release 1.0.0 kept only the entry. Its log order stands for the sender's order, and the current role for the earlier one. */
  function recoverOrigin({
    conversationId,
    messageId,
    senderId,
    sentAt,
    position,
  }: MessageEntry): AuthorizedOrigin {
    return {
      conversationId,
      messageId,
      senderId,
      sentAt,
      position,
      order: position?.sequence ?? 0,
      ...conversations.getSenderRights(conversationId, senderId),
    };
  }

  const projection: Projection = {
    rebuiltTables: [deferredPayloadsTables.deferredPayloads],
    applyMessageChange({ previous, message }) {
      const { conversationId, messageId, content } = message;
      const isOwnPayload = ({ origin }: DeferredPayload) =>
        origin.messageId === messageId;
      if (content.kind === 'deleted' && deferredKinds.get()[conversationId]) {
        removePayloads(
          conversationId,
          deferred =>
            isOwnPayload(deferred) || deferred.targetMessageId === messageId,
        );
      } else if (
        content.kind === 'unsupported' &&
        !previous &&
        !deferredPayloads.get(conversationId).some(isOwnPayload)
      ) {
        addPayload(
          { origin: recoverOrigin(message), isAction: false },
          content.json,
        );
      }
    },
  };

  return {
    projection,
    listPayloads: deferredPayloads.get,

    /** The conversations that have deferred a kind that this release knows. */
    listReplayableConversationIds: () =>
      Object.entries(deferredKinds.get())
        .filter(([, kinds]) => kinds.some(kind => PAYLOAD_KINDS.has(kind)))
        .map(([conversationId]) => conversationId),

    readJson({ origin, isAction }: DeferredPayload): string | undefined {
      if (isAction) {
        return actionJsons.getUncached(getMessageKey(origin));
      }
      const content = timelines.findMessage(
        origin.conversationId,
        origin.messageId,
      )?.content;
      return content?.kind === 'unsupported' ? content.json : undefined;
    },

    /** Call before its placeholder is stored. */
    deferContent: (origin: AuthorizedOrigin, json: string) =>
      addPayload({ origin, isAction: false }, json),

    deferAction(
      origin: AuthorizedOrigin,
      json: string,
      targetMessageId: string | undefined,
    ): void {
      const deferred = { origin, isAction: true, targetMessageId };
      actionJsons.set(getMessageKey(origin), json);
      addPayload(deferred, json);
      ownWatermarks.setActionUnread(origin, true);
      updateTargetMark(deferred);
    },

    /** Call before `deferred` is applied. */
    releasePayload(deferred: DeferredPayload): void {
      const { origin } = deferred;
      removePayloads(
        origin.conversationId,
        other => other.origin.messageId === origin.messageId,
      );
      ownWatermarks.setActionUnread(origin, false);
      updateTargetMark(deferred);
    },

    /** Call for each chat action from the log that is applied. */
    recordOverwrite(conversationId: string, valueKey: string): void {
      if (deferredKinds.get()[conversationId]) {
        deferredPayloads.setIfChanged(
          conversationId,
          deferredPayloads.get(conversationId).map(deferred =>
            deferred.targetMessageId
              ? deferred
              : {
                  ...deferred,
                  overwrittenValueKeys: setListMembership(
                    deferred.overwrittenValueKeys ?? [],
                    valueKey,
                    true,
                  ),
                },
          ),
        );
      }
    },

    discardPayloads: (conversationId: string) =>
      removePayloads(conversationId, () => true),
  };
}

export type DeferredPayloads = ReturnType<typeof createDeferredPayloads>;
