// The registry of payload schemas: one line for each feature.
export { caseKinds } from './cases';
export { documentKinds } from './documents';
export { handoverKinds } from './handovers';
export { helpfulMarkKinds } from './helpfulMarks';
export { photoKinds } from './photos';
export { pinnedMessageKinds } from './pinnedMessages';
export { pollKinds } from './polls';
export { reactionKinds } from './reactions';
export { recordExportKinds } from './recordExport';
export { retentionKinds } from './retention';
export { revisionKinds } from './revisions';
export { sharedStateKinds } from './sharedState';
export { taskKinds } from './tasks';
export { teachingLibraryKinds } from './teachingLibrary';
export { textKinds } from './text';
export { urgencyKinds } from './urgency';
export { voiceNoteKinds } from './voiceNotes';
