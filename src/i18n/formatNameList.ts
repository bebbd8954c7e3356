import { isolateName } from '../text/textDirection';
import { t } from './index';

/** "Ana, Ben and Cy"; past `maxNameCount` names, "Ana, Ben, Cy and 4 others". Hermes has no `Intl.ListFormat`. */
export function formatNameList(
  names: readonly string[],
  maxNameCount = 3,
): string {
  const items = names.slice(0, maxNameCount).map(isolateName);
  const separator = t('lists.separator');
  if (names.length > maxNameCount) {
    return t('lists.truncated', {
      items: items.join(separator),
      count: names.length - maxNameCount,
    });
  }
  const lastItem = items.pop() ?? '';
  return items.length > 0
    ? t('lists.complete', { items: items.join(separator), lastItem })
    : lastItem;
}
