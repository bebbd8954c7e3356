import { type Account, type ErrorCode, hasErrorCode } from '@wardline/protocol';
import pLimit from 'p-limit';
import { updateLockState } from '../../redux/features/lockSlice';
import {
  setSessionState,
  type WipeReason,
} from '../../redux/features/sessionSlice';
import type { PinVerifier } from '../lock/pinVerifier';
import { assertDefined } from '../runtime/errors';
import { createSession, type Session } from '../session';
import { type AppContext, createSessionContext } from '../sessionContext';
import type { SecretItems } from '../storage/deviceSecrets';
import {
  deleteLocalData,
  hasInstallationMarker,
} from '../storage/installation';

type StoredSession = SecretItems['session'];

/** Opens and closes the session, and owns the session phase. Phase changes run one at a time. */
export function createSessionManager(
  appContext: AppContext,
  pinVerifier: PinVerifier,
) {
  const { platform, appStore, api, secrets } = appContext;
  const runExclusively = pLimit(1);
  let session: Session | null = null;

  async function enterPhase(
    storedSession: StoredSession,
    account?: Account,
  ): Promise<void> {
    const { phase, sessionToken } = storedSession;
    api.setSessionToken(sessionToken);
    if (!session && (phase === 'active' || phase === 'replaced')) {
      const keys = assertDefined(
        await secrets.readSecret('keys'),
        'keys keychain item',
      );
      session = createSession(
        createSessionContext(appContext, storedSession, keys),
      );
      session.socket.onFrame(['error'], handleRefusal);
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
  }

  async function savePhase(
    storedSession: StoredSession,
    account?: Account,
  ): Promise<void> {
    await secrets.writeSecret('session', storedSession);
    await enterPhase(storedSession, account);
  }

  function closeSession(): void {
    session?.closeSession();
    session = null;
    api.setSessionToken(null);
  }

  async function deleteData(wipeReason?: WipeReason): Promise<void> {
    appStore.dispatch(setSessionState({ phase: 'starting' }));
    closeSession();
    await deleteLocalData(platform);
    appStore.dispatch(updateLockState({ isLocked: false }));
    appStore.dispatch(setSessionState({ phase: 'signedOut', wipeReason }));
  }

  /** A storage or keychain error leaves the data alone and offers to start again. */
  function runPhaseChange(changePhase: () => Promise<void>): Promise<void> {
    return runExclusively(changePhase).catch((error: unknown) => {
      platform.crashReporter.reportError(error);
      appStore.dispatch(setSessionState({ phase: 'startFailed' }));
      closeSession();
    });
  }

  function wipeDevice(wipeReason: WipeReason): Promise<void> {
    return runPhaseChange(async () => {
      if (appStore.getState().session.phase !== 'signedOut') {
        await deleteData(wipeReason);
      }
    });
  }

  let isDeletingAccount = false;

  /** A plain `unauthenticated` changes nothing: a server fault must never cost the user's history. */
  async function handleRefusal({ code }: { code: ErrorCode }): Promise<void> {
    if (code === 'session_revoked') {
      await wipeDevice(isDeletingAccount ? 'account_deleted' : 'revoked');
    } else if (code === 'session_replaced') {
      await runPhaseChange(async () => {
        const storedSession = await secrets.readSecret('session');
        if (storedSession && session) {
          await savePhase({ ...storedSession, phase: 'replaced' });
        } else if (
          storedSession?.phase === 'profileSetup' ||
          storedSession?.phase === 'pinSetup'
        ) {
          await deleteData('registration_replaced');
        }
      });
    }
  }

  api.onRefusal(handleRefusal);

  return {
    getSession: () => session,
    savePhase: (storedSession: StoredSession, account?: Account) =>
      runExclusively(() => savePhase(storedSession, account)),
    closeSession,
    wipeDevice,

    /** Runs at cold start, and again from the `startFailed` phase. */
    restoreSession: () =>
      runPhaseChange(async () => {
        if (!hasInstallationMarker(platform)) {
          return deleteData();
        }
        const storedSession = await secrets.readSecret('session');
        if (!storedSession) {
          appStore.dispatch(setSessionState({ phase: 'signedOut' }));
          return;
        }
        if (
          storedSession.phase === 'active' ||
          storedSession.phase === 'replaced'
        ) {
          if ((await pinVerifier.getRemainingAttemptCount()) === 0) {
            return deleteData('pin_attempts');
          }
          appStore.dispatch(updateLockState({ isLocked: true }));
        }
        await enterPhase(storedSession);
      }),

    /** Wipes the phone at once, offline too. The server is told if it can be reached. */
    async signOut(wipeReason: WipeReason): Promise<void> {
      await Promise.allSettled([
        api.callRoute('signOut', {}),
        wipeDevice(wipeReason),
      ]);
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
