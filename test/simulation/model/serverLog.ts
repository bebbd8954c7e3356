import type { ControlEvent } from '@wardline/protocol';

interface LogPosition {
  readonly conversationId: string;
  readonly sequence: number;
  readonly eventId: string;
  readonly sentAt: Date;
}

export interface MessageRow extends LogPosition {
  readonly control: null;
  readonly epoch: number;
  readonly messageId: string;
  readonly senderId: string;
  readonly quotedMessageId: string | null;
  readonly ciphertext: Buffer;
}

export interface ControlRow extends LogPosition {
  /** Identifies the event also after a device has uploaded it to a restored database. */
  readonly body: string;
  readonly control: Pick<ControlEvent, 'authorId' | 'action' | 'index'>;
}

export type LogRow = MessageRow | ControlRow;

export interface ServerLog {
  /** Every event that the database had before each restore, and last the current ones. Each is in sequence order. */
  readonly branches: readonly (readonly LogRow[])[];
  /** The messages that retention deleted before every recipient had acknowledged them. */
  readonly undeliveredEventIds: ReadonlySet<string>;
}
