import type { CryptoProvider } from '../../../platform';
import { hashText } from '../../infrastructure/e2ee/hashText';
import { getLatestRevision } from '../model/messageContent';
import type { MessageEntry } from '../model/types';
import type { PayloadRegistry } from './payloadRegistry';

interface HashServices {
  readonly crypto: Pick<CryptoProvider, 'computeSha256'>;
  readonly payloads: PayloadRegistry;
}

/**
 * Identifies a revision to devices that number it differently. Undefined when this device lacks its text.
 * Excludes the first line's indentation, which a 1.0.0 device does not store.
 */
export function hashRevision(
  { crypto, payloads }: HashServices,
  message: MessageEntry,
  revision: number,
): string | undefined {
  const text = payloads.getRevisionText(message, revision);
  return text === null ? undefined : hashText(crypto, text.trim());
}

/** This device's number for a sender's revision. They differ when either device joined late or missed a correction. */
export function findLocalRevision(
  services: HashServices,
  message: MessageEntry,
  { revision, textHash }: { revision?: number; textHash?: string },
): number | null {
  const latestRevision = getLatestRevision(message);
  if (!textHash) {
    return revision ?? latestRevision;
  }
  return (
    [
      revision ?? latestRevision,
      ...[...Array(latestRevision + 1).keys()].reverse(),
    ].find(
      candidate => hashRevision(services, message, candidate) === textHash,
    ) ?? null
  );
}
