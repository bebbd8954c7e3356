// The registry of payload views: one line for each feature.
export { caseViews } from '../cases/caseViews';
export { communityTexts } from '../communities/communityTexts';
export { documentViews } from '../documents/documentViews';
export { handoverViews } from '../handovers/handoverViews';
export { groupTexts } from '../groups/groupTexts';
export { messageViews } from '../message/messageViews';
export { photoViews } from '../photos/photoViews';
export { pollViews } from '../polls/pollViews';
export { recordExportTexts } from '../recordExport/recordExportTexts';
export { taskViews } from '../tasks/taskViews';
export { libraryTexts } from '../teachingLibrary/libraryTexts';
export { urgencyTexts } from '../urgency/urgencyTexts';
export { voiceNoteViews } from '../voiceNotes/voiceNoteViews';
