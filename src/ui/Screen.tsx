import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InertView } from './InertView';
import { SurfaceContext, useSurfaceColor, type Surface } from './surface';
import { useIsRouteFocused } from './useIsRouteFocused';

export interface ScreenProps {
  background?: Surface;
  /** The vertical safe-area insets to apply. */
  edges?: readonly ('top' | 'bottom')[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  background = 'base',
  edges = ['top', 'bottom'],
  style,
  children,
  testID,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isRouteFocused = useIsRouteFocused();
  const pageStyle = {
    backgroundColor: useSurfaceColor(background),
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.fill, pageStyle]} testID={testID}>
      <InertView isInert={!isRouteFocused} style={[styles.fill, style]}>
        <SurfaceContext value={background}>{children}</SurfaceContext>
      </InertView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
