import type { Contacts } from '../../account/contacts/contacts';
import type { TableDefinition } from '../../infrastructure/storage/tableDefinition';
import type { MessageEntry, TimelineEntry } from '../model/types';

export interface MessageChange {
  /** Null for a new entry. */
  readonly previous: MessageEntry | null;
  readonly message: MessageEntry;
  readonly index: number;
  /** True for a new entry, and for the content that replaces an unsupported placeholder. */
  readonly isNewContent: boolean;
}

/** Keeps an index consistent with the timelines, inside their transaction. It changes no timeline and emits nothing. */
export interface Projection {
  /** When one of these is new or has another version, the derived ones are cleared and every entry is applied again. */
  readonly rebuiltTables?: readonly TableDefinition[];
  /** For each new message or notice. */
  applyNewEntry?(entry: TimelineEntry, index: number): void;
  /** For each new or changed message. */
  applyMessageChange?(change: MessageChange): void;
}

/** `listProjections` returns the one ordered list. It is called at the first change. */
export function createProjectionRunner(
  listProjections: () => readonly Projection[],
) {
  let projections: readonly Projection[] | undefined;
  /** Null unless projections are running. */
  let followUps: (() => void)[] | null = null;

  return {
    runProjections(
      applyProjection: (projection: Projection) => void,
      timelineId: string,
    ): void {
      if (followUps) {
        throw new Error(
          `a projection changed a timeline: timelineId=${timelineId}`,
        );
      }
      const ownFollowUps: (() => void)[] = (followUps = []);
      try {
        // Objects of one shape keep the engine's inline caches monomorphic.
        projections ??= listProjections().map(
          ({ applyNewEntry, applyMessageChange }) => ({
            applyNewEntry,
            applyMessageChange,
          }),
        );
        projections.forEach(applyProjection);
      } finally {
        followUps = null;
      }
      ownFollowUps.forEach(runFollowUp => runFollowUp());
    },

    /** Runs `followUp` in the same transaction, once every projection has seen the current change, if there is one. */
    runAfterProjections(followUp: () => void): void {
      if (followUps) {
        followUps.push(followUp);
      } else {
        followUp();
      }
    },
  };
}

export function projectNewEntry(
  projection: Projection,
  entry: TimelineEntry,
  index: number,
): void {
  projection.applyNewEntry?.(entry, index);
  if (entry.type === 'message') {
    projection.applyMessageChange?.({
      previous: null,
      message: entry,
      index,
      isNewContent: true,
    });
  }
}

/** Whether `change` is a new or corrected message, from a sender who is not blocked, that the user has yet to see. */
export function isArrival(
  contacts: Pick<Contacts, 'isBlocked'>,
  { previous, message, isNewContent }: MessageChange,
): boolean {
  return (
    message.isUnread &&
    (isNewContent || previous?.edit !== message.edit) &&
    !contacts.isBlocked(message.senderId)
  );
}
