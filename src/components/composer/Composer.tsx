import Camera from 'lucide-react-native/icons/camera';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Siren from 'lucide-react-native/icons/siren';
import {
  type ComponentRef,
  type Ref,
  useDeferredValue,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTextReview } from '../../hooks/useIdentifierReview';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { getLatestRevision } from '../../services/messaging/model/messageContent';
import type {
  MessageEntry,
  TimelineRef,
} from '../../services/messaging/model/types';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  useTheme,
} from '../../theme';
import {
  IconButton,
  InlineError,
  memoizeControl,
  ScaleInView,
  useHaptics,
  useInputColorProps,
  useRecordActivity,
} from '../../ui';
import { ThreadLabel } from '../cases/ThreadLabel';
import { MentionSuggestions } from '../mentions/MentionSuggestions';
import { useMentionInput } from '../mentions/useMentionInput';
import { createPhotoSourceTiles } from '../photos/photoSourceTiles';
import type { PhotoSource } from '../photos/usePhotoFlow';
import { usePhotoMessageFlow } from '../photos/usePhotoMessageFlow';
import { DraftNotices } from '../sendForm/DraftNotices';
import { useCanSendUrgent } from '../urgency/useCanSendUrgent';
import { RecordButton } from '../voiceNotes/RecordButton';
import { RecordingMeter } from '../voiceNotes/RecordingMeter';
import { VoiceDraftBar } from '../voiceNotes/VoiceDraftBar';
import { AttachButton } from './AttachButton';
import { ReplyBar } from './ReplyBar';
import { useAttachmentTiles } from './useAttachmentTiles';
import { useDraft } from './useDraft';

export interface ComposerHandle {
  /** Quotes the revision of `message` that is on screen, and focuses the field. */
  startReply(message: MessageEntry): void;
}

interface ComposerProps {
  ref: Ref<ComposerHandle>;
  timeline: TimelineRef;
  onDidSend: () => void;
}

/** Memoised, because the composer renders on every keystroke. */
const SendButton = memoizeControl(function SendButton(props: {
  isDisabled: boolean;
  onPress: () => void;
}) {
  return (
    <ScaleInView initialScale={0.4}>
      <IconButton
        {...props}
        icon={SendHorizontal}
        iconSize={19}
        variant="accent"
        label={t('composer.send')}
      />
    </ScaleInView>
  );
});

