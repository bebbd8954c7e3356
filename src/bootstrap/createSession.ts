import { createAvailability } from '../services/account/availability/availability';
import { createContacts } from '../services/account/contacts/contacts';
import { createPinnedKeys } from '../services/account/contacts/pinnedKeys';
import { createProfiles } from '../services/account/contacts/profiles';
import { createPreferences } from '../services/account/preferences/preferences';
import { createPrekeys } from '../services/account/prekeys/prekeys';
import type { AccountServices } from '../services/account/services/accountServices';
import { startClaimedNameCorrection } from '../services/features/cases/caseCorrections';
import { createCases } from '../services/features/cases/cases';
import { startPostedReplyUpdates } from '../services/features/cases/referrals';
import { caseEnvelopeRule } from '../services/features/cases/caseEnvelopeRule';
import { getCaseName } from '../services/features/cases/caseName';
import {
  caseRestatementRule,
  startStatusConfirmation,
} from '../services/features/cases/caseRestatement';
import { createThreadDirectory } from '../services/features/cases/caseThreads';
import { startCaseDeletion } from '../services/features/cases/startCaseDeletion';
import { startConclusionDeletion } from '../services/features/cases/startConclusionDeletion';
import { startStatusChangeTracking } from '../services/features/cases/startStatusChangeTracking';
import { createCommunities } from '../services/features/communities/communities';
import { createConversationDeletion } from '../services/features/conversationDeletion/conversationDeletion';
import { createDirectConversations } from '../services/features/directConversations/directConversations';
import { createDocuments } from '../services/features/documents/documents';
import { createApprovals } from '../services/features/groups/approvals';
import { createGroups } from '../services/features/groups/groups';
import { startKeyMismatchTracking } from '../services/features/groups/keyMismatchNotices';
import { createHandovers } from '../services/features/handovers/handovers';
import { createGroupCodes } from '../services/features/joinRequests/groupCodes';
import { createJoinRequests } from '../services/features/joinRequests/joinRequests';
import { createNotifications } from '../services/features/notifications/notifications';
import { createPaging } from '../services/features/paging/paging';
import { startAlertReporting } from '../services/features/paging/reportConversationAlerts';
import { startLanguageReporting } from '../services/features/paging/startLanguageReporting';
import { createMedia } from '../services/features/photos/media';
import { startUnpinningDeletedMessages } from '../services/features/pinnedMessages/pinnedMessages';
import { createTextPages } from '../services/features/search/textPages';
import { createSharedState } from '../services/features/sharedState/sharedState';
import { createStatefulEntries } from '../services/features/sharedState/statefulEntries';
import { taskEnvelopeRule } from '../services/features/tasks/taskDefinitions';
import { createTasks } from '../services/features/tasks/tasks';
import { createTaskSharing } from '../services/features/taskSharing/taskSharing';
import { createTeams } from '../services/features/teams/teams';
import { startLibraryMaintenance } from '../services/features/teachingLibrary/libraryMaintenance';
import { createTeachingLibrary } from '../services/features/teachingLibrary/teachingLibrary';
import { createUrgency } from '../services/features/urgency/urgency';
import { urgencyEnvelopeRule } from '../services/features/urgency/urgencyDefinitions';
import { createVoiceNotes } from '../services/features/voiceNotes/voiceNotes';
import type { SessionContext } from '../services/infrastructure/context/sessionContext';
import {
  createConversationSettings,
  type SharedConversationSettings,
} from '../services/messaging/conversations/conversationSettings';
import { createConversationStore } from '../services/messaging/conversations/conversationStore';
import { createEpochKeys } from '../services/messaging/conversations/epochKeys';
import { createNames } from '../services/messaging/conversations/names';
import { createGapStore } from '../services/messaging/gaps/gapStore';
import { createOutbox } from '../services/messaging/outbox/outbox';
import type {
  EnvelopeRule,
  PayloadDefinitions,
} from '../services/messaging/payloads/payloadDefinition';
import { createPayloadRegistry } from '../services/messaging/payloads/payloadRegistry';
import { startMessageExpiry } from '../services/messaging/retention/messageExpiry';
import { createConversationActivity } from '../services/messaging/timeline/conversationActivity';
import { createTimelineStore } from '../services/messaging/timeline/timelineStore';
import { createTimelineReader } from '../services/messaging/timelineView/timelineReader';
import { createOwnWatermarks } from '../services/messaging/unread/ownWatermarks';
import { createUnreadIndex } from '../services/messaging/unread/unreadIndex';
import { createMessagingServices } from './createMessagingServices';
import { nameFormatter } from './nameFormatter';
import { mergeRegistry } from './registries/mergeRegistry';
import { listProjections } from './registries/projections';
import type { FormatterFactory, Session } from './session';

import * as payloadDefinitions from './registries/payloadDefinitions';

