import { View, type ViewProps } from 'react-native';

interface InertViewProps extends ViewProps {
  isInert: boolean;
}

/** While `isInert`, the children stay mounted but are unreachable by touch, screen reader and Tab key. */
export function InertView({ isInert, style, ...viewProps }: InertViewProps) {
  // `inert` is a react-native-web prop that React Native's types lack.
  const inertProps = { inert: isInert, 'aria-hidden': isInert };
  return (
    <View
      {...viewProps}
      {...inertProps}
      collapsable={false}
      style={[style, isInert && { pointerEvents: 'none' }]}
    />
  );
}