/** The only component on the screen that reads the draft, so typing renders nothing else. */
export function Composer({ ref, timeline, onDidSend }: ComposerProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const openPhotoMessageFlow = usePhotoMessageFlow();
  const haptics = useHaptics();
  const colorProps = useInputColorProps();
  const recordActivity = useRecordActivity();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const {
    draft,
    hasText,
    isTooLong,
    errorText,
    updateDraft,
    sendDraft,
    clearFailure,
  } = useDraft(timeline);

  // Replacing the buttons is the slowest part of a send's render, so it follows the bubble's first frame.
  const hasSendButton = useDeferredValue(hasText) || hasText;
  const { conversationId, caseId } = timeline;
  const { mentionQuery, changeText, selectMention } = useMentionInput(
    conversationId,
    draft,
    updateDraft,
  );
  const reviewText = useTextReview(conversationId);
  const markUrgent = () => updateDraft({ isUrgent: true });
  const attachmentTiles = useAttachmentTiles(timeline, markUrgent);
  const canSendUrgent = useCanSendUrgent(conversationId);
  const { isRecording, hasVoiceDraft } = useLiveQuery(
    ({ voiceNotes }) => ({
      isRecording: voiceNotes.getRecordingProgress(timeline) !== null,
      hasVoiceDraft: voiceNotes.getDraft(timeline) !== null,
    }),
    [timeline],
  );

  useImperativeHandle(ref, () => ({
    startReply(message) {
      updateDraft({
        quote: {
          messageId: message.messageId,
          revision: getLatestRevision(message),
        },
      });
      // The field is inert until the menu has started to close.
      requestAnimationFrame(() => inputRef.current?.focus());
    },
  }));

  function handleSend(): void {
    if (sendDraft()) {
      haptics.triggerFeedback('light');
      onDidSend();
    }
  }

  function openPhotoSource(source: PhotoSource): void {
    openPhotoMessageFlow(
      timeline,
      { source },
      {
        draft,
        onDidSubmit() {
          clearFailure();
          onDidSend();
        },
      },
    );
  }

  return (
    <View style={styles.composer} testID="composer">
      {mentionQuery !== null && (
        <MentionSuggestions
          conversationId={conversationId}
          query={mentionQuery}
          onSelect={profile => {
            selectMention(profile);
            inputRef.current?.focus();
          }}
        />
      )}
      <DraftNotices
        conversationId={conversationId}
        draft={draft}
        onCancelUrgency={() => updateDraft({ isUrgent: false })}
      />
      {caseId !== null && (
        <ThreadLabel conversationId={conversationId} caseId={caseId} />
      )}
      {draft.quote && (
        <ReplyBar
          conversationId={conversationId}
          quote={draft.quote}
          onCancel={() => updateDraft({ quote: null })}
        />
      )}
      <InlineError text={errorText} />
      <VoiceDraftBar timeline={timeline} onDidSend={onDidSend} />
      <View style={styles.inputLine}>
        {isRecording ? (
          <RecordingMeter timeline={timeline} />
        ) : (
          <>
            <AttachButton
              tiles={[
                ...createPhotoSourceTiles(openPhotoSource),
                ...attachmentTiles,
              ]}
            />
            <View style={styles.field}>
              {/* No `maxLength`: it counts UTF-16 units and would cut pasted text without notice. */}
              <TextInput
                ref={inputRef}
                {...colorProps}
                onChange={recordActivity}
                aria-label={t('composer.field')}
                aria-invalid={isTooLong}
                placeholder={t('composer.field')}
                multiline
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                value={draft.text}
                onChangeText={changeText}
                style={styles.input}
              />
              {draft.text === '' && !hasSendButton && (
                <IconButton
                  icon={Camera}
                  color={colors.textSecondary}
                  label={t('attachments.takePhoto')}
                  onPress={() => openPhotoSource('camera')}
                  style={styles.fieldButton}
                />
              )}
              {hasSendButton && canSendUrgent && !draft.isUrgent && (
                <IconButton
                  icon={Siren}
                  color={colors.textSecondary}
                  label={t('urgency.markUrgent')}
                  onPress={markUrgent}
                  style={styles.fieldButton}
                />
              )}
            </View>
          </>
        )}
        {(isRecording || !(hasSendButton || hasVoiceDraft)) && (
          <RecordButton timeline={timeline} isRecording={isRecording} />
        )}
        {hasSendButton && !isRecording && (
          <SendButton
            isDisabled={isTooLong}
            onPress={() => reviewText(draft.text, handleSend)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, sizes, spacing, typography }) => ({
    composer: {
      gap: 6,
      paddingHorizontal: spacing.sm,
      paddingVertical: 6,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.separator,
    },
    inputLine: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.xs,
    },
    field: {
      flex: 1,
      marginVertical: 2,
      borderRadius: radii.composer,
      backgroundColor: colors.composerField,
    },
    fieldButton: { position: 'absolute', end: 0, bottom: -2 },
    // The input extends 2 past the 40 high field on each side, for a 44 touch target.
    input: {
      ...typography.composer,
      minHeight: sizes.touchTarget,
      maxHeight: 144,
      marginVertical: -2,
      paddingStart: 14,
      paddingEnd: sizes.touchTarget,
      paddingTop: spacing.sm,
      paddingBottom: spacing.sm,
      // Unlike padding, a border clips scrolled text.
      borderTopWidth: spacing.xs,
      borderBottomWidth: spacing.xs,
      borderColor: 'transparent',
      color: colors.textPrimary,
      outlineStyle: 'solid',
      outlineWidth: 0,
      // Makes react-native-web's textarea grow with its text, as a native input does.
      fieldSizing: 'content',
    },
  }),
);
