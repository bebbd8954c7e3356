import {
  ActivityIndicator,
  View,
  type ActivityIndicatorProps,
} from 'react-native';
import { commonText } from '../i18n/common';

interface SpinnerProps extends Pick<
  ActivityIndicatorProps,
  'color' | 'size' | 'style'
> {
  label?: string;
}

/** The label is on a wrapper because the native ActivityIndicator ignores `aria-label`. */
export function Spinner({
  label = commonText.loading,
  style,
  ...indicatorProps
}: SpinnerProps) {
  return (
    <View accessible role="progressbar" aria-label={label} style={style}>
      <ActivityIndicator aria-hidden {...indicatorProps} />
    </View>
  );
}
