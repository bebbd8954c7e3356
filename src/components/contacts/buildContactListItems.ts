import type { Contact } from '@wardline/protocol';
import { t } from '../../i18n';
import type { ContactRowProps } from './ContactRow';

export type ContactListItem = { readonly key: string } & (
  | { readonly type: 'label'; readonly text: string }
  | ({ readonly type: 'person' } & ContactRowProps)
  | { readonly type: 'directoryHeader' | 'shortcuts' }
);

const SECTIONS = [
  { key: 'requests', states: ['unconfirmed', 'incoming'] },
  { key: 'colleagues', states: ['accepted'] },
  { key: 'sentRequests', states: ['outgoing'] },
] as const;

export const LISTED_STATES = SECTIONS.flatMap(section => section.states);

function createPersonItem({
  profile,
  state,
}: ContactRowProps): ContactListItem {
  return { type: 'person', key: profile.userId, profile, state };
}

const collectUserIds = (people: readonly ContactRowProps[]) =>
  new Set(people.map(person => person.profile.userId));

/**
 * Lists each user once. `directoryPeople` is null while the directory is closed. A request sent from the
 * directory stays there, so that the next result does not move to the touch position.
 */
export function buildContactListItems(
  contacts: readonly Contact[],
  directoryPeople: readonly ContactRowProps[] | null,
): ContactListItem[] {
  const directoryUserIds = collectUserIds(directoryPeople ?? []);
  const sectionContacts = contacts.filter(
    ({ state, profile }) =>
      state !== 'outgoing' || !directoryUserIds.has(profile.userId),
  );
  const sections = SECTIONS.map(({ key, states }): ContactListItem[] => {
    const people = states.flatMap(state =>
      sectionContacts.filter(contact => contact.state === state),
    );
    return people.length > 0
      ? [
          { type: 'label', key, text: t(`contacts.${key}`) },
          ...people.map(createPersonItem),
        ]
      : [];
  });
  if (!directoryPeople) {
    // Requests precede the shortcuts, because messages wait for them.
    const [requests = [], ...otherSections] = sections;
    return [
      ...requests,
      { type: 'shortcuts', key: 'shortcuts' },
      ...otherSections.flat(),
    ];
  }
  const sectionUserIds = collectUserIds(sectionContacts);
  return [
    ...sections.flat(),
    { type: 'directoryHeader', key: 'directory' },
    ...directoryPeople
      .filter(({ profile }) => !sectionUserIds.has(profile.userId))
      .map(createPersonItem),
  ];
}
