export { expect } from '@playwright/test';
export {
  DEV_PIN,
  type HeadlessDevice,
} from '../../../dev/headless/headlessDevice';
export { connectDevices, createGroup } from '../../../dev/headless/scenarios';
export { expectAccessible, waitForStableScreen } from './appearance';
export { generatePhoneNumber, test } from './fixtures';
export type { Phone } from './phone';
