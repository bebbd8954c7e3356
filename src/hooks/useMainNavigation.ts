import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { MainStackParamList } from '../navigation/routes/types';

export function useMainNavigation() {
  return useNavigation<NativeStackNavigationProp<MainStackParamList>>();
}
