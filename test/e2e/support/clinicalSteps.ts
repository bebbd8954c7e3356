import { expect } from '@playwright/test';
import type { BrowserDevice } from './browserDevice';
import {
  confirmInSheet,
  createTruncatablePattern,
  getField,
  getVisibleElement,
  openTab,
} from './commonSteps';

export async function fillFields(
  device: BrowserDevice,
  values: Record<string, string>,
) {
  for (const [name, text] of Object.entries(values)) {
    await getField(device, name).fill(text);
  }
}

export async function chooseAttachment(
  device: BrowserDevice,
  name: 'Case' | 'Job' | 'Poll' | 'Urgent',
) {
  await device.getButton('Attach').click();
  await confirmInSheet(device, name);
}

export async function chooseCaseAction(device: BrowserDevice, name: string) {
  await device.getButton('Case actions').click();
  await confirmInSheet(device, name);
}

/** Also checks that the header and the composer name the case. */
export async function openThread(device: BrowserDevice, title: string) {
  await device.getButton(new RegExp(`^Open thread: ${title}`)).click();
  await expect(getVisibleElement(device, 'conversation-heading')).toContainText(
    createTruncatablePattern(title),
  );
  await expect(getVisibleElement(device, 'composer')).toContainText(
    createTruncatablePattern(`Case: ${title}`),
  );
}

export async function sendUrgentText(device: BrowserDevice, text: string) {
  await getField(device, 'Message').fill(text);
  await device.getButton('Mark as urgent').click();
  await device.getButton('Send').click();
}

export function openCaseLibrary({ page }: BrowserDevice) {
  return page.getByRole('radio', { name: /^Cases/ }).click();
}

export async function openAvailability(device: BrowserDevice) {
  await openTab(device, 'Settings');
  await device.getButton(/^Availability/).click();
}
