import { z } from 'zod';
import { MAX_CIPHERTEXT_BYTES, MAX_PHOTO_COUNT } from './limits';
import { createBase64Schema, idSchema } from './primitives';
import { defineRoute, emptySchema } from './routeDefinition';

export const MAX_LIBRARY_QUERY_COUNT = 25;

const ENTRY_PATH = '/groups/:conversationId/library/:entryId';
const entryRefSchema = z.object({
  conversationId: idSchema,
  entryId: idSchema,
});
const ciphertextSchema = createBase64Schema(1, MAX_CIPHERTEXT_BYTES);

export const libraryRoutes = {
  createLibraryEntry: defineRoute(
    'PUT',
    ENTRY_PATH,
    'Store an encrypted teaching case for an admin to accept',
    entryRefSchema.extend({
      ciphertext: ciphertextSchema,
      /** Uploaded with `entryId` as their `messageId`. */
      objectKeys: z.array(idSchema).max(MAX_PHOTO_COUNT),
    }),
    emptySchema,
  ),
  acceptLibraryEntry: defineRoute(
    'POST',
    `${ENTRY_PATH}/accept`,
    'Keep a teaching case, and serve it to every member',
    entryRefSchema,
    emptySchema,
  ),
  deleteLibraryEntry: defineRoute(
    'DELETE',
    ENTRY_PATH,
    'Delete a teaching case and its photos',
    entryRefSchema,
    emptySchema,
  ),
  queryLibraryEntries: defineRoute(
    'POST',
    '/groups/:conversationId/library/query',
    'Read the encrypted teaching cases that the caller may see',
    z.object({
      conversationId: idSchema,
      entryIds: z.array(idSchema).max(MAX_LIBRARY_QUERY_COUNT),
    }),
    z.object({
      entries: z.array(
        z.object({ entryId: idSchema, ciphertext: ciphertextSchema }),
      ),
    }),
  ),
};
