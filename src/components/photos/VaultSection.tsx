import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, Button } from '../../ui';
import { ChatAvatar } from '../chats/ChatAvatar';
import { GRID_COLUMN_COUNT, type PhotoSelection } from './GridCell';
import { RecentPhotos } from './RecentPhotos';

const SECTION_PHOTO_COUNT = 2 * GRID_COLUMN_COUNT;

export interface VaultSectionProps {
  conversationId: string;
  selection?: PhotoSelection;
  onSeeAll: (conversationId: string) => void;
}

export function VaultSection({
  conversationId,
  selection,
  onSeeAll,
}: VaultSectionProps) {
  const { title, photoCount } = useLiveQuery(
    session => ({
      title: session.names.getConversationTitle(conversationId),
      photoCount: session.media.vault.getPhotoCount(conversationId),
    }),
    [conversationId],
  );
  if (photoCount === 0) {
    return null;
  }
  return (
    <View style={styles.section} testID="vault-section">
      <View style={styles.header}>
        <ChatAvatar conversationId={conversationId} size={32} />
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} weight="700">
            {title}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {t('vault.photoCount', { count: photoCount })}
          </AppText>
        </View>
        {photoCount > SECTION_PHOTO_COUNT && (
          <Button
            variant="text"
            size="small"
            label={t('vault.seeAll')}
            aria-label={t('vault.seeAllLabel', {
              count: photoCount,
              chatTitle: title,
            })}
            onPress={() => onSeeAll(conversationId)}
          />
        )}
      </View>
      <RecentPhotos
        conversationId={conversationId}
        maxCount={SECTION_PHOTO_COUNT}
        selection={selection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.sm, overflow: 'hidden' },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: spacing.listMargin,
    paddingEnd: spacing.xs,
  },
  titles: { flex: 1, alignItems: 'flex-start' },
});
