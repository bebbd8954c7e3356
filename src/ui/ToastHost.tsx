import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { durationsMs, spacing } from '../theme';
import { TOAST_TYPE, type ToastOptions } from './showToast';
import { ToastStack } from './ToastStack';

// The library keeps a hidden toast mounted off screen, where a screen reader would still reach its text.
const TOAST_CONFIG: ToastConfig = {
  [TOAST_TYPE]: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastStack latestToast={props} />,
  // The library renders its default type until the first toast is shown.
  success: () => null,
};
const SLIDE_ANIMATION = {
  type: 'timing',
  duration: durationsMs.transition,
} as const;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.xs}
      animationConfig={isMotionReduced ? NO_ANIMATION : SLIDE_ANIMATION}
    />
  );
}
