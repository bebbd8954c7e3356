import {
  type Contact,
  type MemberIdentity,
  normalizeInviteCode,
  ProtocolError,
  type RouteRequest,
} from '@wardline/protocol';
import pLimit from 'p-limit';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import {
  compareByName,
  filterContacts,
  parsePhoneQuery,
} from './contactSearch';
import type { PinnedKeys } from './pinnedKeys';
import type { Profiles } from './profiles';

type Connection = Omit<Contact, 'profile'>;

export const contactsTables = {
  contactUserIds: defineTable<readonly string[]>({
    name: 'contactUserIds',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
  /** Requests, blocks and unconfirmed keys, so that badges do not read every contact. */
  unacceptedUserIds: defineTable<readonly string[]>({
    name: 'unacceptedUserIds',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
  connection: defineTable<Connection>({
    name: 'connection',
    version: 1,
    scope: 'history',
  }),
};

/** Connections, requests and blocks. The server owns them; this copy serves offline use and incoming messages. */
export function createContacts(
  context: Pick<SessionContext, 'api' | 'scheduler' | 'socket' | 'store'>,
  { profiles, pinnedKeys }: { profiles: Profiles; pinnedKeys: PinnedKeys },
) {
  const { store, api, socket, scheduler } = context;
  const contactUserIds = store.openRecord(contactsTables.contactUserIds);
  const unacceptedUserIds = store.openRecord(contactsTables.unacceptedUserIds);
  const connections = store.openTable(contactsTables.connection);
  const blockChanges = createEventChannel<{
    readonly userId: string;
    readonly isBlocked: boolean;
  }>();
  const contactChanges = createEventChannel();
  const acceptances = createEventChannel<{ readonly userId: string }>();
  // Requests run in order, so that an older list never overwrites the result of a newer change.
  const runInOrder = pLimit(1);
  let hadConcealedBlocks = false;

  const isBlocked = (userId: string) =>
    connections.get(userId)?.state === 'blocked';

  function indexContact(userId: string): void {
    const state = getContact(userId)?.state;
    unacceptedUserIds.set(
      setListMembership(
        unacceptedUserIds.get(),
        userId,
        !!state && state !== 'accepted',
      ),
    );
  }

  function saveConnection(userId: string, connection: Connection | null): void {
    const wasBlocked = isBlocked(userId);
    if (!connection) {
      connections.remove(userId);
      profiles.invalidatePresence(userId);
    } else {
      connections.setIfChanged(userId, connection);
      if (
        connection.state === 'accepted' &&
        connection.identityPublicKey &&
        !pinnedKeys.getPinnedKey(userId)
      ) {
        pinnedKeys.setPinnedKey(userId, connection.identityPublicKey);
      }
    }
    indexContact(userId);
    if (wasBlocked !== isBlocked(userId)) {
      blockChanges.emitEvent({ userId, isBlocked: !wasBlocked });
    }
  }

  function saveContacts(
    contacts: readonly Contact[],
    retainedUserIds: readonly string[],
  ): void {
    store.runTransaction(() => {
      const userIds = new Set([
        ...retainedUserIds,
        ...contacts.map(contact => contact.profile.userId),
      ]);
      contactUserIds
        .get()
        .filter(userId => !userIds.has(userId))
        .forEach(userId => saveConnection(userId, null));
      contactUserIds.set([...userIds].sort());
      profiles.saveProfiles(contacts.map(contact => contact.profile));
      contacts.forEach(({ profile, ...connection }) =>
        saveConnection(profile.userId, connection),
      );
    });
    contactChanges.emitEvent();
  }

  const refreshContacts = createRetryingTask(context, () =>
    runInOrder(async () => {
      const { contacts } = await api.callRoute('listContacts', {});
      // Fills the record cache, so that the transaction does not decrypt every contact in one task.
      await scheduler.forEachInTimeSlices(contactUserIds.get(), getContact);
      saveContacts(contacts, []);
    }),
  );

  function changeConnection(
    sendRequest: () => Promise<Contact>,
  ): Promise<Contact> {
    return runInOrder(async () => {
      const contact = await sendRequest();
      saveContacts([contact], contactUserIds.get());
      if (contact.state === 'accepted') {
        acceptances.emitEvent({ userId: contact.profile.userId });
      }
      return contact;
    });
  }

  /** A key that differs from the pinned one needs the user's confirmation, whatever state the server reports. */
  function getContact(userId: string): Contact | undefined {
    const connection = connections.get(userId);
    const profile = profiles.getProfile(userId);
    if (!connection || !profile) {
      return undefined;
    }
    const hasNewKey =
      connection.state === 'accepted' &&
      connection.identityPublicKey !== pinnedKeys.getPinnedKey(userId);
    return {
      ...connection,
      profile,
      state: hasNewKey ? 'unconfirmed' : connection.state,
    };
  }

  function listContacts(userIds = contactUserIds.get()): Contact[] {
    return userIds.flatMap(userId => getContact(userId) ?? []);
  }

  async function declineRequest(connectionId: string): Promise<void> {
    await api.callRoute('declineConnection', { connectionId });
    await refreshContacts();
  }

  async function setBlocked(
    userId: string,
    shouldBlock: boolean,
  ): Promise<void> {
    await api.callRoute(shouldBlock ? 'blockUser' : 'unblockUser', { userId });
    await refreshContacts();
  }

  socket.onFrame(['ready', 'contacts_changed'], () => {
    hadConcealedBlocks ||= !!profiles.getAccount()?.concealedBlockCount;
    return refreshContacts();
  });
  pinnedKeys.onKeyPinned(indexContact);

  return {
    getContact,
    listContacts,
    isBlocked,
    refreshContacts,
    /** Stays true, because the account's count can reach 0 before the list that names those blocks has loaded. */
    mayHaveUnlistedBlocks: () => hadConcealedBlocks,
    /** Listeners run inside the transaction that stores the change. */
    onBlockChange: blockChanges.addListener,
    onContactsChange: contactChanges.addListener,
    /** Fires when an action on this device completes a connection. */
    onConnectionAccepted: acceptances.addListener,

    /** The pinned identity with which an accepted connection is admitted to a conversation. */
    getTrustedIdentity(userId: string): MemberIdentity {
      const contact = getContact(userId);
      if (contact?.state !== 'accepted' || !contact.identityPublicKey) {
        throw new ProtocolError(
          contact?.state === 'unconfirmed'
            ? 'recipient_unconfirmed'
            : 'not_connected',
          `expected an accepted connection: userId=${userId} state=${contact?.state}`,
          { userIds: [userId] },
        );
      }
      return { userId, identityPublicKey: contact.identityPublicKey };
    },

    /** The contacts in one of `states` that match `query` by profile or phone, in name order. */
    searchContacts: (
      states: readonly Contact['state'][],
      query = '',
    ): Contact[] =>
      filterContacts(
        listContacts(
          (states.includes('accepted')
            ? contactUserIds
            : unacceptedUserIds
          ).get(),
        ),
        query,
        profiles.getAccount()?.phone,
      )
        .filter(contact => states.includes(contact.state))
        .sort(compareByName),

    /** The server matches a phone number only in its international form. */
    searchDirectory: (request: RouteRequest<'searchDirectory'>) =>
      api.callRoute('searchDirectory', {
        ...request,
        query:
          parsePhoneQuery(request.query, profiles.getAccount()?.phone) ??
          request.query,
      }),

    createInvite: () => api.callRoute('createInvite', {}),
    redeemInvite: (code: string) =>
      changeConnection(() =>
        api.callRoute('redeemInvite', { code: normalizeInviteCode(code) }),
      ),
    requestConnection: (userId: string) =>
      changeConnection(() => api.callRoute('requestConnection', { userId })),
    forecastConnection: (userId: string) =>
      api.callRoute('forecastConnection', { userId }),
    async removeConnection(connectionId: string): Promise<void> {
      await api.callRoute('removeConnection', { connectionId });
      await refreshContacts();
    },
    acceptRequest: (connectionId: string) =>
      changeConnection(() =>
        api.callRoute('acceptConnection', { connectionId }),
      ),

    /** `identityPublicKey` is the key that the user was shown, so a later substitution is not confirmed. */
    async confirmIdentityKey(
      userId: string,
      identityPublicKey: string,
    ): Promise<void> {
      const connection = connections.get(userId);
      pinnedKeys.setPinnedKey(userId, identityPublicKey);
      if (connection?.state === 'unconfirmed') {
        await changeConnection(() =>
          api.callRoute('confirmConnection', {
            connectionId: connection.connectionId,
            identityPublicKey,
          }),
        );
      } else {
        contactChanges.emitEvent();
      }
    },

    /** Declines an incoming request or withdraws an outgoing one. */
    declineRequest,
    setBlocked,

    /** The server cannot decline a connection that it reports as accepted, so a key change that it did not announce is blocked instead. */
    rejectIdentityKey(userId: string): Promise<void> {
      const connection = connections.get(userId);
      return connection?.state === 'unconfirmed'
        ? declineRequest(connection.connectionId)
        : setBlocked(userId, true);
    },
  };
}

export type Contacts = ReturnType<typeof createContacts>;
