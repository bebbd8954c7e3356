import { drawPatientLabel, type SampleImage } from './sampleImage';

const SOFT_TISSUE_PATH =
  'M280 0C230 350 300 750 340 1200L590 1200C620 750 700 350 640 0Z';
const TIBIA_PATH =
  'M330 170Q420 140 530 170C500 260 468 300 466 640L398 700C396 320 370 260 330 170ZM410 716L478 656C476 900 490 980 505 1060Q440 1050 378 1095C385 1000 412 920 410 716Z';
const FIBULA_PATH =
  'M535 225Q560 195 580 230C552 330 540 800 556 1090Q538 1135 516 1085C518 800 535 330 535 225Z';
const ADJACENT_BONES_PATH =
  'M365 0C350 50 300 130 365 140Q430 120 495 140C560 130 510 50 495 0ZM402 1105Q450 1062 502 1082L520 1200L385 1200Z';

export const radiographImage: SampleImage = {
  title: 'Lower leg radiograph',
  width: 900,
  height: 1200,
  drawContent(context) {
    context.fillStyle = '#07090c';
    context.fillRect(0, 0, 900, 1200);
    context.fillStyle = '#2b3138';
    context.fill(new Path2D(SOFT_TISSUE_PATH));
    const bones = new Path2D(TIBIA_PATH + FIBULA_PATH + ADJACENT_BONES_PATH);
    context.fillStyle = '#a4adb6';
    context.strokeStyle = '#e3e8ec';
    context.lineWidth = 7;
    context.lineJoin = 'round';
    context.fill(bones);
    context.stroke(bones);
    context.font = 'bold 64px sans-serif';
    context.fillText('L', 770, 130);
    drawPatientLabel(context, 40, 1060);
  },
};
