import { trimInput } from '@wardline/protocol';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { View } from 'react-native';
import { showErrorToast } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getVoiceDraftId } from '../../services/features/voiceNotes/voiceDrafts';
import { EMPTY_DRAFT } from '../../services/messaging/drafts/drafts';
import type { TimelineRef } from '../../services/messaging/model/types';
import { createThemedStyles } from '../../theme';
import { IconButton, InlineError } from '../../ui';
import { DiscardButton } from './DiscardButton';
import { PlayerControls } from './PlayerControls';

interface VoiceDraftBarProps {
  timeline: TimelineRef;
  /** Without it, the bar has no send button. */
  onDidSend?: () => void;
}

/** The unsent recording, above the composer's field. It is sent with the composer's quote and urgency. */
export function VoiceDraftBar({ timeline, onDidSend }: VoiceDraftBarProps) {
  const styles = useStyles();
  const { voiceNotes, drafts } = useSession();
  const draft = useLiveQuery(
    () => voiceNotes.getDraft(timeline),
    [timeline, voiceNotes],
  );

  function sendDraft(): void {
    const { text, quote, isUrgent } = drafts.getDraft(timeline);
    const onQueue = () =>
      trimInput(text) === '' && drafts.updateDraft(timeline, EMPTY_DRAFT);
    voiceNotes
      .sendDraft(timeline, { quote, isUrgent, onQueue })
      .then(onDidSend, showErrorToast);
  }

  return (
    draft && (
      <>
        <InlineError
          text={draft.isSaved ? undefined : t('voiceNotes.notSaved')}
        />
        <View style={styles.bar} testID="voice-draft">
          <DiscardButton timeline={timeline} />
          <View style={styles.player}>
            <PlayerControls
              audioId={getVoiceDraftId(timeline)}
              metadata={draft.metadata}
              playLabel={t('voiceNotes.playDraft')}
              onPlay={() => voiceNotes.playDraft(timeline)}
            />
          </View>
          {onDidSend && (
            <IconButton
              icon={SendHorizontal}
              iconSize={19}
              variant="accent"
              label={t('voiceNotes.send')}
              onPress={sendDraft}
            />
          )}
        </View>
      </>
    )
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  player: {
    flex: 1,
    padding: spacing.xs,
    borderRadius: radii.composer,
    backgroundColor: colors.composerField,
  },
}));
