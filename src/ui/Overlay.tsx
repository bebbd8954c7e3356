import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlayDispatchContext } from './overlayRegistry';
import { useAndroidBack } from './useAndroidBack';

export interface OverlayProps {
  /** Names the dialog for screen readers. */
  label: string;
  /** Called for Android's Back, VoiceOver's escape gesture, and navigation away from or within the caller's screen. */
  onClose: () => void;
  /** Set during an exit animation, so that the content beneath can take focus at once. */
  isClosing?: boolean;
  children: ReactNode;
}

/**
 * While mounted, renders `children` in a full-window layer of the OverlayProvider and dismisses the keyboard.
 * The children receive the provider's contexts, plus the caller's navigation and route.
 */
export function Overlay({
  label,
  onClose,
  isClosing = false,
  children,
}: OverlayProps) {
  const id = useId();
  const dispatch = useContext(OverlayDispatchContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  useAndroidBack(!isClosing, onClose);

  const [initialParams] = useState(route?.params);
  const handleNavigation = useEffectEvent(() => isClosing || onClose());
  useEffect(
    () => navigation?.addListener('blur', () => handleNavigation()),
    [navigation],
  );
  useEffect(() => {
    if (route?.params !== initialParams) {
      handleNavigation();
    }
  }, [initialParams, route?.params]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => dispatch({ type: 'remove', id });
  }, [dispatch, id]);

  // A layout effect updates the layer synchronously; a controlled TextInput in it would otherwise lose its caret.
  useLayoutEffect(() => {
    const content = (
      <View
        role="dialog"
        aria-modal={!isClosing}
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            {children}
          </NavigationRouteContext>
        </NavigationContext>
      </View>
    );
    dispatch({ type: 'set', layer: { id, content, isClosing } });
  }, [children, dispatch, id, isClosing, label, navigation, onClose, route]);

  return null;
}
