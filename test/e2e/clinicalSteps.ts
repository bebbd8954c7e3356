import { confirmInSheet } from './contactSteps';
import { expect, type Phone } from './support';

export function getVisible({ page }: Phone, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getField({ page }: Phone, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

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
  await expect(getVisible(phone, 'conversation-heading')).toContainText(title);
  await expect(getVisible(phone, 'composer')).toContainText(`Case: ${title}`);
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
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await phone.getButton(/^Availability/).click();
}
