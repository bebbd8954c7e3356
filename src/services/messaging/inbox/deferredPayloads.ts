import { PAYLOAD_KINDS, type PayloadDraft } from '@wardline/protocol';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { CONTENT_BY_ID, INDEX_BY_CONVERSATION } from '../model/partitioning';
import { getMessageKey } from '../model/refs';
import type { AuthorizedOrigin, MessageEntry } from '../model/types';
import type { MessageStores } from '../stores/messageStores';
import type { Projection } from '../timeline/projections';

/** An unsupported payload, or an action on one. */
export interface DeferredPayload {
  readonly origin: AuthorizedOrigin;
  /** Content has a placeholder entry, which holds its JSON. */
  readonly isAction: boolean;
  readonly targetMessageId?: string;
  /** The values that later conversation actions have overwritten, and that a replay must not change. */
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
  /** For each conversation with deferred payloads, the release that last tried them, so that only an update reads them. */
  deferringReleaseIds: defineTable<Readonly<Record<string, string>>>({
    name: 'deferringReleaseIds',
    version: 1,
    scope: 'history',
    defaultValue: {},
  }),
};

/** Keeps the payloads that this release cannot apply, in log order, until an update can. */
export function createDeferredPayloads({
  store,
  platform,
  payloads,
  contacts,
  conversations,
  timelines,
  ownWatermarks,
}: Pick<
  MessageStores,
  | 'contacts'
  | 'conversations'
  | 'ownWatermarks'
  | 'payloads'
  | 'platform'
  | 'store'
  | 'timelines'
>) {
  const deferredPayloads = store.openTable(
    deferredPayloadsTables.deferredPayloads,
  );
  const actionJsons = store.openTable(
    deferredPayloadsTables.deferredActionJson,
  );
  const releaseIds = store.openRecord(
    deferredPayloadsTables.deferringReleaseIds,
  );

  /** The number of kinds distinguishes the builds between two versions. */
  const getReleaseId = () =>
    `${platform.deviceInfo.getAppVersion()}/${PAYLOAD_KINDS.size}`;
  const hasPayloads = (conversationId: string) =>
    conversationId in releaseIds.get();

  const findTarget = ({ origin, targetMessageId }: DeferredPayload) =>
    targetMessageId
      ? timelines.findMessage(origin.conversationId, targetMessageId)
      : undefined;

  /** Does nothing for a payload that is already deferred. */
  function addPayload(
    deferred: DeferredPayload,
    releaseId = getReleaseId(),
  ): void {
    const { conversationId, messageId } = deferred.origin;
    const others = deferredPayloads.get(conversationId);
    if (!others.some(({ origin }) => origin.messageId === messageId)) {
      deferredPayloads.set(conversationId, [...others, deferred]);
    }
    releaseIds.set({ [conversationId]: releaseId, ...releaseIds.get() });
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
      const { [conversationId]: _releaseId, ...otherReleaseIds } =
        releaseIds.get();
      releaseIds.set(otherReleaseIds);
      deferredPayloads.remove(conversationId);
    }
  }

  /** No later deletion would erase an action on a deleted message, and only a correction has an effect on one. */
  function canTakeEffect(deferred: DeferredPayload, json: string): boolean {
    const { origin, targetMessageId = '' } = deferred;
    const target =
      findTarget(deferred) ??
      timelines.restoreTombstone(origin, targetMessageId);
    return (
      target?.content.kind !== 'deleted' ||
      (!!target.erasedText &&
        (JSON.parse(json) as { kind: string }).kind === 'edit')
    );
  }

  function isSetting({ origin }: DeferredPayload): boolean {
    const action = JSON.parse(
      actionJsons.getUncached(getMessageKey(origin)) ?? '{}',
    ) as PayloadDraft;
    return (
      PAYLOAD_KINDS.get(action.kind)?.category === 'conversationAction' &&
      payloads.getValueKey(action) !== null
    );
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
        .some(
          other =>
            other.targetMessageId === target.messageId &&
            !contacts.isBlocked(other.origin.senderId),
        );
      timelines.replaceMessage({
        ...target,
        hasUnsupportedAction: hasUnsupportedAction || undefined,
      });
    }
  }

  /**
   * Release 1.0.0 kept only the entry. Its log order substitutes for the sender's order, and the current role for the
   * earlier one.
   */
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
      if (
        previous &&
        content.kind === 'deleted' &&
        hasPayloads(conversationId)
      ) {
        removePayloads(conversationId, ({ origin, targetMessageId }) =>
          [origin.messageId, targetMessageId].includes(messageId),
        );
      } else if (content.kind === 'unsupported' && !previous) {
        addPayload(
          { origin: recoverOrigin(message), isAction: false },
          'unknown',
        );
      }
    },
  };

  return {
    projection,
    listPayloads: deferredPayloads.get,

    /** The conversations whose deferred payloads this release has yet to try. */
    listReplayableConversationIds: () =>
      Object.entries(releaseIds.get())
        .filter(([, releaseId]) => releaseId !== getReleaseId())
        .map(([conversationId]) => conversationId),

    /** Call in the transaction of the replay, before any payload is released. */
    markReplayed: (conversationId: string) =>
      releaseIds.set({ ...releaseIds.get(), [conversationId]: getReleaseId() }),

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
    deferContent: (origin: AuthorizedOrigin) =>
      addPayload({ origin, isAction: false }),

    deferAction(
      origin: AuthorizedOrigin,
      json: string,
      targetMessageId: string | undefined,
    ): void {
      const deferred = { origin, isAction: true, targetMessageId };
      ownWatermarks.setActionUnread(origin, true);
      if (canTakeEffect(deferred, json)) {
        actionJsons.set(getMessageKey(origin), json);
        addPayload(deferred);
        updateTargetMark(deferred);
      }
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

    /** Call for each conversation action from the log that is applied. */
    recordOverwrite(conversationId: string, valueKey: string): void {
      if (hasPayloads(conversationId)) {
        deferredPayloads.setIfChanged(
          conversationId,
          deferredPayloads.get(conversationId).map(deferred =>
            !deferred.isAction || deferred.targetMessageId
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

    /** Keeps the settings, which hold no text and which a local action must not change. */
    discardPayloads: (conversationId: string) =>
      removePayloads(conversationId, deferred => !isSetting(deferred)),
  };
}

export type DeferredPayloads = ReturnType<typeof createDeferredPayloads>;
