import type { Readable } from 'node:stream';
import { ProtocolError } from '@wardline/protocol';

/** A crash during a write can leave an object whose key has this suffix. It is listed so that it can be deleted. */
export const PARTIAL_SUFFIX = '.wardline-partial';

export type ObjectBody = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface OpenedObject {
  /** The caller consumes or destroys it. */
  readonly body: Readable;
  readonly byteCount: number;
}

/**
 * Holds attachments, transfer parts and audit copies. Every method rejects with a `MediaStoreError` during an
 * outage, so a null result means that the store has no such object.
 */
export interface MediaStore {
  /** Atomic, and durable once it resolves. An error of `body` is rethrown unchanged. Returns the byte count. */
  writeObject(key: string, body: ObjectBody): Promise<number>;
  openObject(key: string): Promise<OpenedObject | null>;
  statObject(
    key: string,
  ): Promise<{ byteCount: number; modifiedAt: Date } | null>;
  /** Idempotent. */
  deleteObject(key: string): Promise<void>;
  /** Yields the keys with no `/` after `prefix`, which is empty or ends with `/`. */
  listKeys(prefix: string): AsyncIterable<string>;
  /** Rejects when the store is read-only or full. */
  assertWritable(): Promise<void>;
}

/** Its code is `unavailable`, which devices retry. They also see its message, so `reason` holds no path or address. */
export class MediaStoreError extends ProtocolError {
  readonly reason: string;

  constructor(subject: string, reason: string) {
    super('unavailable', `${subject} is not usable: ${reason}`);
    this.reason = reason;
  }
}

/** Converts only a file system error. */
export function toFileOutage(subject: string, error: unknown): unknown {
  const { syscall, code } = error as NodeJS.ErrnoException;
  return syscall ? new MediaStoreError(subject, String(code)) : error;
}
