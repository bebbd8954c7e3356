import sharp from 'sharp';
import type { PhotoEdit } from '../../src/services/features/photos/photoEdits';

// Lengths are millimetres of ECG paper, which runs at 25 mm/s and 10 mm/mV.
const SCENE_SIZE = 190;
const PHOTO_EDGE_PIXELS = 1140;
const BEAT_LENGTH = 20.8;
const LEAD_LENGTH = 4 * BEAT_LENGTH;
const SAMPLE_STEP = 0.1;
/** The offset within a beat and the spread of the P, Q, R, S and T waves. */
const WAVE_SHAPES = [
  [4, 0.6],
  [7.2, 0.15],
  [7.8, 0.25],
  [8.5, 0.28],
  [14.2, 1.3],
] as const;
/** Wave amplitudes of left ventricular hypertrophy with lateral strain. */
const LEADS = [
  { name: 'V1', column: 0, baseline: 66, waves: [0.6, 0, 2, -20, 3] },
  { name: 'V2', column: 0, baseline: 97, waves: [0.8, 0, 4, -23, 6] },
  { name: 'V3', column: 0, baseline: 132, waves: [0.8, 0, 9, -14, 4] },
  { name: 'V4', column: 1, baseline: 66, waves: [0.8, 0, 18, -7, 1] },
  { name: 'V5', column: 1, baseline: 97, waves: [0.8, -1, 25, -3, -3] },
  { name: 'V6', column: 1, baseline: 132, waves: [0.8, -1, 21, -1, -3] },
  { name: 'II', column: 0, baseline: 165, waves: [1.4, -1, 11, -2, 2] },
  { name: '', column: 1, baseline: 165, waves: [1.4, -1, 11, -2, 2] },
];

/** Hides the name, the date of birth and the hospital number on the label of `createEcgPhoto`. */
export const ECG_LABEL_COVERS: readonly PhotoEdit[] = [
  { kind: 'cover', start: { x: 0.17, y: 0.098 }, end: { x: 0.45, y: 0.146 } },
  { kind: 'cover', start: { x: 0.17, y: 0.151 }, end: { x: 0.39, y: 0.228 } },
];

function drawLead({ name, column, baseline, waves }: (typeof LEADS)[number]) {
  const left = 11 + column * LEAD_LENGTH;
  const points = Array.from(
    { length: LEAD_LENGTH / SAMPLE_STEP + 1 },
    (_value, sampleIndex) => {
      const offset = sampleIndex * SAMPLE_STEP;
      const x = left + offset;
      const noise = 0.5 * Math.sin(x / 13 + baseline) + 0.06 * Math.sin(x * 9);
      const deflection = WAVE_SHAPES.reduce(
        (sum, [center, spread], waveIndex) =>
          sum +
          (waves[waveIndex] ?? 0) *
            Math.exp(-((((offset % BEAT_LENGTH) - center) / spread) ** 2) / 2),
        noise,
      );
      return `${x.toFixed(2)},${(baseline - deflection).toFixed(2)}`;
    },
  );
  return `<text x="${left}" y="${baseline - 5}" font-weight="bold">${name}</text>
    <polyline points="${points.join(' ')}" fill="none" stroke="#1f2028" stroke-width="0.55" stroke-linejoin="round"/>`;
}

/** A JPEG of a fictional patient's ECG printout on a desk. It is square, so that a conversation shows all of it. */
export function createEcgPhoto(): Promise<Uint8Array> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_EDGE_PIXELS}" height="${PHOTO_EDGE_PIXELS}" viewBox="0 0 ${SCENE_SIZE} ${SCENE_SIZE}">
    <pattern id="grid" width="5" height="5" patternUnits="userSpaceOnUse">
      <path d="M1 0V5M2 0V5M3 0V5M4 0V5M0 1H5M0 2H5M0 3H5M0 4H5" stroke="#f0b4ac" stroke-width="0.14"/>
      <rect width="5" height="5" fill="none" stroke="#e2837c" stroke-width="0.26"/>
    </pattern>
    <radialGradient id="vignette" cx="0.38" cy="0.3" r="0.95">
      <stop offset="0.4" stop-opacity="0"/><stop offset="1" stop-opacity="0.24"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="#6f8791"/>
    <g transform="rotate(-1.5 95 95)" fill="#1f2028" font-family="Helvetica, Arial, sans-serif" font-size="4">
      <rect x="6.8" y="10" width="178" height="170" opacity="0.25"/>
      <rect x="6" y="9" width="178" height="170" fill="#fdf3ee"/>
      <rect x="10" y="45" width="170" height="130" fill="url(#grid)"/>
      <rect x="15" y="15" width="76" height="28" rx="2" fill="#fff" stroke="#c9c4c0" stroke-width="0.3"/>
      <text x="19" y="24">Name</text><text x="37" y="24" font-weight="bold">EXAMPLE, Jordan</text>
      <text x="19" y="33">DOB</text><text x="37" y="33">01 Jan 1948</text>
      <text x="19" y="39">MRN</text><text x="37" y="39">000 000 0000</text>
      <text x="100" y="20" font-weight="bold">Sinus rhythm, 72 bpm</text>
      <text x="100" y="26.5">LVH with lateral strain</text>
      <text x="100" y="33">PR 168 · QRS 94 · QTc 438 ms</text>
      <text x="100" y="39.5">25 mm/s · 10 mm/mV</text>
      ${LEADS.map(drawLead).join('')}
    </g>
    <rect width="100%" height="100%" fill="url(#vignette)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
