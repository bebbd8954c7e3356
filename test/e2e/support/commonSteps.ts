import type { BrowserDevice } from './browserDevice';

export function getVisibleElement({ page }: BrowserDevice, testId: string) {
  return page.getByTestId(testId).filter({ visible: true });
}

export function getField({ page }: BrowserDevice, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getSheet({ page }: BrowserDevice, name: string) {
  return page.getByRole('dialog', { name, exact: true });
}

export function confirmInSheet({ page }: BrowserDevice, label: string) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: label, exact: true })
    .click();
}

export function getTab({ page }: BrowserDevice, name: string) {
  return page.getByRole('tab', { name });
}

export function openTab(device: BrowserDevice, name: string) {
  return getTab(device, name).click();
}

/** The row of a user or conversation, whose accessible name starts with `title`. */
export function getListRow(device: BrowserDevice, title: string) {
  return device.getButton(new RegExp(`^${title}`));
}

/** Matches `text` in an element that may be truncated, where the transparent remainder follows the ellipsis. */
export function createTruncatablePattern(text: string) {
  return new RegExp(text.split(' ').map(RegExp.escape).join('…? '));
}
