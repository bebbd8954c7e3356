import type { Listing } from '@wardline/protocol';
import { t } from '../../i18n';
import { getLanguageName } from '../../i18n/languageNames';
import { isolateName } from '../../text/textDirection';

/** "Dermatology · English · 24 members" */
export function describeListing({
  specialty,
  language,
  memberCount,
}: Listing): string {
  return [
    isolateName(specialty),
    isolateName(getLanguageName(language)),
    t('conversation.memberCount', { count: memberCount }),
  ].join(' · ');
}
