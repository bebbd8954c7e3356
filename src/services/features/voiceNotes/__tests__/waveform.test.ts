import { getWaveformLevel, resampleWaveform } from '../waveform';

test('getWaveformLevel clamps levelDb to the range of the payload', () => {
  expect([-Infinity, -160, -25, 0, 3].map(getWaveformLevel)).toEqual([
    0, 0, 50, 100, 100,
  ]);
});

test.each([1, 10, 32, 6001])(
  'resampleWaveform keeps the first and last peak of %d levels',
  length => {
    const levels = Array(length).fill(5).with(0, 90).with(-1, 90);
    const waveform = resampleWaveform(levels);
    expect(waveform).toHaveLength(32);
    expect([waveform[0], waveform[31]]).toEqual([90, 90]);
    expect(Math.min(...waveform)).toBe(Math.min(...levels));
  },
);
