import {
  MAX_LIBRARY_QUERY_COUNT,
  MAX_PHOTO_EDGE,
  parseInput,
  ProtocolError,
} from '@wardline/protocol';
import {
  type LibraryEntry,
  MAX_LIBRARY_ENTRY_COUNT,
  type TeachingCase,
  teachingCaseSchema,
} from '@wardline/protocol/payloads/teachingLibrary';
import { generateKey } from '../../infrastructure/e2ee/aead';
import { createId } from '../../infrastructure/runtime/createId';
import { assertDefined } from '../../infrastructure/runtime/errors';
import { uploadObject } from '../../messaging/attachments/uploadObject';
import { canWriteInConversation } from '../../messaging/conversations/sendRestriction';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { isJpegWithinEdge } from '../photos/jpegSegments';
import type { EncodedPhoto } from '../photos/photoRenderer';
import { createEntryCipher } from './entryCipher';
import { createLibraryIndex, MAX_PROPOSAL_COUNT } from './libraryIndex';

export type TeachingCaseText = Pick<
  TeachingCase,
  'details' | 'conclusion' | 'polls'
>;

export interface EntryRef {
  readonly conversationId: string;
  readonly entryId: string;
}

/** An entry without its key. */
export interface EntryView extends EntryRef {
  readonly authorId: string;
  readonly isAccepted: boolean;
  /** The original case has been corrected, reopened or deleted since. */
  readonly isOutdated: boolean;
  readonly canAccept: boolean;
  readonly canWithdraw: boolean;
}

type LibraryDependencies = Pick<
  MessagingServices,
  | 'api'
  | 'composer'
  | 'contacts'
  | 'conversations'
  | 'conversationSettings'
  | 'crypto'
  | 'getSessionPhase'
  | 'pinnedKeys'
  | 'serverClock'
  | 'store'
  | 'timelines'
  | 'userId'
>;

function createLimitError(limitName: string, limit: number): ProtocolError {
  return new ProtocolError(
    'quota_exceeded',
    `limit exceeded: ${limitName}=${limit}`,
    { limitName },
  );
}

/**
 * Each change goes to the server first and is then queued as a payload. An interruption between the two leaves a
 * state that the user can repeat the change from, or an entry whose key nobody has, which the server expires.
 */