const PAYLOAD_DEFINITIONS: PayloadDefinitions<Session> =
  mergeRegistry(payloadDefinitions);
const ENVELOPE_RULES: readonly EnvelopeRule<Session>[] = [
  caseEnvelopeRule,
  caseRestatementRule,
  taskEnvelopeRule,
  urgencyEnvelopeRule,
];
const DEFAULT_CONVERSATION_SETTINGS: SharedConversationSettings = {
  expiryDays: null,
  isUrgencyRestricted: false,
  isAnnouncementOnly: false,
  description: '',
  pinnedMessageIds: [],
  libraryEntries: [],
};

function createAccountServices(context: SessionContext): AccountServices {
  const profiles = createProfiles(context);
  const pinnedKeys = createPinnedKeys(context);
  return {
    ...context,
    profiles,
    pinnedKeys,
    contacts: createContacts(context, { profiles, pinnedKeys }),
    prekeys: createPrekeys(context),
  };
}

/** The core reaches features only through the registries, which resolve `getSession` when they are first used. */
function createMessageStores(
  account: AccountServices,
  getSession: () => Session,
) {
  const payloads = createPayloadRegistry(
    PAYLOAD_DEFINITIONS,
    ENVELOPE_RULES,
    getSession,
  );
  const conversations = createConversationStore(account);
  const timelines = createTimelineStore(account, () =>
    listProjections(getSession()),
  );
  const cases = createCases({
    ...account,
    conversations,
    timelines,
  });
  const stores = {
    ...account,
    payloads,
    conversations,
    timelines,
    threads: createThreadDirectory(cases, ref =>
      getCaseName(getSession(), ref),
    ),
    outbox: createOutbox(account, payloads),
  };
  const conversationActivity = createConversationActivity(stores);
  return {
    ...stores,
    cases,
    epochKeys: createEpochKeys(account),
    conversationSettings: createConversationSettings(
      account,
      DEFAULT_CONVERSATION_SETTINGS,
    ),
    names: createNames(nameFormatter, stores),
    conversationActivity,
    gaps: createGapStore({ ...stores, conversationActivity }),
    unread: createUnreadIndex(stores),
    ownWatermarks: createOwnWatermarks(account, conversations),
    timelineReader: createTimelineReader(stores),
  };
}

/** Only wires. Nothing runs until `scheduler.runStartTasks`. */
export function createSession(
  context: SessionContext,
  createFormatter: FormatterFactory,
): Session {
  const stores = createMessageStores(
    createAccountServices(context),
    () => session,
  );
  const services = { ...createMessagingServices(stores), cases: stores.cases };
  const directConversations = createDirectConversations(services);
  const approvals = createApprovals(services, directConversations);
  const urgency = createUrgency(services);
  const groups = createGroups(services, services.composer);
  const tasks = createTasks(services);
  const handovers = createHandovers({ ...services, tasks });
  const groupCodes = createGroupCodes(services);
  const joinRequests = createJoinRequests({
    ...services,
    approvals,
    groupCodes,
    groups,
  });
  const statefulEntries = createStatefulEntries(services);
  const sharedState = createSharedState({ ...services, statefulEntries });
  const teachingLibrary = createTeachingLibrary(services);
  startStatusChangeTracking(services);
  startStatusConfirmation(services);
  startCaseDeletion(services);
  startUnpinningDeletedMessages(services);
  startConclusionDeletion(services);
  startClaimedNameCorrection(services);
  startPostedReplyUpdates(services);
  startAlertReporting(services);
  startLanguageReporting(services);
  const session: Session = {
    ...services,
    directConversations,
    urgency,
    statefulEntries,
    sharedState,
    tasks,
    handovers,
    taskSharing: createTaskSharing({
      ...services,
      tasks,
      handovers,
      sharedState,
    }),
    paging: createPaging(services),
    connection: context.socket,
    preferences: createPreferences(services),
    availability: createAvailability(services),
    expiryProjection: startMessageExpiry(services, services.delivery),
    groups,
    communities: createCommunities(services, groups),
    teachingLibrary,
    libraryProjection: startLibraryMaintenance(
      services,
      teachingLibrary.index,
      sharedState,
    ),
    approvals,
    keyMismatchProjection: startKeyMismatchTracking(services),
    groupCodes,
    joinRequests,
    teams: createTeams(services),
    media: createMedia(services),
    documents: createDocuments(services),
    voiceNotes: createVoiceNotes(services),
    textPages: createTextPages(services),
    notifications: createNotifications(
      { ...services, tasks, handovers, joinRequests, approvals, urgency },
      createFormatter(() => session),
    ),
    conversationDeletion: createConversationDeletion(services, urgency, tasks),

    closeSession(): void {
      context.scheduler.stopScheduler();
      context.socket.stopConnecting();
      context.store.closeStore();
    },
  };
  return session;
}
