import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import type { MessageEntry } from '../../services/messaging/model/types';

/** Above a thread, a message from elsewhere says so, because it may be about another patient. */
export function useUrgentTitle(
  { senderId, edit }: MessageEntry,
  isOutsideCase: boolean,
): string {
  const senderName = useLiveQuery(
    ({ names }) => names.getPersonName(senderId),
    [senderId],
  );
  return [
    edit ? t('urgency.urgentCorrection') : t('urgency.urgent'),
    isOutsideCase && t('urgency.outsideCase'),
    senderName,
  ]
    .filter(Boolean)
    .join(' · ');
}
