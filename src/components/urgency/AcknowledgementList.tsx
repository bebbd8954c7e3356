import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { acknowledgementsText } from '../../i18n/urgency';
import {
  comparePeople,
  getPerson,
} from '../../services/features/groups/groupMembers';
import type { MessageEntry } from '../../services/messaging/model/types';
import { RecipientSections } from '../people/RecipientSections';
import { CallButton } from './CallButton';

/** The people to phone are first. */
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
      formatSection={acknowledgementsText.formatSection}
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
      searchLabel={acknowledgementsText.search}
    />
  );
}
