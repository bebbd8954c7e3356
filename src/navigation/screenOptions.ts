import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

/** On Android, every screen follows the system's rotation setting. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: Platform.OS === 'ios' ? 'portrait_up' : 'default',
};

/** Turns to landscape, for a 12-lead ECG. */
export const VIEWER_OPTIONS: NativeStackNavigationOptions = {
  orientation: 'default',
};
