import type { Listing } from '@wardline/protocol';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { View } from 'react-native';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme';
import { AppText, Avatar, Pressable, StatusPill } from '../../ui';
import { describeListing } from './describeListing';
import { useJoinState } from './useListings';

export function ListingRow({ listing }: { listing: Listing }) {
  const { conversationId, name, description, admins } = listing;
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { isMember, request } = useJoinState(conversationId);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Community', { conversationId })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      testID="listing-row"
    >
      <Avatar id={conversationId} name={name} kind="community" size={48} />
      <View style={styles.lines}>
        <AppText variant="chatTitle">{name}</AppText>
        <AppText variant="subtitle" tone="secondary">
          {describeListing(listing)}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {description}
        </AppText>
        <View style={styles.pills}>
          {admins.some(admin => admin.isVerified) ? (
            <StatusPill
              tone="success"
              icon={BadgeCheck}
              label={t('communities.verifiedAdmin')}
            />
          ) : (
            <StatusPill label={t('communities.noVerifiedAdmin')} />
          )}
          {isMember && (
            <StatusPill tone="accent" label={t('communities.joined')} />
          )}
          {request && (
            <StatusPill
              tone="warning"
              label={
                request.isDeclined
                  ? t('communities.declined')
                  : t('communities.requested')
              }
            />
          )}
        </View>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.listMargin,
  },
  pressed: { backgroundColor: colors.controlFill },
  lines: { flex: 1, gap: 2 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
}));
