import {
  type Contact,
  getOrganisationKey,
  parseOnCallQuery,
  type RouteRequest,
} from '@wardline/protocol';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { LISTED_STATES } from './buildContactListItems';

export type DirectoryFilters = Pick<
  RouteRequest<'searchDirectory'>,
  'isOnCall' | 'organisation' | 'profession'
>;

/** Applies a directory search to the contacts, who need not be listed. A search without any criterion finds none. */
export function searchFilteredContacts(
  { availability, contacts }: ScreenSession,
  query: string,
  { isOnCall: hasOnCallFilter, organisation }: DirectoryFilters,
): Contact[] {
  if (query === '' && !hasOnCallFilter && !organisation) {
    return [];
  }
  const { text, isOnCall } = parseOnCallQuery(query);
  const organisationKey = organisation && getOrganisationKey(organisation);
  return contacts
    .searchContacts(LISTED_STATES, text)
    .filter(
      ({ profile }) =>
        (!(isOnCall || hasOnCallFilter) ||
          availability.getAvailability(profile)?.status === 'on_call') &&
        (!organisation ||
          getOrganisationKey(profile.organisation ?? '') === organisationKey),
    );
}
