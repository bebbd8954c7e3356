import { MAX_WAVEFORM_LEVEL } from '@wardline/protocol';
import { StyleSheet, View } from 'react-native';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

interface WaveformProps {
  levels: readonly number[];
  color: string;
  /** From 0 to 1. The bars beyond it are dimmed. */
  playedFraction?: number;
}

export function Waveform({ levels, color, playedFraction = 1 }: WaveformProps) {
  return (
    <View aria-hidden style={styles.bars}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index >= playedFraction * levels.length && styles.unplayed,
            {
              backgroundColor: color,
              height: Math.max(
                MIN_BAR_HEIGHT,
                (level / MAX_WAVEFORM_LEVEL) * MAX_BAR_HEIGHT,
              ),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1.5,
    pointerEvents: 'none',
  },
  bar: { flex: 1, maxWidth: 3, borderRadius: 2 },
  unplayed: { opacity: 0.55 },
});
