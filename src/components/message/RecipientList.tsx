import UsersRound from 'lucide-react-native/icons/users-round';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { deliveryText } from '../../i18n/delivery';
import { messageInfoText } from '../../i18n/messageInfo';
import {
  comparePeople,
  getPerson,
} from '../../services/features/groups/groupMembers';
import type { MessageEntry } from '../../services/messaging/model/types';
import type { RecipientState } from '../../services/messaging/receipts/delivery';
import type { StatusTone } from '../../theme';
import { EmptyState, StatusPill } from '../../ui';
import { RecipientSections } from '../people/RecipientSections';

/** The people whom the sender may need to reach by another route are first. */
const SECTION_ORDER = ['not_delivered', 'sent', 'delivered', 'read'] as const;

const STATE_TONES: Record<RecipientState, StatusTone> = {
  not_delivered: 'danger',
  sent: 'warning',
  delivered: 'neutral',
  read: 'success',
};

export function RecipientList({ message }: { message: MessageEntry }) {
  const recipients = useLiveQuery(
    session =>
      session.delivery
        .listRecipients(message)
        .map(({ userId, state }) => ({ ...getPerson(session, userId), state }))
        .sort(comparePeople),
    [message],
  );

  return (
    <RecipientSections
      recipients={recipients}
      sectionOrder={SECTION_ORDER}
      formatSection={messageInfoText.formatSection}
      getRowProps={({ state }) => ({
        trailing: (
          <StatusPill
            label={deliveryText.states[state]}
            tone={STATE_TONES[state]}
          />
        ),
      })}
      searchLabel={messageInfoText.search}
      emptyState={
        <EmptyState
          icon={UsersRound}
          title={messageInfoText.noRecipientsTitle}
          body={messageInfoText.noRecipientsBody}
        />
      }
    />
  );
}
