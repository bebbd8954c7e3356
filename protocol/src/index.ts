export * from './accounts';
export * from './alerts';
export * from './applyControlEvent';
export * from './chainState';
export * from './communities';
export * from './controlEvents';
export {
  type ControlSubmission,
  MAX_RESTORE_EVENT_COUNT,
} from './controlRoutes';
export * from './directorySearch';
export * from './encoding';
export * from './errors';
export * from './frames';
export { MAX_LIBRARY_QUERY_COUNT } from './libraryRoutes';
export * from './joinRequests';
export * from './languages';
export * from './limits';
export { mediaObjectSchema, mediaUploadQuerySchema } from './mediaRoutes';
export * from './nameSearch';
export type { Attachment } from './payloads/attachments';
export { type CaseDetails, caseDetailsSchema } from './payloads/cases';
export {
  type DraftEnvelope,
  type Envelope,
  EXPIRY_DAY_OPTIONS,
  type ExpiryDays,
  type ForwardOrigin,
  MAX_FORWARD_AUTHOR_LENGTH,
} from './payloads/envelope';
export { clearPatientReferences } from './payloads/clearPatientReferences';
export * from './payloads/payloadEncoding';
export * from './payloads/payloadTypes';
export type { PhotoAttachment } from './payloads/photos';
export { REACTION_EMOJIS, type ReactionEmoji } from './payloads/reactions';
export { messageTextSchema } from './payloads/text';
export {
  MAX_VOICE_NOTE_DURATION_MS,
  MAX_WAVEFORM_LEVEL,
  type RecordingAttachment,
} from './payloads/voiceNotes';
export * from './policy';
export * from './primitives';
export type { RouteDefinition } from './routeDefinition';
export * from './routes';
export * from './searchText';
export * from './sequenceRanges';
export * from './signedEncodings';
export * from './transfers';
export * from './userText';
export * from './wakeFrames';
