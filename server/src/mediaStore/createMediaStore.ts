import type { ServerConfig } from '../config/serverConfig';
import { createDirectoryStore } from './directoryStore';
import type { MediaStore } from './mediaStore';

export async function createMediaStore({
  mediaLocation,
  limits,
}: Pick<ServerConfig, 'limits' | 'mediaLocation'>): Promise<MediaStore> {
  if (typeof mediaLocation === 'string') {
    return createDirectoryStore(mediaLocation);
  }
  // Only a deployment with a bucket loads the SDK.
  const { createBucketStore } = await import('./bucketStore');
  return createBucketStore(mediaLocation, limits.mediaBucketTimeoutMs);
}
