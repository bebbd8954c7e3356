import type { History } from './history';
import type { ServerLog } from './serverLog';

/** A bubble, as the screen would show it. */
export interface DisplayedMessage {
  readonly messageId: string;
  readonly senderId: string;
  /** Its index in the timeline. Null while it is only in the outbox. */
  readonly index: number | null;
  readonly form: 'content' | 'tombstone' | 'placeholder';
  /** Built from another payload: a shared copy, or the correction of a message that this device had erased. */
  readonly isCopy: boolean;
  readonly text: string | null;
  /** The plaintext of each attachment, or its download status if it does not open. */
  readonly files: readonly (Uint8Array | string)[];
  /** True while the message, or the user's correction or deletion of it, is queued or has failed. */
  readonly isUnsent: boolean;
  readonly failure: string | null;
  /** For the user's own message, the delivery state by user id. */
  readonly recipientStates: Readonly<Record<string, string>>;
}

export interface DisplayedTimeline {
  readonly timelineId: string;
  readonly messages: readonly DisplayedMessage[];
  /** The index of the last gap line, or -1. */
  readonly gapIndex: number;
}

/** Values that the screens show for one subject. The model has an expected value under each name. */
export interface DisplayedState {
  readonly subjectType: string;
  /** A message, case or conversation id. */
  readonly subjectId: string;
  readonly values: Readonly<Record<string, unknown>>;
  /** The screen says that the values may be out of date. */
  readonly isMarked: boolean;
}

export interface DisplayedConversation {
  /** The main timeline, then the threads. */
  readonly timelines: readonly DisplayedTimeline[];
  readonly states: readonly DisplayedState[];
  /** The targets that lines name as those of an action without effect. */
  readonly droppedActionTargetIds: readonly string[];
}

/** What is recorded of a device while it runs. */
export function createDeviceRecords() {
  return {
    /** The payloads that it has shown as failed, or whose upload has failed. */
    releasedMessageIds: new Set<string>(),
    /** The messages that were in a timeline when the user opened it. */
    seenMessageIds: new Set<string>(),
    /** The messages that it has from another member's copy, and not from the log. */
    copiedMessageIds: new Set<string>(),
    /** Maps the body of each control event that it has applied to the number of earlier ones. */
    appliedControlBodies: new Map<string, number>(),
    /** Maps each `messageId` to the size of `appliedControlBodies` when it left the outbox. */
    appliedControlCounts: new Map<string, number>(),
    /** Oldest first. A line is identified by the time of its revision. `sentTimes` is null for in-app banners. */
    notifications: [] as {
      timelineId: string;
      timelineLength: number;
      sentTimes: readonly number[] | null;
    }[],
  };
}

export interface DeviceObservation extends Readonly<
  ReturnType<typeof createDeviceRecords>
> {
  readonly name: string;
  readonly userId: string;
  readonly identityPublicKey: string;
  readonly isReplaced: boolean;
  /** True when it has detected its replacement, which a wiped or switched-off device cannot. */
  readonly isReadOnly: boolean;
  /** Includes actions, and messages that it has erased since, but no placeholders. */
  readonly appliedMessageIds: ReadonlySet<string>;
  readonly outboxMessageIds: ReadonlySet<string>;
  /** Keyed by conversation id. */
  readonly conversations: ReadonlyMap<string, DisplayedConversation>;
}

export interface RecordedKeys {
  /** Maps each base64 epoch key to the names of the devices that have ever held it. */
  readonly holdersByKey: ReadonlyMap<string, ReadonlySet<string>>;
  /** Keyed by `<conversationId>/<epoch>`. After a restore an epoch can have several keys. */
  readonly keysByEpoch: ReadonlyMap<string, ReadonlySet<string>>;
}

/** The model's whole input. It is plain data, so no client code runs during the check. */
export interface Observation {
  readonly history: History;
  readonly log: ServerLog;
  readonly devices: readonly DeviceObservation[];
  readonly keys: RecordedKeys;
  readonly serverTimeMs: number;
}
