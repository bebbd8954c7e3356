import { useLiveQuery } from '../../hooks/useLiveQuery';
import { findMentions } from '../../services/features/mentions/mentions';
import { splitTextSpans } from '../../services/features/text/textSpans';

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
