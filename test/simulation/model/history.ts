/** One call of the composer. `text` is unique in a run and identifies the message. */
export interface ComposedMessage {
  readonly text: string;
  readonly photos: readonly Uint8Array[];
  readonly conversationId: string;
  readonly senderName: string;
  /** The last sequence that the sender had applied. */
  readonly knownSequence: number;
  /** `interrupted`: the process ended during the call, so the message may or may not have been stored. */
  outcome: 'accepted' | 'rejected' | 'interrupted';
  messageId: string | null;
}

/** A removal or departure that the app reported as done. */
interface CompletedRemoval {
  readonly conversationId: string;
  readonly userId: string;
  /** The last sequence that the author had applied at the time of the request. */
  readonly knownSequence: number;
}

/** The operations that the users requested. */
export interface History {
  /** In the order in which they were queued. */
  readonly messages: ComposedMessage[];
  readonly additions: {
    conversationId: string;
    authorId: string;
    userId: string;
  }[];
  /** The keys that a user has confirmed, or has connected with by invite. */
  readonly confirmations: { authorId: string; identityPublicKey: string }[];
  readonly removals: CompletedRemoval[];
}

export function createHistory(): History {
  return { messages: [], additions: [], confirmations: [], removals: [] };
}
