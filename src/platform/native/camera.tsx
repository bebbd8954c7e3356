import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
  type Photo,
} from 'react-native-vision-camera';
import type { Camera, CameraPreviewProps } from '../media';

/** High because the photo is decoded and encoded once more before it is stored. */
const CAPTURE_JPEG_QUALITY = 95;

/** Encodes the pixels alone; the photo's own file data would carry the camera's metadata. */
async function encodePhoto(photo: Photo): Promise<Uint8Array> {
  const image = await photo.toImageAsync();
  const { buffer } = await image
    .toEncodedImageDataAsync('jpg', CAPTURE_JPEG_QUALITY)
    .finally(() => image.dispose());
  return new Uint8Array(buffer);
}

function CameraPreview({
  ref,
  isActive,
  position,
  isFlashEnabled,
  onError,
}: CameraPreviewProps) {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const flashMode = isFlashEnabled ? 'on' : 'off';
        const photo = await photoOutput.capturePhoto({ flashMode }, {});
        return encodePhoto(photo).finally(() => photo.dispose());
      },
    }),
    [photoOutput, isFlashEnabled],
  );

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device={position}
      isActive={isActive}
      outputs={[photoOutput]}
      // A mirrored photo would swap the patient's left and right.
      mirrorMode="off"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
    />
  );
}

export const camera: Camera = {
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  Preview: CameraPreview,
};
