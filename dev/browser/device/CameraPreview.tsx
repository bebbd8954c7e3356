import { useImperativeHandle } from 'react';
import type { CameraPreviewProps } from '../../../src/platform';
import { ecgPicture } from '../pictures/ecgPicture';
import { forearmPicture } from '../pictures/forearmPicture';
import { encodePicture } from '../pictures/picture';
import { PictureCanvas } from '../pictures/PictureCanvas';

/** Gives a long edge of 2,400 px, so that the app must scale the photo down, as it must on a phone. */
const CAPTURE_SCALE = 2;

export function CameraPreview({ ref, position }: CameraPreviewProps) {
  const picture = position === 'back' ? forearmPicture : ecgPicture;
  useImperativeHandle(
    ref,
    () => ({ capturePhoto: async () => encodePicture(picture, CAPTURE_SCALE) }),
    [picture],
  );
  return (
    <div className="camera-preview">
      <PictureCanvas picture={picture} />
    </div>
  );
}
