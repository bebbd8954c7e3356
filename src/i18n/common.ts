import { hasRightToLeftText, LEFT_TO_RIGHT_MARK } from '../text/textDirection';

/** `formatCount(2, 'member')` is "2 members". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Stops a right-to-left `name` from reversing the sentence that it starts, or a dose that follows it. */
export function isolateName(name: string): string {
  return hasRightToLeftText(name)
    ? `${LEFT_TO_RIGHT_MARK}${name}${LEFT_TO_RIGHT_MARK}`
    : name;
}

/** "Ana, Ben and Cy"; past `maxNameCount` names, "Ana, Ben, Cy and 4 others". */
export function formatNameList(
  names: readonly string[],
  maxNameCount = 3,
): string {
  const items = names.slice(0, maxNameCount).map(isolateName);
  if (names.length > maxNameCount) {
    items.push(formatCount(names.length - maxNameCount, 'other'));
  }
  const lastItem = items.pop() ?? '';
  return items.length > 0 ? `${items.join(', ')} and ${lastItem}` : lastItem;
}

export const commonText = {
  appName: 'Wardline',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  dismiss: 'Dismiss',
  done: 'Done',
  save: 'Save',
  retry: 'Try again',
  loading: 'Loading',
  search: 'Search',
  clearSearch: 'Clear search',
  loadFailedTitle: 'This didn’t load',
  loadFailedBody: 'Check your connection and try again.',
  today: 'Today',
  yesterday: 'Yesterday',
  deleteDigit: 'Delete last digit',
  formatTomorrowAt: (time: string) => `tomorrow at ${time}`,
  formatDayAt: (day: string, time: string) => `${day} at ${time}`,
  formatStep: (step: number, stepCount: number) =>
    `Step ${step} of ${stepCount}`,
  formatDigitProgress: (digitCount: number, length: number) =>
    `${digitCount} of ${length} digits entered`,
  formatCharacterCount: (count: number, limit: number) => `${count}/${limit}`,
  formatTabWithBadge: (title: string, count: number) =>
    `${title}, ${count} new`,
};
