import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useScreenCaptureBlock } from '../../hooks/useScreenCaptureBlock';
import { ThemeProvider, useTheme } from '../../theme';
import { CompactTextScope, Screen } from '../../ui';

interface PhotoPageProps {
  children: ReactNode;
  testID: string;
}

/** The root of every route that shows a full photo: black in both appearances, with screen capture blocked. */
export function PhotoPage({ children, testID }: PhotoPageProps) {
  const { top, bottom } = useSafeAreaInsets();
  const backgroundColor = useTheme().colors.viewerBackground;
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(state => state.lock.isLocked);
  useScreenCaptureBlock(true);
  return (
    <ThemeProvider appearance="dark">
      {isFocused && !isLocked && <StatusBar barStyle="light-content" />}
      <Screen
        edges={[]}
        style={{ backgroundColor, paddingTop: top, paddingBottom: bottom }}
        testID={testID}
      >
        <CompactTextScope>{children}</CompactTextScope>
      </Screen>
    </ThemeProvider>
  );
}
