/** What a device knew of a conversation when its user made a request. */
export interface RequestContext {
  readonly conversationId: string;
  readonly knownChainLength: number;
  /** After a fork, an event's index does not tell this. */
  hadAppliedEvent(body: string): boolean;
  /** The number of restores before the request. */
  readonly branchIndex: number;
}

/** One payload that a user asked the app to send. */
export interface PayloadRequest extends RequestContext {
  readonly kind: string;
  readonly senderName: string;
  /** A text or id that the payload must contain. Each text that a user types is unique in a run. */
  readonly label: string | null;
  /** Null when the app chooses the attachments. */
  readonly files: readonly Uint8Array[] | null;
  /** `interrupted`: the process ended during the call, so the payload may or may not have been stored. */
  outcome: 'accepted' | 'rejected' | 'interrupted';
  messageId: string | null;
  /** The ids in the payload: first its target, then its thread, quote and the like. */
  referencedIds: readonly string[];
}

/** The operations that the users and the operator requested. */
export function createHistory() {
  return {
    /** In the order in which they were queued. */
    requests: [] as PayloadRequest[],
    additions: [] as {
      conversationId: string;
      authorId: string;
      userId: string;
    }[],
    /** The keys that a user has confirmed, or has connected with by invite. */
    confirmations: [] as { authorId: string; identityPublicKey: string }[],
    /** The removals and departures that the app reported as done, with the `branchIndex` of that time. */
    removals: [] as (RequestContext & { readonly userId: string })[],
    /** Each use of Delete for me. */
    localDeletions: [] as { deviceName: string; messageId: string }[],
    /** Includes the accounts that a restore has lost. */
    deletedUserIds: new Set<string>(),
    restoreCount: 0,
  };
}

export type History = ReturnType<typeof createHistory>;

let labelCount = 0;

export const createLabel = () => `label-${labelCount++}-end`;

export const findLabel = (text: string) =>
  /label-\d+-end/.exec(text)?.[0] ?? null;

export const listReferencedIds = (json: string): string[] => [
  ...new Set(json.match(/\b[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\b/g)),
];
