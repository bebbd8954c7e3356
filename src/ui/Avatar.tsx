import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, Text, View } from 'react-native';
import { getAvatarColor, radii, useTheme } from '../theme';
import { getInitial } from './getInitial';
import { IconCircle } from './IconCircle';
import type { IconComponent } from './iconComponent';

export interface AvatarProps {
  /** A user or conversation id; selects the colour. */
  id: string;
  name?: string;
  size?: number;
  /** Replaces the initial. */
  icon?: IconComponent;
}

/** Hidden from screen readers: the caller shows or labels the name. */
export function Avatar({ id, name = '', size = 44, icon }: AvatarProps) {
  const color = useTheme().colors.textOnAccent;
  const backgroundColor = getAvatarColor(id);
  const initial = getInitial(name);

  if (icon || !initial) {
    return (
      <IconCircle
        icon={icon ?? UserRound}
        size={size}
        iconSize={Math.round(size * 0.46)}
        color={color}
        backgroundColor={backgroundColor}
      />
    );
  }
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initial, { color, fontSize: Math.max(9, size * 0.4) }]}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  initial: { fontWeight: '700', includeFontPadding: false },
});
