import type { SessionContext } from '../../infrastructure/context/sessionContext';
import type { Contacts } from '../contacts/contacts';
import type { PinnedKeys } from '../contacts/pinnedKeys';
import type { Profiles } from '../contacts/profiles';
import type { Prekeys } from '../prekeys/prekeys';

/** The infrastructure and the account layer. A function picks the members that it needs. */
export interface AccountServices extends SessionContext {
  readonly profiles: Profiles;
  readonly pinnedKeys: PinnedKeys;
  readonly contacts: Contacts;
  readonly prekeys: Prekeys;
}
