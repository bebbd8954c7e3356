import {
  type Account,
  MAX_GROUP_MEMBER_COUNT,
  type Profile,
  type RouteOutput,
  type RouteRequest,
} from '@wardline/protocol';
import pLimit from 'p-limit';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';
import {
  planRecordIndexRebuild,
  type IndexRebuild,
} from '../../infrastructure/storage/migrationRunner';
import {
  defineTable,
  type TableDefinition,
} from '../../infrastructure/storage/tableDefinition';
import { createNamesakeIndex, namesakeIndexTables } from './namesakeIndex';

export const profilesTables = {
  account: defineTable<Account | null>({
    name: 'account',
    version: 1,
    scope: 'history',
    defaultValue: null,
  }),
  isReplacementDevice: defineTable<boolean>({
    name: 'isReplacementDevice',
    version: 1,
    scope: 'device',
    defaultValue: false,
  }),
  /** The account's `lostConnectionCount` when the user last dismissed its notice. */
  dismissedLostConnectionCount: defineTable<number>({
    name: 'dismissedLostConnectionCount',
    version: 1,
    scope: 'history',
    defaultValue: 0,
  }),
  profile: defineTable<Profile>({
    name: 'profile',
    version: 1,
    scope: 'history',
  }),
  /** For each person who has been suspended, by conversation id: whether an admission has followed there. */
  readmissions: defineTable<Readonly<Record<string, boolean>>>({
    name: 'readmissions',
    version: 1,
    scope: 'history',
    defaultValue: {},
  }),
  requestedProfileIds: defineTable<readonly string[]>({
    name: 'requestedProfileIds',
    version: 1,
    scope: 'device',
    isIncremental: true,
    defaultValue: [],
  }),
  /** The people whose stored availability names this user as the cover. */
  coveredUserIds: defineTable<readonly string[]>({
    name: 'coveredUserIds',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
  /** The cover that this user last named. The account omits a cover who is unavailable. */
  namedCoverId: defineTable<string | null>({
    name: 'namedCoverId',
    version: 1,
    scope: 'history',
    defaultValue: null,
  }),
};

type ProfilesDependencies = Pick<
  SessionContext,
  'api' | 'scheduler' | 'socket' | 'store' | 'userId'
>;

/** The user's own account and everyone's profile, stored so that names show offline. */
export function createProfiles(context: ProfilesDependencies) {
  const { store, api, socket, scheduler } = context;
  const account = store.openRecord(profilesTables.account);
  const isReplacementDevice = store.openRecord(
    profilesTables.isReplacementDevice,
  );
  const dismissedLostCount = store.openRecord(
    profilesTables.dismissedLostConnectionCount,
  );
  const profiles = store.openTable(profilesTables.profile);
  const readmissions = store.openTable(profilesTables.readmissions);
  const requestedUserIds = store.openRecord(profilesTables.requestedProfileIds);
  const namesakeIndex = createNamesakeIndex(store);
  const coveredUserIds = store.openRecord(profilesTables.coveredUserIds);
  const namedCoverId = store.openRecord(profilesTables.namedCoverId);
  // Account requests run in order, so that an older response never overwrites a newer one.
  const runInOrder = pLimit(1);

  function saveProfile(profile: Profile): void {
    const { userId, fullName, availability } = profile;
    const storedProfile = profiles.get(userId);
    if (storedProfile && storedProfile.fullName !== fullName) {
      namesakeIndex.removeProfile(storedProfile);
    }
    namesakeIndex.addProfile(profile);
    coveredUserIds.set(
      setListMembership(
        coveredUserIds.get(),
        userId,
        availability?.cover?.userId === context.userId,
      ),
    );
    profiles.setIfChanged(userId, profile);
  }

  function saveProfiles(newProfiles: readonly Profile[]): void {
    store.runTransaction(() => newProfiles.forEach(saveProfile));
  }

  /** Keeps the declared fields of the stored profile, and also its `departure` unless `changes` has one. */
  function removeAvailability(
    userId: string,
    changes?: Pick<Profile, 'departure'>,
  ): void {
    const profile = profiles.get(userId);
    if (profile) {
      saveProfiles([{ ...profile, ...changes, availability: null }]);
    }
  }

  function saveAccount(newAccount: Account): void {
    store.runTransaction(() => {
      if (!account.get()) {
        const { colleagueCount, groupCount } = newAccount.pendingConfirmations;
        isReplacementDevice.set(colleagueCount + groupCount > 0);
      }
      account.set(newAccount);
      const cover = newAccount.profile?.availability?.cover;
      if (cover) {
        namedCoverId.set(cover.userId);
      }
      saveProfiles(newAccount.profile ? [newAccount.profile] : []);
    });
  }

  function requestAccount(sendRequest: () => Promise<Account>): Promise<void> {
    return runInOrder(async () => saveAccount(await sendRequest()));
  }

  function changeAvailability(
    sendRequest: () => Promise<Account>,
  ): Promise<void> {
    return requestAccount(async () => {
      const newAccount = await sendRequest();
      namedCoverId.set(null);
      return newAccount;
    });
  }

  /** True from a suspension of the user until an admission to any conversation of this device. */
  function isAwaitingReadmission(userId: string): boolean {
    const states = Object.values(readmissions.get(userId));
    return states.length > 0 && !states.includes(true);
  }

  /** A profile from an unconfirmed device would rename the author of earlier messages. */
  function canReplaceProfile({ userId }: Profile): boolean {
    return !isAwaitingReadmission(userId) || !profiles.get(userId);
  }

  /** A stored profile that the response cannot replace loses its availability, which nothing would update. */
  function saveQueryResponse(
    userIds: readonly string[],
    response: RouteOutput<'queryProfiles'>,
  ): void {
    const profilesById = new Map(
      response.profiles.map(profile => [profile.userId, profile]),
    );
    for (const userId of userIds) {
      const profile = profilesById.get(userId);
      if (profile && canReplaceProfile(profile)) {
        saveProfile(profile);
      } else {
        removeAvailability(userId, {
          departure: response.deletedUserIds?.includes(userId)
            ? 'left'
            : profile?.departure,
        });
      }
    }
  }

  async function refreshProfiles(userIds: readonly string[]): Promise<void> {
    for (
      let offset = 0;
      offset < userIds.length;
      offset += MAX_GROUP_MEMBER_COUNT
    ) {
      const batchIds = userIds.slice(offset, offset + MAX_GROUP_MEMBER_COUNT);
      const response = await api.callRoute('queryProfiles', {
        userIds: batchIds,
      });
      store.runTransaction(() => saveQueryResponse(batchIds, response));
    }
  }

  const loadRequestedProfiles = createRetryingTask(context, async () => {
    const userIds = requestedUserIds.get();
    await refreshProfiles(userIds);
    requestedUserIds.set(requestedUserIds.get().slice(userIds.length));
  });
  socket.onFrame(['ready'], loadRequestedProfiles);

  /** An id is appended even if it is being fetched, because that response may predate the change. */
  function enqueueProfileRequests(userIds: readonly string[]): void {
    requestedUserIds.set([...requestedUserIds.get(), ...userIds]);
    store.runAfterCommit(() =>
      scheduler.runInBackground(loadRequestedProfiles),
    );
  }

  const refreshAccount = () =>
    requestAccount(() => api.callRoute('getAccount', {}));
  socket.onFrame(['ready', 'contacts_changed'], refreshAccount);

  return {
    getAccount: account.get,
    /** Fixed at registration, so that the server cannot claim it later. */
    isReplacementDevice: isReplacementDevice.get,
    countNewLostConnections: () =>
      Math.max(
        0,
        (account.get()?.lostConnectionCount ?? 0) - dismissedLostCount.get(),
      ),
    dismissLostConnections: () =>
      dismissedLostCount.set(account.get()?.lostConnectionCount ?? 0),
    /** Undefined for a deleted account and until the profile is loaded. */
    getProfile: profiles.get,
    listProfilesByName: (fullName: string) =>
      namesakeIndex
        .listUserIds(fullName)
        .flatMap(userId => profiles.get(userId) ?? []),
    planNameIndexRebuild(
      outdatedTables: readonly TableDefinition[],
    ): IndexRebuild {
      return planRecordIndexRebuild(store, outdatedTables, {
        indexTable: namesakeIndexTables.namesakeBucket,
        sourceTable: profilesTables.profile,
        indexRecord(userId) {
          const profile = profiles.getUncached(userId);
          if (profile) {
            namesakeIndex.addProfile(profile);
          }
        },
      });
    },
    listCoveredUserIds: coveredUserIds.get,
    getNamedCoverId: namedCoverId.get,
    saveAccount,
    saveProfiles,
    refreshAccount,
    refreshProfiles,
    enqueueProfileRequests,
    isAwaitingReadmission,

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
      const queuedIds = new Set(requestedUserIds.get());
      enqueueProfileRequests(
        userIds.filter(
          userId => !queuedIds.has(userId) && !profiles.get(userId),
        ),
      );
    },

    /**
     * For a user who may have signed out, left or been replaced: shows no availability until the server confirms one.
     */
    invalidatePresence(userId: string): void {
      removeAvailability(userId);
      enqueueProfileRequests([userId]);
    },

    updateProfile: (input: RouteRequest<'updateProfile'>) =>
      requestAccount(() => api.callRoute('updateProfile', input)),
    setAvailability: (input: RouteRequest<'setAvailability'>) =>
      changeAvailability(() => api.callRoute('setAvailability', input)),
    clearAvailability: () =>
      changeAvailability(() => api.callRoute('clearAvailability', {})),
  };
}

export type Profiles = ReturnType<typeof createProfiles>;
