import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Forward from 'lucide-react-native/icons/forward';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MessageCaseLabel } from '../components/caseLabels/MessageCaseLabel';
import { OutOfDateMark } from '../components/gaps/OutOfDateMark';
import { PhotoHeader } from '../components/photos/PhotoHeader';
import { PhotoPage } from '../components/photos/PhotoPage';
import { PhotoPager } from '../components/photos/PhotoPager';
import { ToolbarButton } from '../components/photos/ToolbarButton';
import { usePhotoDetails } from '../components/photos/usePhotoDetails';
import { usePhotoZoom } from '../components/photos/usePhotoZoom';
import { showErrorToast } from '../hooks/errorToasts';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useSession } from '../hooks/useServices';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../theme';
import { AppText, IconButton, showToast, useConfirmation } from '../ui';

const DELETED_PHOTO_SIZE = { width: 1, height: 1 };

export function PhotoViewerScreen({
  navigation,
  route,
}: MainScreenProps<'PhotoViewer'>) {
  const { isFromGrid } = route.params;
  const scope = isFromGrid ? 'conversation' : 'case';
  const [{ photoRef, pageIndex }, setPage] = useState({
    photoRef: route.params.photoRef,
    pageIndex: 0,
  });
  const { conversationId, messageId } = photoRef;
  const session = useSession();
  const { media, attachments, outbox, scheduler } = session;
  const isLandscape = useIsLandscape();
  const requestConfirmation = useConfirmation();
  const details = usePhotoDetails(photoRef);
  const { attachment, isStored, olderRef, newerRef } = useLiveQuery(
    () => ({
      attachment: media.getPhoto(photoRef),
      isStored: attachments.getDownloadStatus(photoRef) === 'stored',
      olderRef: media.vault.findAdjacentPhoto(photoRef, -1, scope),
      newerRef: media.vault.findAdjacentPhoto(photoRef, 1, scope),
    }),
    [attachments, media, photoRef, scope],
  );
  const isAvailable = !!details && !!attachment;
  const previousRef = isFromGrid ? newerRef : olderRef;
  const nextRef = isFromGrid ? olderRef : newerRef;
  const getAdjacentRef = (step: 1 | -1) => (step === 1 ? nextRef : previousRef);
  const zoom = usePhotoZoom(attachment ?? DELETED_PHOTO_SIZE);

  function showAdjacentPhoto(step: 1 | -1): void {
    const ref = getAdjacentRef(step);
    if (ref) {
      zoom.setZoomed(false, { isAnimated: false });
      setPage({ photoRef: ref, pageIndex: pageIndex + step });
    }
  }

  async function deletePhoto(): Promise<void> {
    const isUnsent = !!outbox.getItem(photoRef);
    const confirmation = isUnsent
      ? t('photoViewer.deleteUnsentConfirmation', { returnObjects: true })
      : t('photoViewer.deleteConfirmation', { returnObjects: true });
    if (
      !(await requestConfirmation({ ...confirmation, isDestructive: true }))
    ) {
      return;
    }
    try {
      if (!isUnsent) {
        media.deletePhoto(photoRef);
      } else if (!session.messageDeletion.withdrawMessage(photoRef)) {
        showToast({
          tone: 'error',
          text: t('droppedActions.titles.cancel_send'),
        });
      }
    } catch (error) {
      scheduler.reportUnexpectedError(error);
      return showErrorToast(error);
    }
    const remainingStep = ([1, -1] as const).find(step => {
      const ref = getAdjacentRef(step);
      return ref && media.getPhoto(ref);
    });
    return remainingStep
      ? showAdjacentPhoto(remainingStep)
      : navigation.goBack();
  }

  const labels = (
    <>
      <MessageCaseLabel messageRef={photoRef} style={styles.label} />
      {details?.isOutOfDate && <OutOfDateMark style={styles.label} />}
      {isAvailable && attachment.hasConsent && (
        <AppText variant="secondary" tone="success" style={styles.label}>
          {t('photoViewer.consent')}
        </AppText>
      )}
    </>
  );

  const pagerControls = (
    <View style={[styles.toolbar, styles.pager]}>
      <IconButton
        variant="viewer"
        icon={ChevronLeft}
        label={t('photoViewer.previous')}
        isRepeatable
        isDisabled={!previousRef}
        onPress={() => showAdjacentPhoto(-1)}
      />
      <AppText
        variant="secondary"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.fill}
      >
        {!isLandscape && details?.caption}
      </AppText>
      <IconButton
        variant="viewer"
        icon={ChevronRight}
        label={t('photoViewer.next')}
        isRepeatable
        isDisabled={!nextRef}
        onPress={() => showAdjacentPhoto(1)}
      />
    </View>
  );

  return (
    <PhotoPage testID="photo-viewer-screen">
      <View style={[styles.fill, isLandscape && styles.row]}>
        <View style={isLandscape && styles.sidePanel}>
          <PhotoHeader
            title={details?.senderName ?? t('photos.photo')}
            subtitle={details?.time}
            onClose={navigation.goBack}
          />
          {isLandscape ? (
            <>
              <ScrollView>
                {labels}
                <AppText variant="secondary" style={styles.label}>
                  {details?.caption}
                </AppText>
              </ScrollView>
              {pagerControls}
            </>
          ) : (
            labels
          )}
        </View>
        <View style={styles.fill}>
          <PhotoPager
            pageIndex={pageIndex}
            previousRef={previousRef}
            photoRef={photoRef}
            nextRef={nextRef}
            zoom={zoom}
            onPage={showAdjacentPhoto}
          />
          {!isLandscape && pagerControls}
        </View>
        <View style={isLandscape ? styles.sideToolbar : styles.toolbar}>
          <ToolbarButton
            icon={MessageCircle}
            label={t('photoViewer.showInChat')}
            isDisabled={!details}
            onPress={() =>
              navigation.popTo('Conversation', {
                conversationId,
                messageId,
                caseId: details?.caseId,
              })
            }
          />
          <ToolbarButton
            icon={Forward}
            label={t('photoViewer.sendToChat')}
            isDisabled={!isAvailable || !isStored}
            onPress={() =>
              navigation.navigate('PhotoRecipient', { photoRefs: [photoRef] })
            }
          />
          <ToolbarButton
            icon={zoom.isZoomed ? ZoomOut : ZoomIn}
            label={
              zoom.isZoomed ? t('photoViewer.zoomOut') : t('photoViewer.zoomIn')
            }
            isDisabled={!isAvailable}
            onPress={() => zoom.setZoomed(!zoom.isZoomed)}
          />
          <ToolbarButton
            icon={Trash}
            label={t('photoViewer.delete')}
            isDisabled={!isAvailable}
            onPress={deletePhoto}
          />
        </View>
      </View>
    </PhotoPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  label: {
    paddingHorizontal: spacing.listMargin,
    paddingBottom: spacing.sm,
  },
  toolbar: { flexDirection: 'row', gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row' },
  sidePanel: { width: 170 },
  sideToolbar: { width: 108, paddingTop: spacing.sm },
  pager: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
