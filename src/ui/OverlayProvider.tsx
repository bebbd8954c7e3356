import { useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationProvider } from './ConfirmationProvider';
import { InertView } from './InertView';
import {
  BeneathOverlayContext,
  OverlayDispatchContext,
  reduceOverlayLayers,
} from './overlayRegistry';
import { ToastHost } from './ToastHost';

/**
 * Hosts sheets, menus, confirmations and toasts in the React tree. React Native's Modal and Alert open
 * native windows, which the lock screen could not cover.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [layers, dispatch] = useReducer(reduceOverlayLayers, []);
  const activeLayer = layers.filter(layer => !layer.isClosing).pop();

  return (
    <OverlayDispatchContext value={dispatch}>
      <ConfirmationProvider>
        <View style={styles.host}>
          <InertView isInert={activeLayer !== undefined} style={styles.content}>
            <BeneathOverlayContext value={activeLayer !== undefined}>
              {children}
            </BeneathOverlayContext>
          </InertView>
          {layers.map(layer => (
            // The outer view absorbs touches during the exit animation, so a double tap cannot press what is beneath.
            <View
              key={layer.id}
              collapsable={false}
              style={StyleSheet.absoluteFill}
            >
              <InertView isInert={layer !== activeLayer} style={styles.content}>
                {layer.content}
              </InertView>
            </View>
          ))}
          <ToastHost />
        </View>
      </ConfirmationProvider>
    </OverlayDispatchContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
