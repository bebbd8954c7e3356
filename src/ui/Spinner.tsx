import {
  ActivityIndicator,
  View,
  type ActivityIndicatorProps,
} from 'react-native';
import { t } from '../i18n';

interface SpinnerProps extends Pick<
  ActivityIndicatorProps,
  'color' | 'size' | 'style'
> {
  label?: string;
}

/** The label is on a wrapper because the native ActivityIndicator ignores `aria-label`. */
export function Spinner({
  label = t('common.loading'),
  style,
  ...indicatorProps
}: SpinnerProps) {
  return (
    <View accessible role="progressbar" aria-label={label} style={style}>
      <ActivityIndicator aria-hidden {...indicatorProps} />
    </View>
  );
}
