import Mic from 'lucide-react-native/icons/mic';
import type { PayloadViews } from '../payloads/payloadView';
import { getVoiceNoteBubbleStyle, VoiceNoteBody } from './VoiceNoteBody';
import { voiceNoteTexts } from './voiceNoteTexts';

export const voiceNoteViews = {
  voice: {
    ...voiceNoteTexts.voice,
    Body: VoiceNoteBody,
    isCard: false,
    getBubbleStyle: getVoiceNoteBubbleStyle,
    previewIcon: Mic,
    // The composer records voice notes and shows their drafts.
    form: null,
  },
} satisfies Partial<PayloadViews>;
