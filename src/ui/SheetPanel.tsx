import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { createThemedStyles, durationsMs, spacing } from '../theme';
import { Pressable } from './Pressable';
import { SheetBackground } from './SheetBackground';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetHandle } from './SheetHandle';
import { SurfaceContext, type Surface } from './surface';

const ENTER_ANIMATION = {
  duration: durationsMs.sheetEnter,
  easing: Easing.out(Easing.cubic),
};
const EXIT_ANIMATION = {
  duration: durationsMs.sheetExit,
  easing: Easing.out(Easing.quad),
};

export interface SheetPanelProps extends SheetContentProps {
  /** Called for a scrim press, a downward drag and Back. The sheet stays if the caller leaves `isOpen` true. */
  onClose: () => void;
  background?: Surface;
}

export function SheetPanel({
  onClose,
  background = 'base',
  ...contentProps
}: SheetPanelProps) {
  const { isOpen } = contentProps;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [dragCloseCount, setDragCloseCount] = useState(0);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: clamp(animatedIndex.get() + 1, 0, 1),
  }));

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose(EXIT_ANIMATION);
    } else if (dragCloseCount > 0) {
      sheetRef.current?.expand();
    }
  }, [isOpen, dragCloseCount]);

  function handleSheetClosed() {
    if (isOpen) {
      onClose();
      setDragCloseCount(count => count + 1);
    }
  }

  return (
    <SurfaceContext value={background}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={styles.container}
      >
        <View style={styles.container}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={ENTER_ANIMATION}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            enablePanDownToClose
            // Over-drag adds padding below the window, which a browser scrolls to when a field takes focus.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            topInset={insets.top + spacing.xxl}
            onClose={handleSheetClosed}
          >
            <BottomSheetScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
            >
              <SheetContent {...contentProps} />
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </SurfaceContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, pointerEvents: 'box-none' },
}));
