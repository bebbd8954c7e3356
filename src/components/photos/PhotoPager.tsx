import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getAttachmentKey,
  type AttachmentRef,
} from '../../services/messaging/attachments/attachmentRef';
import { durationsMs, spacing } from '../../theme';
import { InertView } from '../../ui';
import { FullPhoto } from './FullPhoto';
import type { PhotoZoom } from './usePhotoZoom';
import { ZoomLayer } from './ZoomLayer';

const PAGING_DISTANCE = 60;
/** How far a drag goes past the first or last photo, in pages. */
const MAX_OVERSCROLL = 0.15;
const TIMING = {
  duration: durationsMs.transition,
  easing: Easing.out(Easing.cubic),
};

interface PhotoPagerProps {
  /** Changes by `step` after `onPage`. */
  pageIndex: number;
  previousRef: AttachmentRef | null;
  photoRef: AttachmentRef;
  nextRef: AttachmentRef | null;
  zoom: PhotoZoom;
  onPage: (step: 1 | -1) => void;
}

/** A photo between its two neighbours. A drag pans a zoomed photo, and otherwise moves to the next or previous one. */
export function PhotoPager({
  pageIndex,
  previousRef,
  photoRef,
  nextRef,
  zoom,
  onPage,
}: PhotoPagerProps) {
  const { scale, panImage } = zoom;
  const pageWidth = zoom.viewSize.width + spacing.lg;
  const scrollPosition = useSharedValue(pageIndex);
  const isPaging = useSharedValue(false);
  const minPosition = pageIndex - (previousRef ? 1 : MAX_OVERSCROLL);
  const maxPosition = pageIndex + (nextRef ? 1 : MAX_OVERSCROLL);

  useEffect(
    () => scrollPosition.set(withTiming(pageIndex, TIMING)),
    [pageIndex, scrollPosition],
  );

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      isPaging.set(scale.get() === 1);
    },
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      'worklet';
      isPaging.set(isPaging.get() && numberOfPointers === 1);
      if (isPaging.get()) {
        const position = scrollPosition.get() - changeX / pageWidth;
        scrollPosition.set(clamp(position, minPosition, maxPosition));
      } else {
        panImage(changeX, changeY);
      }
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      const step = translationX < 0 ? 1 : -1;
      const targetIndex = pageIndex + step;
      const shouldPage =
        isPaging.get() &&
        !canceled &&
        Math.abs(translationX) > PAGING_DISTANCE &&
        clamp(targetIndex, minPosition, maxPosition) === targetIndex;
      scrollPosition.set(
        withTiming(shouldPage ? targetIndex : pageIndex, TIMING),
      );
      if (shouldPage) {
        scheduleOnRN(onPage, step);
      }
    },
  });
  const gesture = useSimultaneousGestures(zoom.pinch, pan, zoom.doubleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={zoom.handleLayout}
      >
        {[previousRef, photoRef, nextRef].map(
          (ref, index) =>
            // Before the first layout, the neighbours would overlap the photo.
            ref &&
            (ref === photoRef || zoom.viewSize.width > 0) && (
              <Page
                key={getAttachmentKey(ref)}
                index={pageIndex + index - 1}
                width={pageWidth}
                scrollPosition={scrollPosition}
              >
                <ZoomLayer zoom={zoom} isEnabled={ref === photoRef}>
                  <InertView isInert={ref !== photoRef} style={styles.fill}>
                    <FullPhoto photoRef={ref} />
                  </InertView>
                </ZoomLayer>
              </Page>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  index: number;
  width: number;
  /** In pages. */
  scrollPosition: SharedValue<number>;
  children: ReactNode;
}

function Page({ index, width, scrollPosition, children }: PageProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - scrollPosition.get()) * width }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
});
