import Globe from 'lucide-react-native/icons/globe';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, Text, View } from 'react-native';
import { getAvatarColor, useTheme } from '../theme';
import { getGroupInitials, getPersonInitials } from './getInitials';
import { IconCircle } from './IconCircle';

/** Shown when there are no initials. */
const KIND_ICONS = {
  person: UserRound,
  group: UsersRound,
  community: Globe,
  notes: NotebookPen,
};
/** A smaller avatar has room for one letter. */
const MIN_INITIALS_SIZE = 24;

export interface AvatarProps {
  /** A user or conversation id; selects the colour. */
  id: string;
  name?: string;
  size?: number;
  /** A group or community is a rounded square, so that it is never mistaken for one person. */
  kind?: keyof typeof KIND_ICONS;
}

/** Hidden from screen readers: the caller shows or labels the name. */
export function Avatar({
  id,
  name = '',
  size = 44,
  kind = 'person',
}: AvatarProps) {
  const { colors } = useTheme();
  const isGroup = kind === 'group' || kind === 'community';
  const initials = Array.from(
    isGroup ? getGroupInitials(name) : getPersonInitials(name),
  ).slice(0, size < MIN_INITIALS_SIZE ? 1 : undefined);
  const fontSize = Math.max(9, size * (initials.length > 2 ? 0.3 : 0.37));
  const Icon = KIND_ICONS[kind];

  return (
    <View
      aria-hidden
      style={[
        styles.shape,
        {
          width: size,
          height: size,
          borderRadius: size * (isGroup ? 0.3 : 0.5),
          backgroundColor: getAvatarColor(id),
        },
      ]}
    >
      {initials.length > 0 ? (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { color: colors.textOnAccent, fontSize }]}
        >
          {initials.join('')}
        </Text>
      ) : (
        <Icon size={Math.round(size * 0.46)} color={colors.textOnAccent} />
      )}
      {kind === 'community' && initials.length > 0 && (
        <View style={styles.badge}>
          <IconCircle
            icon={Globe}
            size={Math.round(size * 0.42)}
            iconSize={Math.round(size * 0.3)}
            color={colors.textPrimary}
            backgroundColor={colors.backgroundPrimary}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontWeight: '700', includeFontPadding: false },
  badge: { position: 'absolute', end: -4, bottom: -4 },
});
