/* The steps between the code and a registered device. A provisional session affects the account only in the last. */
import {
  createFieldError,
  type Account,
  type ProfileInput,
  type RouteInput,
} from '@wardline/protocol';
import { recordAccessChange } from '../audit/accessChanges';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { AccountContext } from '../context/accountContext';
import type { DatabaseTransaction } from '../database/types';
import {
  assertListingAllowed,
  isUnlistedByOperator,
} from '../directory/unlistedSubjects';
import { verifyRosterAccounts } from '../staffRoster/verifyRosterAccounts';
import {
  activateSession,
  findStagedProfile,
  stageProfile,
} from '../users/provisionalSessions';
import type { Session } from '../users/sessions';
import {
  getUser,
  runSessionTransaction,
  type UserUpdate,
} from '../users/userRepository';
import { toDeclaredProfile } from '../users/userViews';
import { replaceDevice } from './accountLifecycle';
import {
  assertValidPrekey,
  createDeletedAccountError,
  getAccount,
  publishUserUpdate,
} from './accountService';

type RegistrationContext = Pick<AccountContext, 'clock' | 'database' | 'relay'>;

function toProfileColumns(profile: ProfileInput) {
  return {
    full_name: profile.fullName,
    profession: profile.profession,
    specialisation: profile.specialisation,
    organisation: profile.organisation,
    is_listed: profile.isListed,
  };
}

/** A provisional session sees only what it has entered. */
export async function getSessionAccount(
  context: RegistrationContext,
  { userId, tokenHash, isProvisional }: Session,
): Promise<Account> {
  if (!isProvisional) {
    return getAccount(context, userId);
  }
  const { phone, prekey } = await getUser(context.database, userId);
  if (!phone) {
    throw createDeletedAccountError(userId);
  }
  const profile = await findStagedProfile(context.database, tokenHash);
  return {
    userId,
    phone,
    profile:
      profile &&
      toDeclaredProfile({ id: userId, ...toProfileColumns(profile) }),
    isListed: profile?.isListed ?? false,
    identityPublicKey: null,
    pendingConfirmations: { colleagueCount: 0, groupCount: 0 },
    isProvisional,
    hasOtherDevice: prekey !== null,
  };
}

/** Also verifies the account, if `update` makes it match the roster. */
async function saveRegistration(
  context: RegistrationContext,
  transaction: DatabaseTransaction,
  user: { id: string; phone: string | null },
  update: UserUpdate,
): Promise<void> {
  await publishUserUpdate(context, transaction, user.id, {
    ...update,
    // A provisional session is not told of the unlisting, so its staged profile can be listed.
    ...((await isUnlistedByOperator(transaction, user.id)) && {
      is_listed: false,
    }),
  });
  if (user.phone) {
    await verifyRosterAccounts(context, transaction, [user.phone]);
  }
}

export async function updateProfile(
  context: RegistrationContext,
  session: Session,
  profile: ProfileInput,
): Promise<Account> {
  const currentSession = await runSessionTransaction(
    context,
    session,
    [],
    async (transaction, lockedSession) => {
      if (lockedSession.isProvisional) {
        await stageProfile(transaction, session.tokenHash, profile);
        return lockedSession;
      }
      const user = await getUser(transaction, session.userId);
      if (profile.isListed) {
        await assertListingAllowed(transaction, user.id);
      } else if (user.is_listed) {
        await recordAccessChange(transaction, context.clock, user.id, {
          kind: 'hide_profile',
        });
      }
      await saveRegistration(context, transaction, user, {
        ...toProfileColumns(profile),
        is_verified:
          user.is_verified &&
          user.full_name === profile.fullName &&
          user.profession === profile.profession,
      });
      return lockedSession;
    },
  );
  return getSessionAccount(context, currentSession);
}

/** Replaces the account's device with that of the provisional session, and returns its staged profile's columns. */
async function takeOverAccount(
  context: RegistrationContext,
  transaction: DatabaseTransaction,
  { userId, tokenHash }: Session,
): Promise<UserUpdate> {
  const profile = await findStagedProfile(transaction, tokenHash);
  await replaceDevice(context, transaction, await getUser(transaction, userId));
  await activateSession(transaction, context.clock, tokenHash);
  await recordAuditEvent(transaction, context.clock, {
    type: 'reregister_account',
    actorId: userId,
    userIds: [userId],
  });
  return profile ? toProfileColumns(profile) : {};
}

export async function publishIdentity(
  context: RegistrationContext & Pick<AccountContext, 'crypto'>,
  session: Session,
  { identityPublicKey, prekey, deviceName }: RouteInput<'publishIdentity'>,
): Promise<Account> {
  const { userId } = session;
  assertValidPrekey(
    context,
    userId,
    identityPublicKey,
    prekey,
    'prekey.signature',
  );
  await runSessionTransaction(
    context,
    session,
    [],
    async (transaction, { isProvisional }) => {
      const profileColumns = isProvisional
        ? await takeOverAccount(context, transaction, session)
        : {};
      const user = await getUser(transaction, userId);
      if (
        (user.identity_public_key ?? identityPublicKey) !== identityPublicKey
      ) {
        throw createFieldError(
          'identity_mismatch',
          'identityPublicKey',
          'this session has published another key',
        );
      }
      await saveRegistration(context, transaction, user, {
        ...profileColumns,
        identity_public_key: identityPublicKey,
        prekey,
        device_name: deviceName,
      });
    },
  );
  return getAccount(context, userId);
}
