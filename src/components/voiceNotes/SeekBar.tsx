import { SECOND_MS } from '@wardline/protocol';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { t } from '../../i18n';
import { formatPlayTime } from '../../services/features/voiceNotes/formatPlayTime';
import type { RecordingMetadata } from '../../services/features/voiceNotes/voiceNoteDefinitions';
import { resampleWaveform } from '../../services/features/voiceNotes/waveform';
import { sizes } from '../../theme';
import { Waveform } from './Waveform';

const ACCESSIBILITY_STEP_MS = 5 * SECOND_MS;
/** Shorter than that of the row's reply swipe, so that a drag on the waveform seeks. */
const ACTIVATION_DISTANCE = 4;

interface SeekBarProps {
  metadata: RecordingMetadata;
  positionMs: number;
  color: string;
  onSeek: (positionMs: number) => void;
}

/** A waveform that seeks on a tap, or at the end of a drag. */
export function SeekBar({
  metadata: { durationMs, waveform },
  positionMs,
  color,
  onSeek,
}: SeekBarProps) {
  const [width, setWidth] = useState(1);
  const [dragX, setDragX] = useState<number | null>(null);
  const seekToTime = (timeMs: number) => onSeek(clamp(timeMs, 0, durationMs));
  const seekToX = (x: number) => seekToTime((x / width) * durationMs);

  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => setDragX(event.x),
    onDeactivate: event => {
      setDragX(null);
      if (!event.canceled) {
        seekToX(event.x);
      }
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: event => seekToX(event.x),
  });
  const gesture = useCompetingGestures(drag, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('voiceNotes.position')}
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationMs / SECOND_MS)}
        aria-valuenow={Math.floor(positionMs / SECOND_MS)}
        aria-valuetext={t('voiceNotes.positionLabel', {
          position: formatPlayTime(positionMs),
          duration: formatPlayTime(durationMs),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekToTime(
            positionMs +
              (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS,
          )
        }
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        collapsable={false}
        style={styles.target}
      >
        <Waveform
          levels={resampleWaveform(waveform)}
          color={color}
          playedFraction={
            dragX === null ? positionMs / durationMs : dragX / width
          }
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: sizes.touchTarget },
});
