import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { showErrorToast } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatPlayTime } from '../../services/features/voiceNotes/formatPlayTime';
import type { RecordingMetadata } from '../../services/features/voiceNotes/voiceNoteDefinitions';
import type { PlaybackOutcome } from '../../services/features/voiceNotes/voicePlayer';
import {
  COMPACT_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { AppText, IconButton, PressableScale, showToast } from '../../ui';
import type { IconButtonProps } from '../../ui/IconButton';
import { SeekBar } from './SeekBar';

interface PlayerControlsProps {
  audioId: string;
  metadata: RecordingMetadata;
  playLabel: string;
  onPlay: () => Promise<PlaybackOutcome>;
  /** Changes the play button while the audio is not on this device. */
  buttonOverrides?: Partial<IconButtonProps>;
  statusText?: string;
  isOnAccent?: boolean;
}

export function PlayerControls({
  audioId,
  metadata,
  playLabel,
  onPlay,
  buttonOverrides,
  statusText,
  isOnAccent = false,
}: PlayerControlsProps) {
  const { colors } = useTheme();
  const { player } = useSession().voiceNotes;
  const { durationMs } = metadata;
  const { isPlaying, positionMs, speed } = useLiveQuery(
    () => ({
      isPlaying: player.isPlaying(audioId),
      positionMs: Math.min(player.getPositionMs(audioId), durationMs),
      speed: player.getSpeed(),
    }),
    [audioId, durationMs, player],
  );
  const color = isOnAccent ? colors.textOnAccent : colors.accentText;
  const duration = formatPlayTime(durationMs);
  const textProps = {
    variant: 'caption',
    tone: isOnAccent ? 'onAccent' : 'secondary',
    hasTabularNumerals: true,
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  } as const;

  function startPlayback(): void {
    onPlay().then(outcome => {
      if (outcome === 'unplayable') {
        showToast({ tone: 'error', text: t('voiceNotes.unplayable') });
      }
    }, showErrorToast);
  }

  return (
    <View testID="voice-player">
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          variant={isOnAccent ? 'plain' : 'accent'}
          color={colors.textOnAccent}
          iconSize={20}
          label={isPlaying ? t('voiceNotes.pause') : playLabel}
          onPress={isPlaying ? player.pausePlayback : startPlayback}
          style={
            isOnAccent && [
              styles.round,
              { backgroundColor: colors.quoteOutgoingBackground },
            ]
          }
          {...buttonOverrides}
        />
        <SeekBar
          metadata={metadata}
          positionMs={positionMs}
          color={color}
          onSeek={targetMs => player.setPosition(audioId, targetMs)}
        />
        <PressableScale
          aria-label={t('voiceNotes.speedLabel', { speed })}
          isRepeatable
          onPress={player.cycleSpeed}
          style={styles.speedTarget}
        >
          <AppText {...textProps} weight="700">
            {t('voiceNotes.speed', { speed })}
          </AppText>
        </PressableScale>
      </View>
      <View style={styles.details}>
        <AppText {...textProps}>
          {isPlaying || positionMs > 0
            ? t('voiceNotes.positionText', {
                position: formatPlayTime(positionMs),
                duration,
              })
            : duration}
        </AppText>
        {statusText ? (
          <AppText {...textProps} weight="600">
            {statusText}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  round: { borderRadius: radii.pill },
  speedTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginStart: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    paddingStart: sizes.touchTarget + spacing.sm,
    paddingEnd: spacing.md,
    pointerEvents: 'none',
  },
});
