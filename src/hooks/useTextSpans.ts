import { linkText } from '../i18n/messageActions';
import { findMentions } from '../services/mentions/mentions';
import { splitTextSpans } from '../services/timeline/textSpans';
import { showToast } from '../ui';
import { useLiveQuery } from './useLiveQuery';
import { useServices } from './useServices';

/** The links, phone numbers and mentions in `text`. */
export function useTextSpans(
  text: string,
  mentionedUserIds?: readonly string[],
) {
  return useLiveQuery(
    ({ profiles }) =>
      splitTextSpans(text, {
        ownPhone: profiles.getAccount()?.phone,
        mentions:
          mentionedUserIds &&
          findMentions(
            text,
            mentionedUserIds.flatMap(
              userId => profiles.getProfile(userId) ?? [],
            ),
          ),
      }),
    [mentionedUserIds, text],
  );
}

export function useOpenLink(): (url: string) => void {
  const { links } = useServices().platform;
  return url =>
    links
      .openUrl(url)
      .catch(() => showToast({ tone: 'error', text: linkText.openFailed }));
}
