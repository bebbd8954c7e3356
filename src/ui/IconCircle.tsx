import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './iconComponent';

interface IconCircleProps {
  icon: IconComponent;
  size: number;
  iconSize: number;
  color: string;
  backgroundColor: string;
  borderRadius?: number;
}

/** A decorative icon centred on a filled shape. */
export const IconCircle = memo(function IconCircle({
  icon: Icon,
  size,
  iconSize,
  color,
  backgroundColor,
  borderRadius = size / 2,
}: IconCircleProps) {
  return (
    <View
      aria-hidden
      style={[
        styles.shape,
        { width: size, height: size, borderRadius, backgroundColor },
      ]}
    >
      <Icon size={iconSize} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  shape: { alignItems: 'center', justifyContent: 'center' },
});
