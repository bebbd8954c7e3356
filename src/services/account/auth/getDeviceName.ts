import { profileTextSchema } from '@wardline/protocol';
import type { DeviceInfo } from '../../../platform';

/** Another device displays it, and it is a word in every supported language. */
const FALLBACK_DEVICE_NAME = 'Smartphone';

/** A name that the server accepts. */
export async function getDeviceName(deviceInfo: DeviceInfo): Promise<string> {
  return profileTextSchema
    .catch(FALLBACK_DEVICE_NAME)
    .parse(await deviceInfo.getDeviceName());
}
