import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { CameraHandle } from '../../platform';
import { createThemedStyles } from '../../theme';
import { IconButton, InlineError, PressableScale, useHaptics } from '../../ui';
import { PhotoHeader } from './PhotoHeader';
import { useContainedFrame } from './useContainedFrame';

/** The preview has the photo's proportions, so that nothing is captured outside it. */
const PHOTO_PROPORTIONS = { width: 3, height: 4 };

interface CameraCaptureProps {
  onCapture: (encodedImage: Uint8Array) => void;
  onClose: () => void;
}

export function CameraCapture({ onCapture, onClose }: CameraCaptureProps) {
  const styles = useStyles();
  const haptics = useHaptics();
  const { platform, scheduler } = useSession();
  const cameraRef = useRef<CameraHandle>(null);
  const { frame, handleLayout } = useContainedFrame(PHOTO_PROPORTIONS);
  const isActive = useIsScreenActive();
  const [isFrontCamera, setIsFrontCamera] = useState(false);
  const [isFlashEnabled, setIsFlashEnabled] = useState(false);
  const [status, setStatus] = useState<'idle' | 'capturing' | 'failed'>('idle');

  function handleError(error: unknown): void {
    scheduler.reportUnexpectedError(error);
    setStatus('failed');
  }

  function capturePhoto(): void {
    haptics.triggerFeedback('light');
    setStatus('capturing');
    cameraRef.current?.capturePhoto().then(onCapture, handleError);
  }

  return (
    <>
      <PhotoHeader
        title={t('camera.title')}
        subtitle={t('camera.subtitle')}
        onClose={onClose}
      />
      <View style={styles.viewport} onLayout={handleLayout}>
        <View style={[styles.preview, frame]}>
          <platform.camera.Preview
            ref={cameraRef}
            isActive={isActive}
            position={isFrontCamera ? 'front' : 'back'}
            isFlashEnabled={isFlashEnabled}
            onError={handleError}
          />
        </View>
      </View>
      <View style={styles.footer}>
        <InlineError text={status === 'failed' ? t('camera.failed') : null} />
        <View style={styles.controls}>
          <IconButton
            variant="viewer"
            icon={isFlashEnabled ? Zap : ZapOff}
            label={
              isFlashEnabled
                ? t('camera.disableFlash')
                : t('camera.enableFlash')
            }
            onPress={() => setIsFlashEnabled(!isFlashEnabled)}
          />
          <PressableScale
            aria-label={t('camera.shutter')}
            disabled={status === 'capturing'}
            onPress={capturePhoto}
            style={[styles.shutter, status === 'capturing' && styles.disabled]}
          >
            <View style={styles.shutterCore} />
          </PressableScale>
          <IconButton
            variant="viewer"
            icon={SwitchCamera}
            label={t('camera.switchCamera')}
            onPress={() => setIsFrontCamera(!isFrontCamera)}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  viewport: { flex: 1 },
  preview: { position: 'absolute', overflow: 'hidden' },
  footer: { gap: spacing.md, padding: spacing.xl },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  shutter: {
    padding: 4,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: colors.cameraShutter,
  },
  shutterCore: {
    width: 64,
    height: 64,
    borderRadius: radii.pill,
    backgroundColor: colors.cameraShutter,
  },
  disabled: { opacity: 0.45 },
}));
