import { z } from 'zod';
import { profileTextSchema } from './accounts';
import { encodeFields } from './encoding';
import { DAY_MS, HOUR_MS } from './limits';
import {
  countSchema,
  createBase64Schema,
  hashSchema,
  idSchema,
  signatureSchema,
} from './primitives';
import { defineRoute, emptySchema } from './routeDefinition';

export const TRANSFER_CODE_LENGTH = 30;
/** From the creation of a transfer until its acceptance. */
export const TRANSFER_CODE_LIFETIME_MS = HOUR_MS;
/** From the acceptance of a transfer until its commit. */
export const TRANSFER_LIFETIME_MS = DAY_MS;
/** Fits a file of `MAX_MEDIA_BYTES` with its name. */
export const MAX_TRANSFER_PART_BYTES = 10 * 1024 * 1024;

const byteCountSchema = z.int().min(0);
const offerSchema = createBase64Schema(1, 16 * 1024);
const handshakeSchema = createBase64Schema(1, 4 * 1024);
const transferIdSchema = z.object({ transferId: idSchema });

/** The move of an account from its source device to a target device. The server can read none of the binary fields. */
const transferSchema = transferIdSchema.extend({
  /** `committed` and `aborted` are final. */
  state: z.enum(['open', 'accepted', 'committed', 'aborted']),
  request: handshakeSchema.nullable(),
  sealedSecret: handshakeSchema.nullable(),
  receipt: hashSchema.nullable(),
  partCount: countSchema,
  /** The source's estimate of the size of all parts. */
  expectedByteCount: byteCountSchema,
  uploadedByteCount: byteCountSchema,
  /** Of the parts that the target has stored. */
  storedByteCount: byteCountSchema,
});
export type Transfer = z.infer<typeof transferSchema>;

/** The path parameters of `PUT` and `GET /transfers/:transferId/parts/:partIndex`. */
export const transferPartSchema = transferIdSchema.extend({
  partIndex: z.string().regex(/^\d{1,9}$/, 'expected at most 9 digits'),
});

/** `targetTokenHash` is the SHA-256 of the target's session token. */
export function encodeTransferCommitForSigning(
  transferId: string,
  targetTokenHash: Uint8Array,
): Uint8Array {
  return encodeFields('transfer-commit', transferId, targetTokenHash);
}

/** A route that returns a transfer is idempotent, and changes nothing in a state that it does not apply to. */
export const transferRoutes = {
  createTransfer: defineRoute(
    'POST',
    '/transfers',
    'Offer the account to a new device, and abort any earlier transfer',
    transferIdSchema.extend({
      offer: offerSchema,
      expectedByteCount: byteCountSchema,
    }),
    transferSchema,
  ),
  getTransferOffer: defineRoute(
    'GET',
    '/me/transfer-offer',
    'Read the offer of the account’s open transfer',
    emptySchema,
    transferIdSchema.extend({ offer: offerSchema }),
    'provisional',
  ),
  getTransfer: defineRoute(
    'GET',
    '/transfers/:transferId',
    'Read a transfer as its source or target',
    transferIdSchema,
    transferSchema,
    'token',
  ),
  requestTransfer: defineRoute(
    'POST',
    '/transfers/:transferId/request',
    'Ask to be the target of an open transfer',
    transferIdSchema.extend({ request: handshakeSchema }),
    transferSchema,
    'token',
  ),
  acceptTransfer: defineRoute(
    'POST',
    '/transfers/:transferId/accept',
    'Accept the current request as the source',
    transferIdSchema.extend({
      request: handshakeSchema,
      sealedSecret: handshakeSchema,
    }),
    transferSchema,
    'token',
  ),
  reportTransferProgress: defineRoute(
    'PUT',
    '/transfers/:transferId/progress',
    'Report the size of the parts that the target has stored',
    transferIdSchema.extend({ storedByteCount: byteCountSchema }),
    transferSchema,
    'token',
  ),
  commitTransfer: defineRoute(
    'POST',
    '/transfers/:transferId/commit',
    'Replace the source’s session with the target’s',
    transferIdSchema.extend({
      signature: signatureSchema,
      receipt: hashSchema,
      deviceName: profileTextSchema,
    }),
    transferSchema,
    'token',
  ),
  abortTransfer: defineRoute(
    'POST',
    '/transfers/:transferId/abort',
    'Abort a transfer, or withdraw a request that is not yet accepted',
    transferIdSchema,
    transferSchema,
    'token',
  ),
};
