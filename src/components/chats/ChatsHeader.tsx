import SquarePen from 'lucide-react-native/icons/square-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, IconButton, Logo } from '../../ui';
import { OwnAvailabilityButton } from '../availability/OwnAvailabilityButton';

export const ChatsHeader = memo(function ChatsHeader({
  searchButton,
}: {
  searchButton: ReactNode;
}) {
  const navigation = useMainNavigation();
  const isReadOnly = useIsReadOnly();
  return (
    <View style={styles.header}>
      <View style={styles.wordmarkLine}>
        <Logo size={30} />
        <AppText
          role="heading"
          aria-label={t('chats.heading')}
          variant="tabTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.wordmark}
        >
          {t('common.appName')}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {searchButton}
        {!isReadOnly && (
          <IconButton
            icon={UsersRound}
            label={t('groups.newGroup')}
            onPress={() => navigation.navigate('NewGroup')}
          />
        )}
        <IconButton
          icon={SquarePen}
          label={t('chats.newChat')}
          onPress={() => navigation.navigate('NewChat')}
        />
      </View>
      <View style={styles.availability}>
        <OwnAvailabilityButton />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingTop: 6,
    paddingStart: spacing.titleMargin,
    paddingEnd: spacing.sm,
  },
  // Above the availability line, whose target extends upwards.
  buttons: { flexDirection: 'row', marginVertical: -spacing.xs, zIndex: 1 },
  availability: { width: '100%' },
  wordmarkLine: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  wordmark: { flex: 1, marginStart: spacing.sm, fontSize: 28 },
});
