import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** In a short window, PIN screens omit their decoration so that the whole keypad fits. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
