import type { Phone } from './support';

export function getTab(phone: Phone, name: 'Chats' | 'Contacts') {
  return phone.page.getByRole('tab', { name });
}

export function getPersonRow(phone: Phone, fullName: string) {
  return phone.getButton(new RegExp(`^${fullName}`));
}

export function confirmInSheet(phone: Phone, label: string) {
  return phone.page
    .getByRole('dialog')
    .getByRole('button', { name: label, exact: true })
    .click();
}
