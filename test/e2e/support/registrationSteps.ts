import { expect } from '@playwright/test';
import type { BrowserDevice } from './browserDevice';
import { confirmInSheet } from './commonSteps';
import { generatePhoneNumber } from './fixtures';

export function getCodeInput({ page }: BrowserDevice) {
  return page.getByRole('textbox', { name: '6-digit code' });
}

export function getPhoneInput({ page }: BrowserDevice) {
  return page.getByRole('textbox', { name: 'Phone number' });
}

/** Goes from Welcome to Code entry, and returns the number. */
export async function requestCode(
  device: BrowserDevice,
  phoneNumber = generatePhoneNumber(),
) {
  await device.getButton('Get started').click();
  await getPhoneInput(device).fill(phoneNumber);
  await device.getButton('Send code').click();
  await expect(getCodeInput(device)).toBeVisible();
  return phoneNumber;
}

export async function submitProfile(device: BrowserDevice, fullName: string) {
  await device.page.getByRole('textbox', { name: 'Full name' }).fill(fullName);
  await device.page.getByRole('radio', { name: 'Nurse' }).click();
  await device.getButton('Continue').click();
}

/** Completes the PIN step of a new device, and declines biometric unlock. */
export async function choosePinCode(device: BrowserDevice, pinCode?: string) {
  await enterNewPinCode(device, pinCode);
  await confirmInSheet(device, 'Not now');
}

export async function enterNewPinCode(device: BrowserDevice, pinCode?: string) {
  await device.enterPinCode(pinCode);
  await expect(device.getVisibleText('Confirm your PIN')).toBeVisible();
  await device.enterPinCode(pinCode);
}
