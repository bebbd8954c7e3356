import { type Account, type ErrorCode, hasErrorCode } from '@wardline/protocol';
import pLimit from 'p-limit';
import { updateLockState } from '../../../redux/features/lockSlice';
import {
  type SessionPhase,
  setSessionState,
  type WipeReason,
} from '../../../redux/features/sessionSlice';
import type { AppContext } from '../../infrastructure/context/sessionContext';
import type { SecretItems } from '../../infrastructure/storage/deviceSecrets';
import type { Installation } from '../../infrastructure/storage/installation';
import type { PinCodeVerifier } from '../lock/pinCodeVerifier';
import type { AccountServices } from '../services/accountServices';
import type { SignOutQueue } from './signOutQueue';
import { watchForRevocation } from './watchForRevocation';

type StoredSession = SecretItems['session'];

/** The wipes that the server learns of only from this device. */
const SIGN_OUT_REASONS: readonly WipeReason[] = [
  'signed_out',
  'forgot_pin',
  'pin_attempts',
];

const isSetupPhase = (phase: SessionPhase | undefined) =>
  phase === 'deviceChoice' || phase === 'profileSetup' || phase === 'pinSetup';

export interface ManagedSession extends Pick<
  AccountServices,
  'platform' | 'api' | 'scheduler' | 'socket' | 'profiles'
> {
  closeSession(): void;
}

type SessionManagerDependencies = Pick<
  AppContext,
  'api' | 'appStore' | 'config' | 'platform' | 'secrets'
>;

