import UsersRound from 'lucide-react-native/icons/users-round';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import {
  comparePeople,
  getPerson,
} from '../../services/features/groups/groupMembers';
import type { MessageEntry } from '../../services/messaging/model/types';
import type { RecipientState } from '../../services/messaging/receipts/delivery';
import type { StatusTone } from '../../theme';
import { EmptyState, StatusPill } from '../../ui';
import { RecipientSections } from '../people/RecipientSections';

/** Recipients that may need another contact channel are sorted first. */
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
      formatSection={(state, recipientCount) =>
        t(`messageInfo.sections.${state}`, { recipientCount })
      }
      getRowProps={({ state }) => ({
        trailing: (
          <StatusPill
            label={t(`delivery.states.${state}`)}
            tone={STATE_TONES[state]}
          />
        ),
      })}
      searchLabel={t('messageInfo.search')}
      emptyState={
        <EmptyState
          icon={UsersRound}
          title={t('messageInfo.noRecipientsTitle')}
          body={t('messageInfo.noRecipientsBody')}
        />
      }
    />
  );
}
