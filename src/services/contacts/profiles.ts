import {
  type Account,
  MAX_GROUP_MEMBER_COUNT,
  type Profile,
  type RouteRequest,
} from '@wardline/protocol';
import pLimit from 'p-limit';
import { createRetryingTask } from '../runtime/retryingTask';
import type { SessionContext } from '../sessionContext';

/** The user's own account and everyone's profile, stored so that names show offline. */
export function createProfiles(context: SessionContext) {
  const { store, api, socket, scheduler } = context;
  const account = store.openRecord<Account | null>('account', null);
  const isReplacementDevice = store.openRecord('isReplacementDevice', false);
  const profiles = store.openTable<Profile>('profile');
  /** For each person who has been suspended, by conversation id: whether an admission has followed there. */
  const readmissions = store.openTable<Readonly<Record<string, boolean>>>(
    'readmissions',
    {},
  );
  const requestedUserIds = store.openRecord<readonly string[]>(
    'requestedProfileIds',
    [],
  );
  // Account requests run in order, so that an older response never overwrites a newer one.
  const runInOrder = pLimit(1);

  function saveProfiles(newProfiles: readonly Profile[]): void {
    store.runTransaction(() =>
      newProfiles.forEach(profile =>
        profiles.setIfChanged(profile.userId, profile),
      ),
    );
  }

  function saveAccount(newAccount: Account): void {
    store.runTransaction(() => {
      if (!account.get()) {
        const { colleagueCount, groupCount } = newAccount.pendingConfirmations;
        isReplacementDevice.set(colleagueCount + groupCount > 0);
      }
      account.set(newAccount);
      saveProfiles(newAccount.profile ? [newAccount.profile] : []);
    });
  }

  function requestAccount(sendRequest: () => Promise<Account>): Promise<void> {
    return runInOrder(async () => saveAccount(await sendRequest()));
  }

  /** A profile from a device that nobody has confirmed would rename the author of earlier messages. */
  function canReplaceProfile({ userId }: Profile): boolean {
    const states = Object.values(readmissions.get(userId));
    return (
      states.length === 0 || states.includes(true) || !profiles.get(userId)
    );
  }

  async function refreshProfiles(userIds: readonly string[]): Promise<void> {
    for (
      let offset = 0;
      offset < userIds.length;
      offset += MAX_GROUP_MEMBER_COUNT
    ) {
      const response = await api.callRoute('queryProfiles', {
        userIds: userIds.slice(offset, offset + MAX_GROUP_MEMBER_COUNT),
      });
      saveProfiles(response.profiles.filter(canReplaceProfile));
    }
  }

  const loadRequestedProfiles = createRetryingTask(context, async () => {
    const userIds = requestedUserIds.get();
    await refreshProfiles(userIds);
    requestedUserIds.set(requestedUserIds.get().slice(userIds.length));
  });
  socket.onFrame(['ready'], loadRequestedProfiles);

  const refreshAccount = () =>
    requestAccount(() => api.callRoute('getAccount', {}));
  socket.onFrame(['ready', 'contacts_changed'], refreshAccount);

  return {
    getAccount: account.get,
    /** Fixed at registration, so that the server cannot claim it later. */
    isReplacementDevice: isReplacementDevice.get,
    /** Undefined for a deleted account and until the profile is loaded. */
    getProfile: profiles.get,
    saveAccount,
    saveProfiles,
    refreshAccount,
    refreshProfiles,

    recordSuspension(userId: string, conversationId: string): void {
      readmissions.set(userId, {
        ...readmissions.get(userId),
        [conversationId]: false,
      });
    },

    recordAdmission(userId: string, conversationId: string): void {
      const states = readmissions.get(userId);
      if (Object.keys(states).length > 0) {
        readmissions.set(userId, { ...states, [conversationId]: true });
      }
    },

    /** Loads the profiles that are not stored, in the background. The request survives a restart. */
    requestProfiles(userIds: readonly string[]): void {
      requestedUserIds.set([
        ...new Set([
          ...requestedUserIds.get(),
          ...userIds.filter(userId => !profiles.get(userId)),
        ]),
      ]);
      store.runAfterCommit(() =>
        scheduler.runInBackground(loadRequestedProfiles),
      );
    },

    updateProfile: (input: RouteRequest<'updateProfile'>) =>
      requestAccount(() => api.callRoute('updateProfile', input)),
    setAvailability: (input: RouteRequest<'setAvailability'>) =>
      requestAccount(() => api.callRoute('setAvailability', input)),
    clearAvailability: () =>
      requestAccount(() => api.callRoute('clearAvailability', {})),
  };
}

export type Profiles = ReturnType<typeof createProfiles>;
