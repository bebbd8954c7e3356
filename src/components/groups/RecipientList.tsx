import UsersRound from 'lucide-react-native/icons/users-round';
import { useMemo, useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { deliveryText } from '../../i18n/delivery';
import { messageInfoText } from '../../i18n/messageInfo';
import {
  comparePeople,
  filterPeople,
  getPerson,
  type Person,
} from '../../services/groups/groupMembers';
import type { RecipientState } from '../../services/messaging/delivery';
import type { MessageEntry } from '../../services/timeline/types';
import type { StatusTone } from '../../theme';
import { EmptyState, PersonRow, SectionLabel, StatusPill } from '../../ui';
import { getPersonRowProps } from './getPersonRowProps';
import { SearchableList } from './SearchableList';

interface Recipient extends Person {
  readonly state: RecipientState;
}

/** The people whom the sender may need to reach by another route are first. */
const SECTION_ORDER = ['not_delivered', 'sent', 'delivered', 'read'] as const;

const STATE_TONES: Record<RecipientState, StatusTone> = {
  not_delivered: 'danger',
  sent: 'warning',
  delivered: 'neutral',
  read: 'success',
};

/** A string is a section label. */
function buildListItems(
  recipients: readonly Recipient[],
): (Recipient | string)[] {
  return SECTION_ORDER.flatMap(state => {
    const section = recipients.filter(recipient => recipient.state === state);
    return section.length > 0
      ? [messageInfoText.formatSection(state, section.length), ...section]
      : [];
  });
}

export function RecipientList({ message }: { message: MessageEntry }) {
  const navigation = useMainNavigation();
  const [query, setQuery] = useState('');
  const recipients = useLiveQuery(
    session =>
      session.delivery
        .listRecipients(message)
        .map(({ userId, state }) => ({ ...getPerson(session, userId), state }))
        .sort(comparePeople),
    [message],
  );
  const items = useMemo(
    () => buildListItems(filterPeople(recipients, query)),
    [query, recipients],
  );

  return (
    <SearchableList
      searchLabel={messageInfoText.search}
      query={query}
      onQueryChange={setQuery}
      data={items}
      keyExtractor={item => (typeof item === 'string' ? item : item.userId)}
      getItemType={item => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel inset="list">{item}</SectionLabel>
        ) : (
          <PersonRow
            {...getPersonRowProps(item)}
            trailing={
              <StatusPill
                label={deliveryText.states[item.state]}
                tone={STATE_TONES[item.state]}
              />
            }
            onPress={() =>
              navigation.navigate('ColleagueProfile', { userId: item.userId })
            }
          />
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon={UsersRound}
          title={messageInfoText.noRecipientsTitle}
          body={messageInfoText.noRecipientsBody}
        />
      }
    />
  );
}
