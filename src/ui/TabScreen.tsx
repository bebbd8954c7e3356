import { StyleSheet, View } from 'react-native';
import { sizes } from '../theme';
import { Screen, type ScreenProps } from './Screen';
import { useSurfaceColor } from './surface';
import { useTabBarOffset } from './useTabBarInset';

/** Content scrolls behind the floating tab bar, and is hidden from its middle down. Pad the list with `useTabBarInset`. */
export function TabScreen({
  background = 'base',
  children,
  testID,
}: Pick<ScreenProps, 'background' | 'children' | 'testID'>) {
  const height = useTabBarOffset() + sizes.tabBar / 2;
  const backgroundColor = useSurfaceColor(background);
  return (
    <Screen background={background} edges={['top']} testID={testID}>
      {children}
      <View style={[styles.mask, { height, backgroundColor }]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mask: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
