import type { ScreenSession } from '../../bootstrap/screenServices';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';

/** Every title, quoted and in alphabetical order. */
export function formatGroupTitles(
  { names }: Pick<ScreenSession, 'names'>,
  conversationIds: readonly string[],
): string {
  return formatNameList(
    conversationIds
      .map(conversationId => names.getConversationTitle(conversationId))
      .sort((left, right) => left.localeCompare(right))
      .map(item => t('lists.quotedItem', { item })),
    Infinity,
  );
}