/** Opens and closes the session, and owns the session phase. Phase changes run one at a time. */
export function createSessionManager<Session extends ManagedSession>(
  appContext: SessionManagerDependencies,
  installation: Installation,
  pinCodeVerifier: PinCodeVerifier,
  signOutQueue: SignOutQueue,
  openSession: (
    appContext: AppContext,
    storedSession: StoredSession,
    reportProgress: (fraction: number) => void,
  ) => Promise<Session>,
) {
  const { platform, appStore, api, secrets } = appContext;
  const runExclusively = pLimit(1);
  let session: Session | null = null;
  /** Stays set after a failed wipe, so that the retry completes it. */
  let pendingWipeReason: WipeReason | undefined;
  let isDeletingAccount = false;
  let signOutAttempt = Promise.resolve();

  let closeCount = 0;

  /** A migration ends when the session is closed, so that it never runs beside a successor's. */
  function createProgressReporter(): (fraction: number) => void {
    const expectedCloseCount = closeCount;
    return migrationProgress => {
      if (closeCount !== expectedCloseCount) {
        throw new Error(
          `session closed during a migration: progress=${migrationProgress}`,
        );
      }
      if (appStore.getState().session.phase !== 'pinSetup') {
        appStore.dispatch(
          setSessionState({ phase: 'migrating', migrationProgress }),
        );
      }
    };
  }

  async function enterPhase(
    storedSession: StoredSession,
    account?: Account,
  ): Promise<void> {
    const { phase, sessionToken } = storedSession;
    if ((await secrets.readSecret('transfer'))?.isExclusive) {
      closeSession('transferring');
      return api.setSessionToken(sessionToken);
    }
    api.setSessionToken(sessionToken);
    if (!session && (phase === 'active' || phase === 'replaced')) {
      session = await openSession(
        appContext,
        storedSession,
        createProgressReporter(),
      );
      session.socket.onFrame(['error'], handleRejection);
      if (account) {
        session.profiles.saveAccount(account);
      }
    }
    if (phase === 'active') {
      session?.socket.startConnecting();
    } else {
      session?.socket.stopConnecting();
    }
    appStore.dispatch(setSessionState({ phase }));
    if (session && phase === 'replaced') {
      watchForRevocation(session);
      await platform.pushChannel?.unregister();
    }
  }

  async function savePhase(
    storedSession: StoredSession,
    account?: Account,
  ): Promise<void> {
    await secrets.writeSecret('session', storedSession);
    await enterPhase(storedSession, account);
  }

  function closeSession(
    phase: 'starting' | 'startFailed' | 'transferring' = 'starting',
  ): void {
    appStore.dispatch(setSessionState({ phase }));
    closeCount += 1;
    session?.closeSession();
    session = null;
    api.setSessionToken(null);
  }

  async function deleteData(wipeReason?: WipeReason): Promise<void> {
    pendingWipeReason = wipeReason;
    closeSession();
    if (wipeReason && SIGN_OUT_REASONS.includes(wipeReason)) {
      await signOutQueue.enqueueAndWipe(installation.deleteLocalData);
    } else {
      await installation.deleteLocalData();
    }
    pendingWipeReason = undefined;
    appStore.dispatch(updateLockState({ isLocked: false }));
    appStore.dispatch(setSessionState({ phase: 'signedOut', wipeReason }));
  }

  /** A storage or keychain error leaves the data unchanged and offers a retry. */
  async function runPhaseChange(
    changePhase: () => Promise<void>,
  ): Promise<void> {
    await runExclusively(changePhase).catch((error: unknown) => {
      platform.crashReporter.reportError(error);
      closeSession('startFailed');
    });
    signOutAttempt = signOutQueue.sendQueue();
  }

  function wipeDevice(wipeReason: WipeReason): Promise<void> {
    return runPhaseChange(async () => {
      const { phase } = appStore.getState().session;
      if (phase !== 'signedOut') {
        // A replaced device has no session to sign out of, and registering on it would replace the current one.
        const isReplaced =
          phase === 'replaced' && SIGN_OUT_REASONS.includes(wipeReason);
        await deleteData(isReplaced ? 'replaced' : wipeReason);
      }
    });
  }

  const isSettingUp = () => isSetupPhase(appStore.getState().session.phase);

  /** `unauthenticated` ends only a registration that has no data yet: a server fault must never delete the user's history. */
  async function handleRejection({ code }: { code: ErrorCode }): Promise<void> {
    if (code === 'session_revoked') {
      await wipeDevice(isDeletingAccount ? 'account_deleted' : 'revoked');
    } else if (
      code === 'session_replaced' &&
      appStore.getState().session.phase !== 'replaced'
    ) {
      await runPhaseChange(async () => {
        const storedSession = await secrets.readSecret('session');
        if (storedSession && session) {
          await savePhase({ ...storedSession, phase: 'replaced' });
        } else if (isSetupPhase(storedSession?.phase)) {
          await deleteData('registration_replaced');
        }
      });
    } else if (code === 'unauthenticated' && isSettingUp()) {
      await runPhaseChange(async () => {
        if (isSettingUp()) {
          await deleteData('registration_expired');
        }
      });
    }
  }

  api.onRejection(handleRejection);

  return {
    getSession: () => session,
    closeSession,
    wipeDevice,

    beginRegistration: (
      { userId, hasOtherDevice }: Account,
      sessionToken: string,
    ) =>
      runExclusively(async () => {
        const { phase } = appStore.getState().session;
        if (phase !== 'signedOut') {
          throw new Error(`cannot begin a registration: phase=${phase}`);
        }
        await installation.deleteLocalData();
        installation.writeMarker();
        await savePhase({
          userId,
          sessionToken,
          phase: hasOtherDevice ? 'deviceChoice' : 'profileSetup',
        });
      }),

    /** Rejects when the registration that `storedSession` belongs to has been abandoned. */
    advanceRegistration: (storedSession: StoredSession, account?: Account) =>
      runExclusively(async () => {
        const currentSession = await secrets.readSecret('session');
        if (currentSession?.sessionToken !== storedSession.sessionToken) {
          throw new Error(
            `registration was abandoned before phase=${storedSession.phase}`,
          );
        }
        await savePhase(storedSession, account);
      }),

    /** Call once the stored transfer is exclusive. The session stays closed until it ends and `restoreSession` runs. */
    suspendSession: () =>
      runExclusively(async () => {
        const storedSession = await secrets.readSecret('session');
        if (storedSession && appStore.getState().session.phase !== 'starting') {
          await enterPhase(storedSession);
        }
      }),

    /** Runs at cold start, and again from the `startFailed` and `transferring` phases. */
    restoreSession: () =>
      runPhaseChange(async () => {
        if (session) {
          return;
        }
        if (pendingWipeReason) {
          return deleteData(pendingWipeReason);
        }
        // Read before the marker: until the first unlock after a reboot this rejects, whereas a store can appear empty.
        const storedSession = await secrets.readSecret('session');
        await signOutQueue.loadQueue();
        if (!installation.hasMarker()) {
          return deleteData();
        }
        // Without keys nothing is readable: a wipe failed to remove the marker, or a registration never began.
        if (!storedSession && !(await secrets.readSecret('keys'))) {
          return deleteData();
        }
        if (!storedSession) {
          appStore.dispatch(setSessionState({ phase: 'signedOut' }));
          return;
        }
        // The process ended between the sign-out and the first step of its wipe.
        if (signOutQueue.hasSignedOut(storedSession.sessionToken)) {
          return deleteData('signed_out');
        }
        if (
          storedSession.phase === 'active' ||
          storedSession.phase === 'replaced'
        ) {
          if ((await pinCodeVerifier.getRemainingAttemptCount()) === 0) {
            return deleteData('pin_attempts');
          }
          appStore.dispatch(updateLockState({ isLocked: true }));
        }
        await enterPhase(storedSession);
      }),

    /** Wipes the device at once, offline too. An unfinished registration has no key for `signOutQueue`, so it uses its token. */
    async signOut(wipeReason: WipeReason): Promise<void> {
      await Promise.allSettled([
        !session && api.callRoute('signOut', {}),
        wipeDevice(wipeReason),
      ]);
      await signOutAttempt;
    },

    /** Rejects, and wipes nothing, unless the server has deleted the account. */
    async deleteAccount(): Promise<void> {
      isDeletingAccount = true;
      try {
        await api.callRoute('deleteAccount', {});
      } catch (error) {
        if (!hasErrorCode(error, 'session_revoked')) {
          throw error;
        }
      } finally {
        isDeletingAccount = false;
      }
      await wipeDevice('account_deleted');
    },
  };
}

export type SessionManager = ReturnType<typeof createSessionManager>;
