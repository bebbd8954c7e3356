import type { ServerContext } from '../context';
import type { Relay } from '../conversations/createRelay';

export interface AccountContext extends ServerContext {
  readonly relay: Pick<
    Relay,
    | 'suspendMemberships'
    | 'countSuspendedGroups'
    | 'filterFellowMembers'
    | 'notifyContactsChanged'
    | 'closeSessions'
  >;
}
