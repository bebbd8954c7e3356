import { drawPatientLabel, type SampleImage } from './sampleImage';

const SKIN_COLOR = '#d9a583';
const ARM_PATH =
  'M290 1300C270 900 345 700 352 500C335 440 322 380 330 300L572 300C580 380 565 440 548 500C555 700 630 900 610 1300Z';
const FINGERS_PATH =
  'M358 320L338 165M420 310L412 100M482 310L490 80M544 320L568 115M540 440Q620 390 655 295';

export const forearmImage: SampleImage = {
  title: 'Forearm with a wristband',
  width: 900,
  height: 1200,
  drawContent(context) {
    context.fillStyle = '#7fb0c4';
    context.fillRect(0, 0, 900, 1200);
    context.strokeStyle = '#76a7bc';
    context.lineWidth = 26;
    context.lineCap = 'round';
    context.stroke(
      new Path2D(
        'M0 260Q200 330 900 180M0 720Q420 600 900 700M0 1050Q500 1130 900 980',
      ),
    );

    context.fillStyle = context.strokeStyle = SKIN_COLOR;
    context.lineWidth = 56;
    context.stroke(new Path2D(FINGERS_PATH));
    context.fill(new Path2D(ARM_PATH));

    const erythema = context.createRadialGradient(450, 900, 15, 450, 900, 135);
    erythema.addColorStop(0, '#b93a42');
    erythema.addColorStop(0.6, '#d0605ccc');
    erythema.addColorStop(1, '#d0605c00');
    context.fillStyle = erythema;
    context.fill(new Path2D(ARM_PATH));
    context.strokeStyle = '#43307a';
    context.lineWidth = 4;
    context.setLineDash([16, 12]);
    context.beginPath();
    context.ellipse(450, 900, 104, 128, 0.15, 0, 2 * Math.PI);
    context.stroke();
    context.setLineDash([]);

    context.fillStyle = '#f7f3e6';
    context.fillRect(650, 740, 56, 320);
    context.fillStyle = '#1b1d24';
    for (let tickIndex = 0; tickIndex <= 20; tickIndex += 1) {
      context.fillRect(
        650,
        749 + tickIndex * 15,
        tickIndex % 2 === 0 ? 26 : 14,
        2,
      );
    }
    drawPatientLabel(context, 335, 500);
  },
};
