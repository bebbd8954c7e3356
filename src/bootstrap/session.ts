import type { createAvailability } from '../services/account/availability/availability';
import type { createPreferences } from '../services/account/preferences/preferences';
import type { CaseServices } from '../services/features/cases/caseServices';
import type { createCommunities } from '../services/features/communities/communities';
import type { createConversationDeletion } from '../services/features/conversationDeletion/conversationDeletion';
import type { createDirectConversations } from '../services/features/directConversations/directConversations';
import type { createDocuments } from '../services/features/documents/documents';
import type { createApprovals } from '../services/features/groups/approvals';
import type { createGroups } from '../services/features/groups/groups';
import type { Handovers } from '../services/features/handovers/handovers';
import type { GroupCodes } from '../services/features/joinRequests/groupCodes';
import type { JoinRequests } from '../services/features/joinRequests/joinRequests';
import type { NotificationFormatter } from '../services/features/notifications/notificationContent';
import type { createNotifications } from '../services/features/notifications/notifications';
import type { createPaging } from '../services/features/paging/paging';
import type { createMedia } from '../services/features/photos/media';
import type { SearchServices } from '../services/features/search/scanTimelines';
import type { Tasks } from '../services/features/tasks/tasks';
import type { TaskSharing } from '../services/features/taskSharing/taskSharing';
import type { createTeams } from '../services/features/teams/teams';
import type { SharedState } from '../services/features/sharedState/sharedState';
import type { StatefulEntries } from '../services/features/sharedState/statefulEntries';
import type { createTeachingLibrary } from '../services/features/teachingLibrary/teachingLibrary';
import type { createUrgency } from '../services/features/urgency/urgency';
import type { createVoiceNotes } from '../services/features/voiceNotes/voiceNotes';
import type { SocketClient } from '../services/infrastructure/socket/socketClient';
import type { Projection } from '../services/messaging/timeline/projections';

/** Every service of a registered account. Only wiring, development tools and tests use this type. */
export interface Session extends CaseServices, SearchServices {
  readonly preferences: ReturnType<typeof createPreferences>;
  readonly availability: ReturnType<typeof createAvailability>;
  readonly expiryProjection: Projection;
  readonly directConversations: ReturnType<typeof createDirectConversations>;
  readonly groups: ReturnType<typeof createGroups>;
  readonly communities: ReturnType<typeof createCommunities>;
  readonly teachingLibrary: ReturnType<typeof createTeachingLibrary>;
  readonly libraryProjection: Projection;
  readonly approvals: ReturnType<typeof createApprovals>;
  readonly keyMismatchProjection: Projection;
  readonly groupCodes: GroupCodes;
  readonly joinRequests: JoinRequests;
  readonly teams: ReturnType<typeof createTeams>;
  readonly media: ReturnType<typeof createMedia>;
  readonly voiceNotes: ReturnType<typeof createVoiceNotes>;
  readonly documents: ReturnType<typeof createDocuments>;
  readonly tasks: Tasks;
  readonly handovers: Handovers;
  readonly taskSharing: TaskSharing;
  readonly paging: ReturnType<typeof createPaging>;
  readonly urgency: ReturnType<typeof createUrgency>;
  readonly statefulEntries: StatefulEntries;
  readonly sharedState: SharedState;
  readonly notifications: ReturnType<typeof createNotifications>;
  readonly conversationDeletion: ReturnType<typeof createConversationDeletion>;
  /** What screens may know of the socket. */
  readonly connection: Pick<SocketClient, 'isConnected' | 'getStatus'>;
  closeSession(): void;
}

/** An entry point supplies it, because the texts of the payload kinds belong to the UI. */
export type FormatterFactory = (
  getSession: () => Session,
) => NotificationFormatter;
