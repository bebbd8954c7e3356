import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraHandle, Platform } from '../../src/platform';
import { AppText, Button } from '../../src/ui';

const PHOTO_MAX_EDGE = 2048;
const JPEG_QUALITY = 85;

/** Shows a photo that went through capture, decoding and encoding beside the live preview. */
export function CameraCheck({
  camera,
  imageCodec,
}: Pick<Platform, 'camera' | 'imageCodec'>) {
  const cameraRef = useRef<CameraHandle>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [jpeg, setJpeg] = useState<Uint8Array>();
  const [failure, setFailure] = useState<string>();
  const showFailure = (error: unknown) => setFailure(String(error));

  async function openCamera() {
    if ((await camera.requestPermission()) === 'denied') {
      throw new Error('camera.requestPermission failed: status=denied');
    }
    setIsOpen(true);
  }

  async function capturePhoto(handle: CameraHandle) {
    const pixels = await imageCodec.decodeImage(
      await handle.capturePhoto(),
      PHOTO_MAX_EDGE,
    );
    setJpeg(await imageCodec.encodeJpeg(pixels, JPEG_QUALITY));
  }

  function handlePress() {
    setFailure(undefined);
    (cameraRef.current ? capturePhoto(cameraRef.current) : openCamera()).catch(
      showFailure,
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        label={isOpen ? 'Capture' : 'Check the camera'}
        onPress={handlePress}
      />
      {failure && <AppText tone="danger">{failure}</AppText>}
      {isOpen && (
        <View style={styles.row}>
          <View style={styles.frame}>
            <camera.Preview
              ref={cameraRef}
              isActive
              position="back"
              isFlashEnabled={false}
              onError={showFailure}
            />
          </View>
          <View style={styles.frame}>
            {jpeg && <imageCodec.ImageView jpeg={jpeg} resizeMode="contain" />}
          </View>
        </View>
      )}
      {jpeg && (
        <AppText tone="secondary">
          The photo must match the preview in orientation and colour.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  frame: { flex: 1, aspectRatio: 3 / 4, overflow: 'hidden' },
});
