import { useEffect } from 'react';
import { View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { formatPlayTime } from '../../services/features/voiceNotes/formatPlayTime';
import type { TimelineRef } from '../../services/messaging/model/types';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  useTheme,
} from '../../theme';
import { AppText, useRecordActivity } from '../../ui';
import { DiscardButton } from './DiscardButton';
import { Waveform } from './Waveform';

/** Replaces the composer's field during a recording. */
export function RecordingMeter({ timeline }: { timeline: TimelineRef }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const progress = useLiveQuery(
    ({ voiceNotes }) => voiceNotes.getRecordingProgress(timeline),
    [timeline],
  );
  // Dictation is input, so it postpones the idle lock.
  const recordActivity = useRecordActivity();
  useEffect(() => recordActivity(), [progress?.durationMs, recordActivity]);

  return (
    <>
      <DiscardButton timeline={timeline} />
      <View
        accessible
        role="timer"
        aria-label={t('voiceNotes.recording')}
        style={styles.meter}
      >
        <View style={styles.dot} />
        <AppText
          weight="700"
          hasTabularNumerals
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {progress?.durationMs
            ? formatPlayTime(progress.durationMs)
            : t('voiceNotes.starting')}
        </AppText>
        <Waveform
          levels={progress?.recentLevels ?? []}
          color={colors.accentText}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  meter: {
    flex: 1,
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: 2,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.composer,
    backgroundColor: colors.accentTint,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
