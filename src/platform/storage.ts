/** The keychain. Items stay on this device. A read error rejects; it never resolves to null. */
export interface SecureStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
  listItemNames(): Promise<readonly string[]>;
}

export type BiometryKind = 'face' | 'fingerprint';

/** One keychain item that the operating system releases only after a biometric check. */
export interface BiometricStorage {
  /** Null when nothing is enrolled or the system cannot enforce the check. No secret is released then. */
  getBiometryKind(): Promise<BiometryKind | null>;
  setSecret(secret: string): Promise<void>;
  /** Resolves to null when the item is missing or the user cancels. */
  getSecret(prompt: { title: string; cancel: string }): Promise<string | null>;
  removeSecret(): Promise<void>;
}

/** Synchronous, with no transactions. One `set` is atomic and throws when the disk is full. */
export interface KeyValueStore {
  get(key: string): Uint8Array | undefined;
  set(key: string, value: Uint8Array): void;
  remove(key: string): void;
  getAllKeys(): readonly string[];
  /** At least the size of the live keys and values. */
  getByteCount(): number;
  /** Rewrites the backing file without removed and overwritten values, and flushes it to the disk. */
  compactFile(): void;
}

export interface KeyValueStorage {
  /** Creates the store if it is missing. `encryptionKey` has exactly 32 ASCII characters. */
  openStore(storeId: string, encryptionKey?: string): KeyValueStore;
  hasStore(storeId: string): boolean;
  /** Does nothing when the store is missing. */
  deleteStore(storeId: string): void;
}

export interface StoredFile {
  readonly fileName: string;
  readonly byteCount: number;
  /** The wall time of its last write, to the second or better. */
  readonly modifiedAt: number;
}

/** One flat, private directory that is excluded from device backups. */
export interface FileStorage {
  /** Replaces the file atomically. */
  writeFile(fileName: string, data: Uint8Array): Promise<void>;
  /** Resolves once every completed write would survive a power failure. Its cost grows with the number of files. */
  flushFiles(): Promise<void>;
  readFile(fileName: string): Promise<Uint8Array | null>;
  /** Does nothing when the file is missing. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<readonly string[]>;
  listFiles(): Promise<readonly StoredFile[]>;
  /** Of the volume that holds the files and the key-value stores. */
  getFreeByteCount(): Promise<number>;
  deleteAllFiles(): Promise<void>;
}

/** One directory of the app's private cache, which is never backed up. Only `plaintextFiles.ts` and the wipe use it. */
export interface PlaintextCache {
  /** Creates an empty file and resolves to its absolute path. */
  createFile(fileName: string): Promise<string>;
  appendBytes(path: string, data: Uint8Array): Promise<void>;
  /** Returns fewer than `maxByteCount` bytes only at the end of the file. */
  readBytes(
    path: string,
    offset: number,
    maxByteCount: number,
  ): Promise<Uint8Array>;
  getByteCount(path: string): Promise<number>;
  /** Does nothing when the file is missing. */
  deleteFile(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}
