import { expect } from '@playwright/test';
import { generatePhoneNumber } from './fixtures';
import type { Phone } from './phone';

export function getCodeInput({ page }: Phone) {
  return page.getByRole('textbox', { name: '6-digit code' });
}

export function getPhoneInput({ page }: Phone) {
  return page.getByRole('textbox', { name: 'Phone number' });
}

/** Goes from Welcome to Code entry, and returns the number. */
export async function requestCode(
  phone: Phone,
  phoneNumber = generatePhoneNumber(),
) {
  await phone.getButton('Get started').click();
  await getPhoneInput(phone).fill(phoneNumber);
  await phone.getButton('Send code').click();
  await expect(getCodeInput(phone)).toBeVisible();
  return phoneNumber;
}

export async function submitProfile(phone: Phone, fullName: string) {
  await phone.page.getByRole('textbox', { name: 'Full name' }).fill(fullName);
  await phone.page.getByRole('radio', { name: 'Nurse' }).click();
  await phone.getButton('Continue').click();
}

export async function choosePin(phone: Phone, pin?: string) {
  await phone.enterPin(pin);
  await expect(phone.getVisibleText('Confirm your PIN')).toBeVisible();
  await phone.enterPin(pin);
}
