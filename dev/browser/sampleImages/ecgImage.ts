import { drawPatientLabel, type SampleImage } from './sampleImage';

const WIDTH = 1200;
const HEIGHT = 800;
const BEAT_WIDTH = 200;
/** The P, Q, R, S and T waves as Gaussian curves. */
const WAVES = [
  { center: 40, spread: 8, amplitude: 14 },
  { center: 73, spread: 2, amplitude: -10 },
  { center: 80, spread: 3, amplitude: 105 },
  { center: 87, spread: 2.5, amplitude: -28 },
  { center: 140, spread: 14, amplitude: 28 },
];
const LEADS = [
  { name: 'I', baseline: 290, gain: 0.7 },
  { name: 'II', baseline: 490, gain: 1 },
  { name: 'aVR', baseline: 660, gain: -0.8 },
];

function getDeflection(x: number): number {
  return WAVES.reduce(
    (sum, { center, spread, amplitude }) =>
      sum +
      amplitude * Math.exp(-((((x % BEAT_WIDTH) - center) / spread) ** 2) / 2),
    0,
  );
}

export const ecgImage: SampleImage = {
  title: 'ECG strip',
  width: WIDTH,
  height: HEIGHT,
  drawContent(context) {
    context.fillStyle = '#fff1ee';
    context.fillRect(0, 0, WIDTH, HEIGHT);
    for (let offset = 0; offset < WIDTH; offset += 10) {
      context.fillStyle = offset % 50 === 0 ? '#e58f8a' : '#f7d0cb';
      context.fillRect(offset, 0, 1, HEIGHT);
      context.fillRect(0, offset, WIDTH, 1);
    }
    context.fillStyle = context.strokeStyle = '#1b1d24';
    context.font = 'bold 22px sans-serif';
    context.lineWidth = 2.5;
    context.lineJoin = 'round';
    context.fillText('25 mm/s   10 mm/mV   75 bpm', 820, 70);
    for (const { name, baseline, gain } of LEADS) {
      context.fillText(name, 14, baseline - 50);
      context.beginPath();
      for (let x = 0; x <= WIDTH; x += 1) {
        context.lineTo(x, baseline - gain * getDeflection(x));
      }
      context.stroke();
    }
    drawPatientLabel(context, 40, 30);
  },
};
