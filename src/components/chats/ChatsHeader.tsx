import SquarePen from 'lucide-react-native/icons/square-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, IconButton, Logo } from '../../ui';
import { OwnAvailabilityButton } from '../availability/OwnAvailabilityButton';

interface ChatsHeaderProps {
  onCompose: () => void;
  onCreateGroup: () => void;
  searchButton: ReactNode;
}

export function ChatsHeader({
  onCompose,
  onCreateGroup,
  searchButton,
}: ChatsHeaderProps) {
  const isReadOnly = useIsReadOnly();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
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
        <OwnAvailabilityButton />
      </View>
      {searchButton}
      {!isReadOnly && (
        <IconButton
          icon={UsersRound}
          label={t('groups.newGroup')}
          onPress={onCreateGroup}
        />
      )}
      <IconButton
        icon={SquarePen}
        label={t('chats.newChat')}
        onPress={onCompose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 6,
    paddingStart: spacing.titleMargin,
    paddingEnd: spacing.sm,
  },
  titles: { flex: 1 },
  wordmarkLine: { flexDirection: 'row', alignItems: 'center' },
  wordmark: { flex: 1, marginStart: spacing.sm, fontSize: 28 },
});
