import type { Contact } from '@wardline/protocol';
import type { ServerClock } from '../runtime/clock';
import { toProfile, type UserView } from '../users/userViews';

/** Null when the viewer sees no contact. A block by the other side is never an input. */
export function getContactState(view: UserView): Contact['state'] | null {
  if (view.block_id) {
    return view.is_block_concealed ? null : 'blocked';
  }
  if (view.connection_state === 'pending') {
    return view.requester_id === view.id ? 'incoming' : 'outgoing';
  }
  if (view.connection_state !== 'accepted') {
    return null;
  }
  if (view.unconfirmed_user_id === null) {
    return 'accepted';
  }
  if (view.unconfirmed_user_id === view.id) {
    return 'unconfirmed';
  }
  return view.is_requested_again ? 'outgoing' : null;
}

export function toContact(view: UserView, clock: ServerClock): Contact | null {
  const state = getContactState(view);
  const connectionId = view.connection_id ?? view.block_id;
  const profile =
    view.unconfirmed_user_id === view.id
      ? view.previous_profile
      : (view.blocked_profile ?? toProfile(view, clock));
  if (!state || !connectionId || !profile) {
    return null;
  }
  return {
    connectionId,
    state,
    profile,
    phone: state === 'accepted' || state === 'unconfirmed' ? view.phone : null,
    identityPublicKey: view.identity_public_key,
    hasDevice: view.has_device,
    claimedFullName: state === 'unconfirmed' ? view.full_name : null,
  };
}
