import { MAX_WAVEFORM_LEVEL } from '@wardline/protocol';

export const WAVEFORM_LENGTH = 32;
const SILENCE_LEVEL_DB = -50;

/** Maps `levelDb` linearly to an integer from 0 to `MAX_WAVEFORM_LEVEL`. */
export function getWaveformLevel(levelDb: number): number {
  const fraction = Math.min(1, Math.max(0, 1 - levelDb / SILENCE_LEVEL_DB));
  return Math.round(fraction * MAX_WAVEFORM_LEVEL);
}

/** The peak of each of `WAVEFORM_LENGTH` equal intervals of `levels`. */
export function resampleWaveform(levels: readonly number[]): number[] {
  const intervalLength = levels.length / WAVEFORM_LENGTH;
  return Array.from({ length: WAVEFORM_LENGTH }, (_, index) =>
    Math.max(
      0,
      ...levels.slice(
        Math.floor(index * intervalLength),
        Math.ceil((index + 1) * intervalLength),
      ),
    ),
  );
}
