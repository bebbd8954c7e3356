import { useImperativeHandle } from 'react';
import type { CameraPreviewProps } from '../../../src/platform';
import { ecgImage } from '../sampleImages/ecgImage';
import { forearmImage } from '../sampleImages/forearmImage';
import { encodeSampleImage } from '../sampleImages/sampleImage';
import { SampleImageCanvas } from '../sampleImages/SampleImageCanvas';

/** Gives a long edge of 2,400 px, so that the app must scale the photo down, as it must on iOS and Android. */
const CAPTURE_SCALE = 2;

export function CameraPreview({ ref, position }: CameraPreviewProps) {
  const image = position === 'back' ? forearmImage : ecgImage;
  useImperativeHandle(
    ref,
    () => ({
      capturePhoto: async () => encodeSampleImage(image, CAPTURE_SCALE),
    }),
    [image],
  );
  return (
    <div className="camera-preview">
      <SampleImageCanvas image={image} />
    </div>
  );
}
