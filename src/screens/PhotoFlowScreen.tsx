import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { MAX_PHOTO_COUNT } from '@wardline/protocol';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { CaptionNotices } from '../components/composer/CaptionNotices';
import { CameraCapture } from '../components/photos/CameraCapture';
import { PermissionDenied } from '../components/photos/PermissionDenied';
import { PhotoEditor } from '../components/photos/PhotoEditor';
import { PhotoHeader } from '../components/photos/PhotoHeader';
import { PhotoPage } from '../components/photos/PhotoPage';
import { PhotoReview } from '../components/photos/PhotoReview';
import { usePhotoDrafts } from '../components/photos/usePhotoDrafts';
import { getPhotoFlowRequest } from '../components/photos/usePhotoFlow';
import { VaultPicker } from '../components/photos/VaultPicker';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import { getErrorText } from '../i18n/getErrorText';
import type { MainScreenProps } from '../navigation/routes/types';
import { EmptyState, LoadingState } from '../ui';

/** Capture, selection, review and editing. The photos exist only in this screen's state until the request takes them. */
export function PhotoFlowScreen({
  navigation,
  route,
}: MainScreenProps<'PhotoFlow'>) {
  const request = getPhotoFlowRequest(route.params.requestKey);
  const { input } = request;
  const { scheduler } = useSession();
  const isFocused = useIsFocused();
  const flow = usePhotoDrafts(input, request.maxCount ?? MAX_PHOTO_COUNT);
  const [caption, setCaption] = useState(request.initialCaption);
  const [status, setStatus] = useState<'idle' | 'submitting' | 'submitted'>(
    'idle',
  );
  const { drafts, step, errorText } = flow;
  const selectedDraft = drafts[flow.selectedIndex];
  const isCancelled = step === 'review' && !selectedDraft && !errorText;
  const showReview = () => flow.setStep('review');

  // The caller keeps the drafts that it passed in, so leaving discards only the changes to them.
  const initialDrafts = 'drafts' in input && input.drafts;
  useDiscardGuard(
    !!selectedDraft && drafts !== initialDrafts && status === 'idle',
    initialDrafts
      ? t('photoEditor.discardConfirmation', { returnObjects: true })
      : t('photoReview.discardConfirmation', { returnObjects: true }),
  );
  // Leaving now would hide a failed save.
  usePreventRemove(status === 'submitting', () => {});

  // An effect, so that removal is no longer prevented when the screen closes.
  useEffect(() => {
    if (isFocused && (isCancelled || status === 'submitted')) {
      navigation.goBack();
      if (status === 'submitted') {
        request.onDidSubmit?.();
      }
    }
  }, [isCancelled, isFocused, navigation, request, status]);

  async function submitPhotos(): Promise<void> {
    if (
      request.confirmSubmission &&
      !(await request.confirmSubmission(caption ?? ''))
    ) {
      return;
    }
    flow.setErrorText(null);
    setStatus('submitting');
    try {
      await request.onSubmit(drafts, caption ?? '');
      setStatus('submitted');
    } catch (error) {
      scheduler.reportUnexpectedError(error);
      flow.setErrorText(getErrorText(error));
      setStatus('idle');
    }
  }

  function renderStep() {
    if (step === 'camera') {
      return <CameraCapture onCapture={flow.addCapture} onClose={showReview} />;
    }
    if (step === 'vault') {
      return (
        <VaultPicker
          maxCount={flow.remainingCount}
          onSelect={flow.addVaultPhotos}
          onClose={showReview}
        />
      );
    }
    if (step === 'cameraDenied' || step === 'galleryDenied') {
      const source = step === 'cameraDenied' ? 'camera' : 'gallery';
      return <PermissionDenied source={source} onClose={showReview} />;
    }
    if (step === 'loading' || !selectedDraft) {
      return (
        <>
          <PhotoHeader title={request.title} onClose={navigation.goBack} />
          {step === 'review' && errorText ? (
            <EmptyState
              icon={ImageOff}
              title={t('photoReview.importFailedTitle')}
              body={errorText}
              action={{
                label: t('photoReview.chooseAgain'),
                onPress: () =>
                  flow.openSource('source' in input ? input.source : 'vault'),
              }}
            />
          ) : (
            <LoadingState />
          )}
        </>
      );
    }
    return step === 'editor' ? (
      <PhotoEditor
        initialDraft={selectedDraft}
        onDone={flow.replaceSelectedDraft}
        onClose={showReview}
      />
    ) : (
      <PhotoReview
        flow={flow}
        title={request.title}
        caption={caption}
        submitAction={{
          label: request.submitLabel,
          isLoading: status !== 'idle',
          onPress: submitPhotos,
        }}
        notices={
          request.draftTimeline && (
            <CaptionNotices timeline={request.draftTimeline} />
          )
        }
        onChangeCaption={text => {
          setCaption(text);
          request.onCaptionChange?.(text);
        }}
        onClose={navigation.goBack}
      />
    );
  }

  return <PhotoPage testID="photo-flow-screen">{renderStep()}</PhotoPage>;
}
