/* eslint-disable @typescript-eslint/no-explicit-any -- each feature's rules keep their own values in a subject */
import type { Payload, PayloadOf } from '@wardline/protocol';

/**
 * The expected values of a message, a case or the conversation, by name. A missing value is an empty one, and a
 * function maps the actual value to the expected one.
 */
export type Subject = Record<string, any>;

export interface Origin {
  readonly messageId: string;
  readonly senderId: string;
  /** Orders events across restores, unlike their sequences. */
  readonly position: number;
  /** The position up to which the sender had applied the log, if the payload states it. */
  readonly syncedPosition: number;
  /** A restore has lost the payload before every member had it. */
  readonly isLost: boolean;
  /** The payload is lost, or the group accepts no content from its sender. Only some devices show it. */
  readonly isVoid: boolean;
  readonly isAdmin: boolean;
  /** A group admin, or either member of a direct conversation. */
  readonly isManager: boolean;
  /** Orders one sender's payloads, whatever their order in the log. */
  readonly order: number;
}

/** What a device that had received every event of the current log would show. */
export function createConversationState(conversationId: string, kind: string) {
  const subjects = new Map<string, Subject>();
  const findSubject = (type: string, id = '') => subjects.get(`${type}/${id}`);

  function addSubject(type: string, id: string, subject: Subject): Subject {
    subjects.set(`${type}/${id}`, subject);
    return subject;
  }

  return {
    kind,
    settings: addSubject('settings', conversationId, { pinnedMessageIds: [] }),
    findSubject,
    addSubject,

    /** Undefined also after a deletion for everyone. */
    findMessage(messageId: string): Subject | undefined {
      const message = findSubject('message', messageId);
      return message?.isDeleted ? undefined : message;
    },

    /** Returns false when the sender has already written a newer value for `valueName` of `message`. */
    claimValue(
      message: Subject,
      valueName: string,
      { senderId, order }: Origin,
    ): boolean {
      const orders: Map<string, number> = (message.orders ??= new Map());
      const key = `${valueName}/${senderId}`;
      const isNewer = order > (orders.get(key) ?? -1);
      if (isNewer) {
        orders.set(key, order);
      }
      return isNewer;
    },
  };
}

export type ConversationState = ReturnType<typeof createConversationState>;

/** A feature's reducers by payload kind. Several features can have one for the same kind. */
export type Rules = {
  readonly [Kind in Payload['kind']]?: (
    state: ConversationState,
    payload: PayloadOf<Kind>,
    origin: Origin,
  ) => void;
};
