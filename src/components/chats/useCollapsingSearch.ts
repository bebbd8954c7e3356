import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { sizes } from '../../theme';
import { useStableCallback } from '../../ui';

const SEARCH_FIELD_HEIGHT = sizes.touchTarget;

/** As the list scrolls, the search field slides under the header and the header's search button fades in. */
export function useCollapsingSearch() {
  const progress = useSharedValue(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  // The list can still be decelerating when the search button is tapped.
  const isHeldOpen = useRef(false);

  function setScrollOffset(offset: number): void {
    const value = clamp(offset / SEARCH_FIELD_HEIGHT, 0, 1);
    progress.set(value);
    setIsCollapsed(value > 0.5);
  }

  return {
    isCollapsed,
    toolbarStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: -SEARCH_FIELD_HEIGHT * progress.get() }],
    })),
    fieldStyle: useAnimatedStyle(() => ({ opacity: 1 - progress.get() })),
    buttonStyle: useAnimatedStyle(() => ({ opacity: progress.get() })),
    expandSearch: () => setScrollOffset(0),
    /** Scrolling does not collapse the field until `releaseSearch`. */
    holdSearchOpen(): void {
      isHeldOpen.current = true;
      setScrollOffset(0);
    },
    releaseSearch(): void {
      isHeldOpen.current = false;
    },
    handleScroll: useStableCallback(
      (event: NativeSyntheticEvent<NativeScrollEvent>) =>
        setScrollOffset(
          isHeldOpen.current ? 0 : event.nativeEvent.contentOffset.y,
        ),
    ),
  };
}
