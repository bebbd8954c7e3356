import type { History } from './history';
import type { LogRow } from './serverLog';

/** A bubble, as the screen would show it. */
export interface DisplayedMessage {
  readonly messageId: string;
  readonly senderId: string;
  /** Null for a placeholder. */
  readonly text: string | null;
  /** Null for a photo that does not open. */
  readonly photos: readonly (Uint8Array | null)[];
  /** True for a queued or failed message. */
  readonly isUnsent: boolean;
  readonly failure: string | null;
  /** For the user's own message, the delivery state by user id. */
  readonly recipientStates: Readonly<Record<string, string>>;
}

export interface PostedNotification {
  readonly id: string;
  /** The texts of its messages, oldest first. */
  readonly lines: readonly string[];
}

export interface DeviceObservation {
  readonly name: string;
  readonly userId: string;
  readonly identityPublicKey: string;
  readonly isReplaced: boolean;
  /** True when it has detected its replacement, which a wiped or switched-off device cannot. */
  readonly isReadOnly: boolean;
  /** The messages that it has shown as failed, or whose upload has failed. */
  readonly releasedMessageIds: ReadonlySet<string>;
  /** Oldest first. */
  readonly notifications: readonly PostedNotification[];
  /** The messages that were in a conversation when the user opened it. */
  readonly seenMessageIds: ReadonlySet<string>;
  /** Keyed by conversation id. */
  readonly timelines: ReadonlyMap<string, readonly DisplayedMessage[]>;
}

/** The model's whole input. It is plain data, so no client code runs during the check. */
export interface Observation {
  readonly history: History;
  readonly log: readonly LogRow[];
  readonly devices: readonly DeviceObservation[];
  /** Maps each base64 epoch key to the names of the devices that have ever held it. */
  readonly holdersByKey: ReadonlyMap<string, ReadonlySet<string>>;
}
