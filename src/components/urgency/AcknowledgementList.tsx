import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import {
  comparePeople,
  getPerson,
} from '../../services/features/groups/groupMembers';
import type { MessageEntry } from '../../services/messaging/model/types';
import { RecipientSections } from '../people/RecipientSections';
import { CallButton } from './CallButton';

/** Recipients that need a call are sorted first. */
const SECTION_ORDER = ['not_alerted', 'waiting', 'acknowledged'] as const;

export function AcknowledgementList({ message }: { message: MessageEntry }) {
  const dateFormatter = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const recipients = useLiveQuery(
    session =>
      session.urgency
        .listAcknowledgements(message)
        .map(recipient => ({
          ...getPerson(session, recipient.userId),
          ...recipient,
        }))
        .sort(comparePeople),
    [message],
  );

  return (
    <RecipientSections
      recipients={recipients}
      sectionOrder={SECTION_ORDER}
      formatSection={(state, recipientCount) =>
        t(`urgency.acknowledgements.sections.${state}`, { recipientCount })
      }
      getRowProps={({ userId, state, acknowledgedAt }) => ({
        ...(acknowledgedAt === null
          ? { action: <CallButton userId={userId} /> }
          : {
              subtitle: dateFormatter.formatDateTime(
                acknowledgedAt,
                startOfTodayMs,
              ),
            }),
        testID: `recipient-${state}`,
      })}
      searchLabel={t('urgency.acknowledgements.search')}
    />
  );
}
