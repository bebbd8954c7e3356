import X from 'lucide-react-native/icons/x';
import { FlatList, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  pressScales,
  useTheme,
} from '../../theme';
import { AppText, Avatar, IconCircle, PressableScale } from '../../ui';
import { getPersonRowProps } from './getPersonRowProps';
import type { PeopleSelection } from './usePeopleSelection';

/** The latest choice is first, so that it is in view. */
export function SelectedPeople({ selection }: { selection: PeopleSelection }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      role="group"
      aria-label={t('members.selectedPeople')}
      data={[...selection.selectedPeople].reverse()}
      keyExtractor={person => person.userId}
      renderItem={({ item }) => {
        const { id, name } = getPersonRowProps(item);
        return (
          <View style={styles.person}>
            <Avatar id={id} name={name} size={54} />
            <AppText
              aria-hidden
              variant="timestamp"
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {name}
            </AppText>
            <PressableScale
              aria-label={t('members.deselect', { name })}
              pressedScale={pressScales.chip}
              onPress={() => selection.togglePerson(id)}
              style={StyleSheet.absoluteFill}
            >
              <View style={styles.badge}>
                <IconCircle
                  icon={X}
                  size={20}
                  iconSize={12}
                  color={colors.backgroundPrimary}
                  backgroundColor={colors.textSecondary}
                />
              </View>
            </PressableScale>
          </View>
        );
      }}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  person: {
    minWidth: 72,
    maxWidth: 136,
    alignItems: 'center',
    gap: spacing.xs,
    padding: 2,
  },
  badge: {
    position: 'absolute',
    top: 0,
    start: '50%',
    marginStart: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.backgroundPrimary,
  },
}));
