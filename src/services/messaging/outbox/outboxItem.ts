import {
  type Attachment,
  isContentPayload,
  parsePayloadDraft,
  type PayloadDraft,
  SECOND_MS,
} from '@wardline/protocol';
import type { ClockReading } from '../../infrastructure/time/stopwatch';
import type { MessageRef } from '../model/types';

export type SendFailure =
  | 'no_response'
  | 'not_member'
  | 'session_replaced'
  | 'conversation_closed'
  | 'announcements_only'
  | 'payload_too_large'
  | 'quota_exceeded'
  | 'message_quota_exceeded'
  | 'photo_missing'
  | 'case_not_sent';

/** An item that keeps failing blocks later ones for this long, so that a short outage does not change their order. */
export const MIN_RETRY_DURATION_MS = 30 * SECOND_MS;

export interface OutboxItem extends MessageRef {
  /** Holds no text copied from other messages. That is added at send time, so a deletion leaves none here. */
  readonly payload: PayloadDraft;
  readonly counter: number;
  /** An estimate that depends on the wall clock. */
  readonly createdAt: number;
  /** Missing in items of release 1.0.0. */
  readonly creationClocks?: ClockReading;
  /** A message or correction that the user wrote later was sent first. */
  readonly isOvertaken?: boolean;
  /** Set for an action that this device has applied already, and sends again for members that lack it. */
  readonly repeatCount?: number;
  readonly attemptCount: number;
  /** The timeouts and delays of those attempts. Ignored while `attemptCount` is 0. */
  readonly retryDurationMs?: number;
  /** Null while the item is queued. */
  readonly failure: SendFailure | null;
  /** An item that awaits an upload blocks later items until this is set, after failures or a stall. */
  readonly hasUploadFailed: boolean;
  readonly uploads?: {
    /** Of the first parts of the payload's attachments, in order. */
    readonly objectKeys: readonly string[];
    /** The server time and log generation of the first upload. */
    readonly startedAt: number;
    readonly generation: number;
  };
}

/** Version 1 stored a wire payload with empty values, and its uploads in the payload's `photos`. */
export function migrateOutboxItem({
  firstUpload,
  payload,
  ...item
}: Omit<OutboxItem, 'payload'> & {
  readonly payload: { kind: string; photos?: readonly Attachment[] };
  readonly firstUpload?: { startedAt: number; generation: number };
}): OutboxItem {
  const objectKeys = (payload.photos ?? []).flatMap(
    ({ objectKey }) => objectKey ?? [],
  );
  return {
    ...item,
    payload: parsePayloadDraft(payload),
    uploads: firstUpload && { ...firstUpload, objectKeys },
  };
}

export const isRevisionPayload = (payload: PayloadDraft) =>
  isContentPayload(payload) || payload.kind === 'edit';

/** Whether a bubble shows this item's queued or failed state. */
export function isShownOnBubble({ payload }: OutboxItem): boolean {
  return isRevisionPayload(payload) || payload.kind === 'delete';
}

export function hasFailedPermanently({ failure }: OutboxItem): boolean {
  return failure !== null && failure !== 'no_response';
}
