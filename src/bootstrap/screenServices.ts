import type { MemberIdentity } from '@wardline/protocol';
import type { BiometricStorage, Platform } from '../platform';
import type { LogSync } from '../services/messaging/log/logSync';
import type { Services } from './createServices';
import type { Session } from './session';

/** The device interfaces that hold no stored data. */
type ScreenPlatform = Omit<
  Platform,
  | 'secureStorage'
  | 'keyValueStorage'
  | 'fileStorage'
  | 'plaintextCache'
  | 'transport'
  | 'biometricStorage'
> & {
  readonly biometricStorage: Pick<BiometricStorage, 'getBiometryKind'>;
};

/** What screens can reach of a session: no secret, key, store or socket. */
export interface ScreenSession extends Pick<
  Session,
  | 'userId'
  | 'config'
  | 'changeTracker'
  | 'scheduler'
  | 'serverClock'
  | 'getLocalTime'
  | 'getSessionPhase'
  | 'plaintextFiles'
  | 'getPolicy'
  | 'connection'
  | 'profiles'
  | 'contacts'
  | 'pinnedKeys'
  | 'availability'
  | 'preferences'
  | 'names'
  | 'payloads'
  | 'conversations'
  | 'conversationSettings'
  | 'timelines'
  | 'threads'
  | 'gaps'
  | 'sharedState'
  | 'timelineReader'
  | 'unread'
  | 'ownWatermarks'
  | 'outbox'
  | 'composer'
  | 'messageDeletion'
  | 'resender'
  | 'forwarder'
  | 'attachments'
  | 'delivery'
  | 'receipts'
  | 'drafts'
  | 'formDrafts'
  | 'conversationActivity'
  | 'chatList'
  | 'getSyncStatus'
  | 'cases'
  | 'tasks'
  | 'handovers'
  | 'taskSharing'
  | 'textPages'
  | 'directConversations'
  | 'groups'
  | 'communities'
  | 'teachingLibrary'
  | 'approvals'
  | 'groupCodes'
  | 'joinRequests'
  | 'teams'
  | 'media'
  | 'voiceNotes'
  | 'documents'
  | 'urgency'
  | 'paging'
  | 'notifications'
  | 'conversationDeletion'
> {
  readonly platform: ScreenPlatform;
  readonly identity: MemberIdentity;
  readonly logSync: Pick<LogSync, 'findApplyFailure'>;
}

/** What screens can reach before, and beside, a session. */
export interface ScreenServices extends Pick<
  Services,
  | 'config'
  | 'appStore'
  | 'appLock'
  | 'registration'
  | 'deviceTransfer'
  | 'groupLinks'
> {
  readonly platform: ScreenPlatform;
  readonly sessionManager: Pick<
    Services['sessionManager'],
    'restoreSession' | 'wipeDevice' | 'signOut' | 'deleteAccount'
  > & { getSession(): ScreenSession | null };
}
