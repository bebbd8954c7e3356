import { profileTextSchema } from '@wardline/protocol';
import type { DeviceInfo } from '../../../platform';

const FALLBACK_DEVICE_NAME = 'Phone';

/** A name that the server accepts. */
export async function getDeviceName(deviceInfo: DeviceInfo): Promise<string> {
  return profileTextSchema
    .catch(FALLBACK_DEVICE_NAME)
    .parse(await deviceInfo.getDeviceName());
}
