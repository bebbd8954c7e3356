// The registry of payload texts, for code that runs without React: one line for each feature.
export { caseTexts } from '../cases/caseTexts';
export { documentTexts } from '../documents/documentTexts';
export { messageTexts } from '../message/messageTexts';
export { photoTexts } from '../photos/photoTexts';
export { pollTexts } from '../polls/pollTexts';
export { recordExportTexts } from '../recordExport/recordExportTexts';
export { urgencyTexts } from '../urgency/urgencyTexts';
export { voiceNoteTexts } from '../voiceNotes/voiceNoteTexts';
