interface KeyPair {
  readonly publicKey: Uint8Array;
  readonly privateKey: Uint8Array;
}

interface Ed25519Signer {
  readonly publicKey: Uint8Array;
  signMessage(message: Uint8Array): Uint8Array;
}

export interface ScryptParameters {
  readonly N: number;
  readonly r: number;
  readonly p: number;
  readonly keyLength: number;
}

/** HPKE base mode with ML-KEM-768 + X25519, HKDF-SHA256 and AES-256-GCM. */
export interface KeySealer {
  /** The public key has 1,216 bytes and the private key 32. */
  generateKeyPair(): Promise<KeyPair>;
  /** Returns the encapsulated secret followed by the ciphertext. */
  sealSecret(
    publicKey: Uint8Array,
    secret: Uint8Array,
    info: Uint8Array,
  ): Promise<Uint8Array>;
  /** Rejects when `sealed` or `info` fails authentication. */
  openSecret(
    privateKey: Uint8Array,
    sealed: Uint8Array,
    info: Uint8Array,
  ): Promise<Uint8Array>;
}

/** Cryptographic primitives. All keys are raw bytes. */
export interface CryptoProvider {
  getRandomBytes(byteCount: number): Uint8Array;
  computeSha256(data: Uint8Array): Uint8Array;
  deriveHkdfSha256(
    inputKey: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    keyLength: number,
  ): Uint8Array;
  deriveScrypt(
    password: Uint8Array,
    salt: Uint8Array,
    parameters: ScryptParameters,
  ): Promise<Uint8Array>;
  /** Returns parts for the caller to concatenate: the ciphertext, followed by the 16-byte tag. */
  encryptAesGcm(
    key: Uint8Array,
    nonce: Uint8Array,
    plaintext: Uint8Array,
    associatedData: Uint8Array,
  ): readonly Uint8Array[];
  /** Throws when authentication fails. */
  decryptAesGcm(
    key: Uint8Array,
    nonce: Uint8Array,
    ciphertext: Uint8Array,
    associatedData: Uint8Array,
  ): Uint8Array;
  getX25519PublicKey(privateKey: Uint8Array): Uint8Array;
  /** Throws for a low-order `publicKey`. */
  computeX25519Secret(
    privateKey: Uint8Array,
    publicKey: Uint8Array,
  ): Uint8Array;
  createEd25519Signer(seed: Uint8Array): Ed25519Signer;
  /** Returns false, and never throws, for a malformed key or signature. */
  verifyEd25519(
    publicKey: Uint8Array,
    message: Uint8Array,
    signature: Uint8Array,
  ): boolean;
  /** Like `verifyEd25519`, outside the JavaScript thread. Never rejects. */
  verifyEd25519Async(
    publicKey: Uint8Array,
    message: Uint8Array,
    signature: Uint8Array,
  ): Promise<boolean>;
  readonly keySealer: KeySealer;
}
