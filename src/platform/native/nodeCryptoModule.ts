interface GcmCipher {
  setAAD(associatedData: Uint8Array): unknown;
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** A KeyObject or a DER key. Wide because each module's types name its own KeyObject and Buffer classes. */
type KeyInput = object | string;

export interface KeyObject {
  export(options: { format: 'der'; type: 'spki' }): Uint8Array;
}

/** The part of the node:crypto API that react-native-quick-crypto also implements and Wardline uses. */
export interface NodeCryptoModule {
  randomBytes(byteCount: number): Uint8Array;
  createHash(algorithm: 'sha256'): {
    update(data: Uint8Array): { digest(): Uint8Array };
  };
  hkdfSync(
    digest: 'sha256',
    inputKey: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    keyLength: number,
  ): ArrayBuffer | Uint8Array;
  scrypt(
    password: Uint8Array,
    salt: Uint8Array,
    keyLength: number,
    options: { N: number; r: number; p: number; maxmem: number },
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createCipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmCipher & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: 'aes-256-gcm',
    key: Uint8Array,
    nonce: Uint8Array,
  ): GcmCipher & { setAuthTag(tag: Uint8Array): unknown };
  createPrivateKey(key: KeyInput): KeyObject;
  createPublicKey(key: KeyInput): KeyObject;
  /** Returns a Buffer, which react-native-quick-crypto types as `Buffer | void`. */
  diffieHellman(keys: { privateKey: KeyInput; publicKey: KeyInput }): unknown;
  sign(algorithm: null, message: Uint8Array, key: KeyInput): Uint8Array;
  verify(
    algorithm: null,
    message: Uint8Array,
    key: KeyInput,
    signature: Uint8Array,
  ): boolean;
  /** Runs on the module's thread pool. */
  verify(
    algorithm: null,
    message: Uint8Array,
    key: KeyInput,
    signature: Uint8Array,
    callback: (error: Error | null, isValid?: boolean) => void,
  ): void;
}
