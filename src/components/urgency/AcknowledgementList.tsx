import { useState } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { acknowledgementsText } from '../../i18n/urgency';
import {
  comparePeople,
  filterPeople,
  getPerson,
} from '../../services/groups/groupMembers';
import type { MessageEntry } from '../../services/timeline/types';
import { listAcknowledgements } from '../../services/urgency/acknowledgements';
import { PersonRow, SectionLabel } from '../../ui';
import { getPersonRowProps } from '../groups/getPersonRowProps';
import { SearchableList } from '../groups/SearchableList';
import { CallButton } from './CallButton';

/** The people to phone are first. */
const SECTION_ORDER = ['not_alerted', 'waiting', 'acknowledged'] as const;

export function AcknowledgementList({ message }: { message: MessageEntry }) {
  const navigation = useMainNavigation();
  const dateFormatter = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const [query, setQuery] = useState('');
  const recipients = useLiveQuery(
    session =>
      listAcknowledgements(session, message)
        .map(recipient => ({
          ...getPerson(session, recipient.userId),
          ...recipient,
        }))
        .sort(comparePeople),
    [message],
  );
  const matches = filterPeople(recipients, query);
  const items = SECTION_ORDER.flatMap(state => {
    const section = matches.filter(recipient => recipient.state === state);
    return section.length > 0
      ? [acknowledgementsText.formatSection(state, section.length), ...section]
      : [];
  });

  return (
    <SearchableList
      searchLabel={acknowledgementsText.search}
      query={query}
      onQueryChange={setQuery}
      data={items}
      getItemType={item => typeof item}
      keyExtractor={item => (typeof item === 'string' ? item : item.userId)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel inset="list">{item}</SectionLabel>
        ) : (
          <PersonRow
            {...getPersonRowProps(item)}
            {...(item.acknowledgedAt === null
              ? { action: <CallButton userId={item.userId} /> }
              : {
                  subtitle: dateFormatter.formatDateTime(
                    item.acknowledgedAt,
                    startOfTodayMs,
                  ),
                })}
            onPress={() =>
              navigation.navigate('ColleagueProfile', { userId: item.userId })
            }
            testID={`recipient-${item.state}`}
          />
        )
      }
    />
  );
}
