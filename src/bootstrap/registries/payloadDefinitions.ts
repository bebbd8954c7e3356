// The registry of payload definitions: one line for each feature.
export { caseDefinitions } from '../../services/features/cases/caseDefinitions';
export { helpfulMarkDefinitions } from '../../services/features/communities/helpfulMarkDefinitions';
export { documentDefinitions } from '../../services/features/documents/documentDefinitions';
export { handoverDefinitions } from '../../services/features/handovers/handoverDefinitions';
export { photoDefinitions } from '../../services/features/photos/photoDefinitions';
export { pinnedMessageDefinitions } from '../../services/features/pinnedMessages/pinnedMessageDefinitions';
export { pollDefinitions } from '../../services/features/polls/pollDefinitions';
export { reactionDefinitions } from '../../services/features/reactions/reactionDefinitions';
export { recordExportDefinitions } from '../../services/features/recordExport/recordExportDefinitions';
export { sharedStateDefinitions } from '../../services/features/sharedState/sharedStateDefinitions';
export { taskDefinitions } from '../../services/features/tasks/taskDefinitions';
export { libraryDefinitions } from '../../services/features/teachingLibrary/libraryDefinitions';
export { textDefinitions } from '../../services/features/text/textDefinitions';
export { urgencyDefinitions } from '../../services/features/urgency/urgencyDefinitions';
export { voiceNoteDefinitions } from '../../services/features/voiceNotes/voiceNoteDefinitions';
export { coreDefinitions } from '../../services/messaging/payloads/coreDefinitions';
export { retentionDefinitions } from '../../services/messaging/retention/expirySetting';
