import type { Phone } from './phone';

export function getVisibleElement({ page }: Phone, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getField({ page }: Phone, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getSheet({ page }: Phone, name: string) {
  return page.getByRole('dialog', { name, exact: true });
}

export function confirmInSheet({ page }: Phone, label: string) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: label, exact: true })
    .click();
}

export function getTab({ page }: Phone, name: string) {
  return page.getByRole('tab', { name });
}

export function openTab(phone: Phone, name: string) {
  return getTab(phone, name).click();
}

/** The row of a person or chat, whose accessible name starts with `title`. */
export function getListRow(phone: Phone, title: string) {
  return phone.getButton(new RegExp(`^${title}`));
}

/** Matches `text` in an element that may be truncated, where the transparent remainder follows the ellipsis. */
export function createTruncatablePattern(text: string) {
  return new RegExp(text.split(' ').map(RegExp.escape).join('…? '));
}
