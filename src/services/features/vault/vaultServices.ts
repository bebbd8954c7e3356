import type { CaseServices } from '../cases/caseServices';
import type { createDocuments } from '../documents/documents';
import type { createMedia } from '../photos/media';
import type { createVoiceNotes } from '../voiceNotes/voiceNotes';

export interface VaultServices extends CaseServices {
  readonly documents: ReturnType<typeof createDocuments>;
  readonly media: ReturnType<typeof createMedia>;
  readonly voiceNotes: ReturnType<typeof createVoiceNotes>;
}
