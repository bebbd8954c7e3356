import { View, type ViewProps } from 'react-native';

interface LabelledMarkProps extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
}

/**
 * An icon or badge whose label is spoken as part of the enclosing control.
 * React Native would remove a collapsable view, and its label, from the native hierarchy.
 */
export function LabelledMark({ label, ...viewProps }: LabelledMarkProps) {
  return (
    <View {...viewProps} collapsable={false} role="img" aria-label={label} />
  );
}