export function createTeachingLibrary(services: LibraryDependencies) {
  const { api, composer, contacts, conversations, crypto, userId } = services;
  const index = createLibraryIndex(services);

  function getEntry({ conversationId, entryId }: EntryRef): LibraryEntry {
    const entry = index.getEntry(conversationId, entryId);
    if (!entry) {
      throw new ProtocolError(
        'not_found',
        `library entry was withdrawn: entryId=${entryId}`,
      );
    }
    return entry;
  }

  function assertNotFull(conversationId: string): void {
    if (index.isFull(conversationId)) {
      throw createLimitError('maxLibraryEntryCount', MAX_LIBRARY_ENTRY_COUNT);
    }
  }

  async function submitAcceptance(
    conversationId: string,
    entry: LibraryEntry,
  ): Promise<void> {
    assertNotFull(conversationId);
    await api.callRoute('acceptLibraryEntry', {
      conversationId,
      entryId: entry.entryId,
    });
    composer.sendAction(conversationId, {
      kind: 'accept_entry',
      ...entry,
      sourceCaseId: index.sources.findSource(conversationId, entry.entryId)
        ?.caseId,
    });
  }

  async function uploadEntry(
    conversationId: string,
    text: TeachingCaseText,
    photos: readonly EncodedPhoto[],
  ): Promise<LibraryEntry> {
    const teachingCase = parseInput(teachingCaseSchema, {
      ...text,
      photos: [],
      consentConfirmedAt: Math.round(services.serverClock.getEstimateMs()),
    });
    const entryId = createId(crypto);
    const entry = {
      entryId,
      authorId: userId,
      contentKey: generateKey(crypto),
    };
    const cipher = createEntryCipher(crypto, conversationId, entry);
    for (const [photoIndex, { jpeg, width, height }] of photos.entries()) {
      const body = cipher.encryptPart(photoIndex, jpeg);
      teachingCase.photos.push({
        objectKey: await uploadObject(
          api,
          { conversationId, messageId: entryId },
          body,
        ),
        byteCount: body.length,
        width,
        height,
      });
    }
    await api.callRoute('createLibraryEntry', {
      conversationId,
      entryId,
      ciphertext: cipher.encryptCase(teachingCase),
      objectKeys: teachingCase.photos.map(photo => photo.objectKey),
    });
    return entry;
  }

  return {
    index,

    /** The proposals that the user made or can decide, then the accepted entries; each newest first. */
    listEntries(conversationId: string): EntryView[] {
      const acceptedEntries = index.listAccepted(conversationId);
      // `shared_state` can bring an acceptance that this device missed.
      const proposals = index
        .listProposals(conversationId)
        .filter(({ entryId }) => !index.isAccepted(conversationId, entryId));
      const entries = [...acceptedEntries, ...proposals];
      if (entries.length === 0 || !conversations.isMember(conversationId)) {
        return [];
      }
      const isAdmin = conversations.isGroupAdmin(conversationId, userId);
      const canWrite = canWriteInConversation(services, conversationId);
      return entries
        .map(({ entryId, authorId, isOutdated }, entryIndex) => {
          const isAccepted = entryIndex < acceptedEntries.length;
          return {
            conversationId,
            entryId,
            authorId,
            isAccepted,
            isOutdated:
              isOutdated ??
              !!index.sources.findSource(conversationId, entryId)?.hasChanged,
            canAccept: isAdmin && canWrite && !isAccepted,
            canWithdraw: isAdmin || authorId === userId,
          };
        })
        .filter(
          view =>
            (view.isAccepted || view.canWithdraw) &&
            !contacts.isBlocked(view.authorId),
        )
        .reverse();
    },

    /** By entry id. A case is null when the server no longer has it, or it fails decryption. */
    async loadCases(conversationId: string, entryIds: readonly string[]) {
      const casesById: Record<string, TeachingCase | null> = Object.fromEntries(
        entryIds.map(entryId => [entryId, null]),
      );
      for (
        let offset = 0;
        offset < entryIds.length;
        offset += MAX_LIBRARY_QUERY_COUNT
      ) {
        const { entries } = await api.callRoute('queryLibraryEntries', {
          conversationId,
          entryIds: entryIds.slice(offset, offset + MAX_LIBRARY_QUERY_COUNT),
        });
        for (const { entryId, ciphertext } of entries) {
          const entry = index.getEntry(conversationId, entryId);
          if (entry) {
            casesById[entryId] = createEntryCipher(
              crypto,
              conversationId,
              entry,
            ).decryptCase(ciphertext);
          }
        }
      }
      return casesById;
    },

    /** Resolves to the JPEG, which stays in memory. */
    async loadPhoto(
      ref: EntryRef,
      { photos }: TeachingCase,
      photoIndex: number,
    ): Promise<Uint8Array> {
      const description = `photoIndex=${photoIndex} of entryId=${ref.entryId}`;
      const { objectKey, byteCount } = assertDefined(
        photos[photoIndex],
        description,
      );
      const encrypted = await api.sendRequest({
        method: 'GET',
        path: `/media/${objectKey}`,
        responseByteCount: byteCount,
      });
      const jpeg = createEntryCipher(
        crypto,
        ref.conversationId,
        getEntry(ref),
      ).decryptPart(photoIndex, encrypted);
      if (!jpeg || !isJpegWithinEdge(jpeg, MAX_PHOTO_EDGE)) {
        throw new ProtocolError('not_found', `corrupted photo: ${description}`);
      }
      return jpeg;
    },

    /** Call once the user has confirmed the patient's consent. An admin's own case needs no other admin. */
    async submitCase(
      conversationId: string,
      text: TeachingCaseText,
      photos: readonly EncodedPhoto[],
      sourceCaseId?: string,
    ): Promise<EntryRef> {
      const isAdmin = conversations.isGroupAdmin(conversationId, userId);
      assertNotFull(conversationId);
      if (!isAdmin && !index.canPropose(conversationId, userId)) {
        throw createLimitError('maxProposalCount', MAX_PROPOSAL_COUNT);
      }
      const entry = await uploadEntry(conversationId, text, photos);
      index.sources.addSource(conversationId, entry.entryId, sourceCaseId);
      if (isAdmin) {
        await submitAcceptance(conversationId, entry);
      } else {
        composer.sendAction(conversationId, {
          kind: 'propose_entry',
          ...entry,
          sourceCaseId,
        });
      }
      return { conversationId, entryId: entry.entryId };
    },

    acceptEntry: async (ref: EntryRef) =>
      submitAcceptance(ref.conversationId, getEntry(ref)),

    /** Also declines a proposal. */
    async withdrawEntry({ conversationId, entryId }: EntryRef): Promise<void> {
      await api.callRoute('deleteLibraryEntry', { conversationId, entryId });
      if (canWriteInConversation(services, conversationId)) {
        composer.sendAction(conversationId, {
          kind: 'withdraw_entry',
          entryId,
        });
      }
    },
  };
}
