import { type ReactElement, useMemo, useState } from 'react';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import {
  filterPeople,
  type Person,
} from '../../services/features/groups/groupMembers';
import { PersonRow, type PersonRowProps, SectionLabel } from '../../ui';
import { getPersonRowProps } from './getPersonRowProps';
import { SearchableList } from './SearchableList';

type PersonWithState = Person & { readonly state: string };

interface RecipientSectionsProps<Recipient extends PersonWithState> {
  recipients: readonly Recipient[];
  sectionOrder: readonly Recipient['state'][];
  formatSection: (state: Recipient['state'], recipientCount: number) => string;
  getRowProps: (recipient: Recipient) => Partial<PersonRowProps>;
  /** Shown under the recipient's row. */
  renderDetails?: (recipient: Recipient) => ReactElement;
  searchLabel: string;
  emptyState?: ReactElement;
}

/** A searchable list with one section per state. Pressing a row opens the profile. */
export function RecipientSections<Recipient extends PersonWithState>({
  recipients,
  sectionOrder,
  formatSection,
  getRowProps,
  renderDetails,
  searchLabel,
  emptyState,
}: RecipientSectionsProps<Recipient>) {
  const navigation = useMainNavigation();
  const [query, setQuery] = useState('');
  // A string item is a section label.
  const items = useMemo(() => {
    const matches = filterPeople(recipients, query);
    return sectionOrder.flatMap(state => {
      const section = matches.filter(recipient => recipient.state === state);
      return section.length > 0
        ? [formatSection(state, section.length), ...section]
        : [];
    });
  }, [formatSection, query, recipients, sectionOrder]);

  return (
    <SearchableList
      searchLabel={searchLabel}
      query={query}
      onQueryChange={setQuery}
      data={items}
      keyExtractor={item => (typeof item === 'string' ? item : item.userId)}
      getItemType={item => typeof item}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionLabel inset="list">{item}</SectionLabel>
        ) : (
          <>
            <PersonRow
              {...getPersonRowProps(item)}
              {...getRowProps(item)}
              onPress={() =>
                navigation.navigate('ColleagueProfile', { userId: item.userId })
              }
            />
            {renderDetails?.(item)}
          </>
        )
      }
      ListEmptyComponent={emptyState}
    />
  );
}
