import type { TeachingCase } from '@wardline/protocol/payloads/teachingLibrary';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { formatPhotoPosition } from '../components/photos/formatPhotoPosition';
import { JpegImage } from '../components/photos/JpegImage';
import { PhotoHeader } from '../components/photos/PhotoHeader';
import { PhotoPage } from '../components/photos/PhotoPage';
import { usePhotoZoom } from '../components/photos/usePhotoZoom';
import { ZoomLayer } from '../components/photos/ZoomLayer';
import {
  useTeachingCasesQuery,
  useTeachingPhotoQuery,
} from '../components/teachingLibrary/useTeachingCases';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { assertDefined } from '../services/infrastructure/runtime/errors';
import { IconButton } from '../ui';

type ScreenProps = MainScreenProps<'TeachingPhoto'>;

function ZoomablePhoto({
  navigation,
  route: { params },
  teachingCase,
}: ScreenProps & { teachingCase: TeachingCase }) {
  const { photoIndex } = params;
  const { details, photos } = teachingCase;
  const { data: jpeg = null } = useTeachingPhotoQuery(
    params,
    teachingCase,
    photoIndex,
  );
  const zoom = usePhotoZoom(
    assertDefined(photos[photoIndex], `photoIndex=${photoIndex}`),
  );
  const { panImage } = zoom;
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      panImage(changeX, changeY);
    },
  });
  const gesture = useSimultaneousGestures(zoom.pinch, pan, zoom.doubleTap);
  const position = formatPhotoPosition(photoIndex, photos.length);
  return (
    <>
      <PhotoHeader
        title={details.title}
        subtitle={`${t('teachingLibrary.caseTitle')} · ${position}`}
        onClose={navigation.goBack}
      >
        <IconButton
          variant="viewer"
          icon={zoom.isZoomed ? ZoomOut : ZoomIn}
          label={
            zoom.isZoomed ? t('photoViewer.zoomOut') : t('photoViewer.zoomIn')
          }
          onPress={() => zoom.setZoomed(!zoom.isZoomed)}
        />
      </PhotoHeader>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.viewport}
          onLayout={zoom.handleLayout}
        >
          <ZoomLayer zoom={zoom}>
            <JpegImage
              jpeg={jpeg}
              resizeMode="contain"
              label={position}
              shouldRetainImage
            />
          </ZoomLayer>
        </View>
      </GestureDetector>
    </>
  );
}

/** Opens above `TeachingCase`, which has loaded the case and the photo. */
export function TeachingPhotoScreen(props: ScreenProps) {
  const { conversationId, entryId } = props.route.params;
  const teachingCase = useTeachingCasesQuery(conversationId, entryId).items[0]
    ?.teachingCase;
  return (
    <PhotoPage testID="teaching-photo-screen">
      {teachingCase ? (
        <ZoomablePhoto {...props} teachingCase={teachingCase} />
      ) : (
        <PhotoHeader
          title={t('teachingLibrary.unavailableTitle')}
          onClose={props.navigation.goBack}
        />
      )}
    </PhotoPage>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
