import { t } from '../../i18n';
import { formatPlayTime } from '../../services/features/voiceNotes/formatPlayTime';
import type { ContentTypes } from '../../services/messaging/model/types';
import type { PayloadTexts } from '../payloads/payloadText';

const formatDuration = ({ recordings }: ContentTypes['voice']) =>
  formatPlayTime(recordings[0]?.durationMs ?? 0);

export const voiceNoteTexts = {
  voice: {
    getPreview: content =>
      t('voiceNotes.preview', { duration: formatDuration(content) }),
    listSummaryLines: content => [
      t('voiceNotes.summaryLine', { duration: formatDuration(content) }),
    ],
    getDraftLabel: () => t('voiceNotes.draftLabel'),
  },
} satisfies Partial<PayloadTexts>;
