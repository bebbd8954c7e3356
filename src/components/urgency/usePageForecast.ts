import { useQuery } from '@tanstack/react-query';
import { MAX_PAGED_USER_COUNT, MINUTE_MS } from '@wardline/protocol';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';

/** Recipients who will not be paged come first. */
const OUTCOME_ORDER = [
  'unavailable',
  'off_duty',
  'limited',
  'sms_and_voice',
  'sms',
] as const;

/** Sentences that say how an urgent message would alert its recipients. */
export function usePageForecast(
  conversationId: string,
  mentionedUserIds: readonly string[],
): string[] {
  const { paging } = useSession();
  const isConnected = useLiveQuery(
    ({ connection }) => connection.isConnected(),
    [],
  );
  const { data, isError } = useQuery({
    queryKey: ['pageForecast', conversationId, mentionedUserIds],
    queryFn: () => paging.forecastPages(conversationId, mentionedUserIds),
    enabled: isConnected,
    refetchInterval: MINUTE_MS,
    gcTime: 0,
  });
  const hasMentions = mentionedUserIds.length > 0;
  return useLiveQuery(
    ({ names }) => {
      if (!isConnected) {
        return [t('paging.forecast.offline')];
      }
      if (isError || !data) {
        return [t(`paging.forecast.${isError ? 'failed' : 'loading'}`)];
      }
      if (data.recipients.length === 0) {
        return [
          t('paging.forecast.nobody', { maxCount: MAX_PAGED_USER_COUNT }),
        ];
      }
      const sentences = OUTCOME_ORDER.flatMap(outcome => {
        const recipientNames = data.recipients
          .filter(recipient => recipient.outcome === outcome)
          .map(({ userId }) => names.getPersonName(userId));
        return recipientNames.length > 0
          ? t(`paging.forecast.${outcome}`, {
              names: formatNameList(recipientNames),
            })
          : [];
      });
      return hasMentions
        ? [...sentences, t('paging.forecast.mentionedOnly')]
        : sentences;
    },
    [data, hasMentions, isConnected, isError],
  );
}
