import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  WAKE_HEARTBEAT_INTERVAL_MS,
} from '@wardline/protocol';

export const DEFAULT_LIMITS = {
  maxBodyBytes: 32 * 1024,
  /** Fits a membership change together with a key sealed to 500 members. */
  maxControlBodyBytes: 1536 * 1024,
  databasePoolSize: 16,
  databaseConnectTimeoutMs: 8 * SECOND_MS,
  databaseResponseTimeoutMs: MINUTE_MS,
  /** For a connection to the bucket, and for inactivity on one. */
  mediaBucketTimeoutMs: 10 * SECOND_MS,
  shutdownGracePeriodMs: 10 * SECOND_MS,
  maxAvailabilityDurationMs: 366 * DAY_MS,
  directoryPageSize: 25,

  /** Texts and calls of the whole deployment. */
  codeRequestsPerDay: 5000,
  /** Per network address, which a whole hospital may share. */
  codeRequestsPerAddressPerHour: 2000,
  codeAttemptsPerAddressPerHour: 4000,
  codeStateQueriesPerAddressPerMinute: 6000,
  signedSignOutsPerAddressPerMinute: 600,
  inviteGuessesPerHour: 20,
  inviteCreationsPerDay: 1000,
  connectionRequestsPerDay: 600,
  groupCodeCreationsPerDay: 100,
  groupCodeGuessesPerHour: 20,
  joinRequestsPerDay: 50,
  directoryQueriesPerMinute: 120,
  /** The total size of an account's uploads that retention has not yet deleted. */
  mediaQuotaBytes: 20_000_000_000,
  /** The same for its messages. */
  messageQuotaBytes: 250_000_000,
  /** The part of `mediaQuotaBytes` for conversations without another member. */
  singleMemberMediaQuotaBytes: 250_000_000,
  /** The open groups that an account has created and is still a member of. */
  maxCreatedGroupCount: 1000,
  groupCreationsPerDay: 200,
  /** A large event counts as several; see `controlQuotas.ts`. */
  controlEventsPerDay: 5000,
  /** Per account and conversation, after `controlEventsPerDay` is exhausted. */
  reserveRotationsPerDay: 3,
  restoredEventsPerDay: 20_000,
  transfersPerDay: 20,
  /** The size of one move to a new device. */
  transferQuotaBytes: 50_000_000_000,

  // Communities and teaching libraries.
  communityQueriesPerMinute: 120,
  listingChangesPerDay: 50,
  reportsPerDay: 20,
  libraryEntriesPerDay: 50,
  libraryRequestsPerMinute: 300,
  /** Per group: its accepted teaching cases with their photos. */
  libraryQuotaBytes: 1_000_000_000,

  // Paging. An SMS and a call count as one page each.
  pagesPerSenderPerHour: 120,
  pagesPerRecipientPerHour: 30,
  /** Of the whole deployment, and separate from `codeRequestsPerDay`. 0 disables paging. */
  pagesPerDay: 5000,
  testAlertsPerHour: 5,

  // Per socket.
  helloTimeoutMs: 10 * SECOND_MS,
  socketHeartbeatIntervalMs: 30 * SECOND_MS,
  wakeHeartbeatIntervalMs: WAKE_HEARTBEAT_INTERVAL_MS,
  framesPerSecond: 10_000,
  sendsPerSecond: 3000,
  /** Received frames that are waiting for the database. */
  maxPendingFrameBytes: 2 * 1024 * 1024,
  /** Unsent bytes beyond which a slow reader is disconnected. */
  maxSocketBufferBytes: 4 * 1024 * 1024,
  maxSyncPageEventCount: 200,
  maxSyncPageBytes: 256 * 1024,

  // Per process.
  maxSocketsPerAccount: 8,
  maxUnauthenticatedSockets: 20_000,
  cachedConversationCount: 10_000,
  /** A lost signal is applied by the second check after its commit. */
  signalCheckIntervalMs: 1.5 * SECOND_MS,
  /** A process that could not check for this long closes its sockets, so that their devices sync. */
  maxSignalCheckGapMs: 90 * SECOND_MS,
};

export type Limits = Readonly<typeof DEFAULT_LIMITS>;

export const RATE_LIMIT_WINDOWS_MS = {
  codeRequestsPerAddressPerHour: HOUR_MS,
  codeAttemptsPerAddressPerHour: HOUR_MS,
  codeStateQueriesPerAddressPerMinute: MINUTE_MS,
  signedSignOutsPerAddressPerMinute: MINUTE_MS,
  inviteGuessesPerHour: HOUR_MS,
  inviteCreationsPerDay: DAY_MS,
  connectionRequestsPerDay: DAY_MS,
  groupCodeCreationsPerDay: DAY_MS,
  groupCodeGuessesPerHour: HOUR_MS,
  joinRequestsPerDay: DAY_MS,
  directoryQueriesPerMinute: MINUTE_MS,
  codeRequestsPerDay: DAY_MS,
  groupCreationsPerDay: DAY_MS,
  controlEventsPerDay: DAY_MS,
  reserveRotationsPerDay: DAY_MS,
  restoredEventsPerDay: DAY_MS,
  communityQueriesPerMinute: MINUTE_MS,
  listingChangesPerDay: DAY_MS,
  reportsPerDay: DAY_MS,
  libraryEntriesPerDay: DAY_MS,
  libraryRequestsPerMinute: MINUTE_MS,
  transfersPerDay: DAY_MS,
  testAlertsPerHour: HOUR_MS,
} satisfies Partial<Limits>;

export type RateLimitName = keyof typeof RATE_LIMIT_WINDOWS_MS;
