import { expect } from '@playwright/test';
import {
  confirmInSheet,
  createTruncatablePattern,
  getField,
  getVisibleElement,
  openTab,
} from './commonSteps';
import type { Phone } from './phone';

export async function fillFields(phone: Phone, values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) {
    await getField(phone, name).fill(text);
  }
}

export async function chooseAttachment(
  phone: Phone,
  name: 'Case' | 'Poll' | 'Urgent',
) {
  await phone.getButton('Attach').click();
  await confirmInSheet(phone, name);
}

export async function chooseCaseAction(phone: Phone, name: string) {
  await phone.getButton('Case actions').click();
  await confirmInSheet(phone, name);
}

/** Also checks that the header and the composer name the case. */
export async function openThread(phone: Phone, title: string) {
  await phone.getButton(new RegExp(`^Open thread: ${title}`)).click();
  await expect(getVisibleElement(phone, 'conversation-heading')).toContainText(
    createTruncatablePattern(title),
  );
  await expect(getVisibleElement(phone, 'composer')).toContainText(
    createTruncatablePattern(`Case: ${title}`),
  );
}

export async function sendUrgentText(phone: Phone, text: string) {
  await getField(phone, 'Message').fill(text);
  await phone.getButton('Mark as urgent').click();
  await phone.getButton('Send').click();
}

export function openCaseLibrary({ page }: Phone) {
  return page.getByRole('radio', { name: /^Cases/ }).click();
}

export async function openAvailability(phone: Phone) {
  await openTab(phone, 'Settings');
  await phone.getButton(/^Availability/).click();
}
