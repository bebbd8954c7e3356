import {
  concatBytes,
  createBase64Schema,
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeFields,
  encodeUtf8,
  parseJson,
  profileTextSchema,
} from '@wardline/protocol';
import { z } from 'zod';
import type { CryptoProvider } from '../../../platform';
import {
  decryptBytes,
  deriveKey,
  encryptBytes,
  KEY_BYTES,
} from '../../infrastructure/e2ee/aead';
import { releaseVersionsSchema } from './releaseVersions';
import { TransferError } from './transferError';

/** Every release must keep these fields, so that an earlier one can tell that it is outdated. */
const HANDSHAKE_SCHEMAS = {
  offer: z.object({
    versions: releaseVersionsSchema,
    fileByteCount: z.int(),
    recordByteCount: z.int(),
  }),
  request: z.object({
    publicKey: createBase64Schema(1216),
    deviceName: profileTextSchema,
  }),
};
type HandshakeKind = keyof typeof HANDSHAKE_SCHEMAS;
type Handshake<Kind extends HandshakeKind> = z.infer<
  (typeof HANDSHAKE_SCHEMAS)[Kind]
>;

/** Authenticates the handshake with the code, and derives the transfer key from the code and an HPKE secret. */
export function createHandshakeCipher(
  crypto: CryptoProvider,
  { transferId, code }: { transferId: string; code: string },
) {
  const codeKey = deriveKey(
    crypto,
    encodeUtf8(code),
    encodeFields('transfer-code-key', transferId),
  );
  const secretInfo = encodeFields('transfer-secret', transferId);
  const deriveTransferKey = (secret: Uint8Array) =>
    encodeBase64(
      deriveKey(
        crypto,
        concatBytes(secret, codeKey),
        encodeFields('transfer-key'),
      ),
    );

  return {
    encryptHandshake: <Kind extends HandshakeKind>(
      kind: Kind,
      value: Handshake<Kind>,
    ) =>
      encodeBase64(
        encryptBytes(
          crypto,
          codeKey,
          encodeUtf8(JSON.stringify(value)),
          encodeFields(`transfer-${kind}`),
        ),
      ),

    /** Returns null unless its author had the same code. */
    decryptHandshake<Kind extends HandshakeKind>(
      kind: Kind,
      encrypted: string,
    ): Handshake<Kind> | null {
      const plaintext = decryptBytes(
        crypto,
        codeKey,
        decodeBase64(encrypted),
        encodeFields(`transfer-${kind}`),
      );
      const result = HANDSHAKE_SCHEMAS[kind].safeParse(
        plaintext && parseJson(decodeUtf8(plaintext)),
      );
      return (result.data as Handshake<Kind> | undefined) ?? null;
    },

    async sealTransferKey(publicKey: string) {
      const secret = crypto.getRandomBytes(KEY_BYTES);
      const sealedSecret = await crypto.keySealer.sealSecret(
        decodeBase64(publicKey),
        secret,
        secretInfo,
      );
      return {
        sealedSecret: encodeBase64(sealedSecret),
        transferKey: deriveTransferKey(secret),
      };
    },

    openTransferKey: (privateKey: string, sealedSecret: string) =>
      crypto.keySealer
        .openSecret(
          decodeBase64(privateKey),
          decodeBase64(sealedSecret),
          secretInfo,
        )
        .then(deriveTransferKey, () => {
          throw new TransferError('corrupted', 'field=sealedSecret');
        }),
  };
}

/** Binds each part to its index, so the target rejects a part that is altered, repeated, skipped or out of order. */
export function createPartCipher(crypto: CryptoProvider, transferKey: string) {
  const deriveSubkey = (label: 'transfer-part' | 'transfer-receipt') =>
    deriveKey(crypto, decodeBase64(transferKey), encodeFields(label));
  const partKey = deriveSubkey('transfer-part');
  const getAssociatedData = (partIndex: number) =>
    encodeFields('transfer-part', partIndex);

  return {
    /** The target reveals it only once it has stored everything. */
    receipt: encodeBase64(deriveSubkey('transfer-receipt')),

    encryptPart: (partIndex: number, plaintext: Uint8Array) =>
      encryptBytes(crypto, partKey, plaintext, getAssociatedData(partIndex)),

    decryptPart(partIndex: number, encrypted: Uint8Array): Uint8Array {
      const plaintext = decryptBytes(
        crypto,
        partKey,
        encrypted,
        getAssociatedData(partIndex),
      );
      if (!plaintext) {
        throw new TransferError('corrupted', `partIndex=${partIndex}`);
      }
      return plaintext;
    },
  };
}
