export { expect } from '@playwright/test';
export {
  DEV_PIN_CODE,
  type HeadlessDevice,
} from '../../../dev/headless/headlessDevice';
export { connectDevices, createGroup } from '../../../dev/headless/scenarios';
export { expectAccessible, waitForStableScreen } from './appearance';
export { generatePhoneNumber, test } from './fixtures';
export type { BrowserDevice } from './browserDevice';
