import type { Platform } from '../../src/platform';
import { createNodeCryptoProvider } from './createNodeCryptoProvider';
import { createStandIns } from './createStandIns';
import { fetchTransport } from './fetchTransport';
import { jpegImageCodec } from './jpegImageCodec';
import { createMemoryDisk, type MemoryDisk } from './memoryDisk';

/** A Platform whose members have test controls. `disk` holds the content of all four storage members. */
export type MemoryPlatform = ReturnType<typeof createStandIns> &
  Pick<Platform, 'crypto' | 'imageCodec'> & { readonly disk: MemoryDisk };

export type MemoryPlatformOverrides = Partial<Platform> & {
  readonly disk?: MemoryDisk;
};

/**
 * Creates a device for Node. Override `disk` to start a new process on an existing device's storage.
 * An overriding `transport` is used as is, so `networkMonitor` does not switch it.
 */
export function createMemoryPlatform(): MemoryPlatform;
export function createMemoryPlatform<Overrides extends MemoryPlatformOverrides>(
  overrides?: Overrides,
): Omit<MemoryPlatform, keyof Overrides> & Required<Overrides>;
export function createMemoryPlatform(
  overrides: MemoryPlatformOverrides = {},
): Platform & { readonly disk: MemoryDisk } {
  const disk = overrides.disk ?? createMemoryDisk();
  return {
    ...createStandIns(disk, fetchTransport),
    crypto: createNodeCryptoProvider(),
    imageCodec: jpegImageCodec,
    ...overrides,
    disk,
  };
}
