import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText, Button } from '../../ui';
import { ChatAvatar } from '../chats/ChatAvatar';
import { GRID_COLUMN_COUNT, type PhotoSelection } from './GridCell';
import { RecentPhotos } from './RecentPhotos';

const SECTION_PHOTO_COUNT = 2 * GRID_COLUMN_COUNT;

interface VaultSectionProps {
  conversationId: string;
  showsPhotos?: boolean;
  selection?: PhotoSelection;
  onSeeAll: (conversationId: string) => void;
  /** Follows the photos. */
  children?: ReactNode;
}

export function VaultSection({
  conversationId,
  showsPhotos = true,
  selection,
  onSeeAll,
  children,
}: VaultSectionProps) {
  const { title, photoCount } = useLiveQuery(
    ({ names, media }) => ({
      title: names.getConversationTitle(conversationId),
      photoCount: showsPhotos ? media.vault.getPhotoCount(conversationId) : 0,
    }),
    [conversationId, showsPhotos],
  );
  return (
    <View style={styles.section} testID="vault-section">
      <View style={styles.header}>
        <ChatAvatar conversationId={conversationId} size={32} />
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} weight="700">
            {title}
          </AppText>
          {photoCount > 0 && (
            <AppText variant="caption" tone="secondary">
              {t('vault.photoCount', { count: photoCount })}
            </AppText>
          )}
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
      {photoCount > 0 && (
        <RecentPhotos
          conversationId={conversationId}
          maxCount={SECTION_PHOTO_COUNT}
          selection={selection}
        />
      )}
      {children}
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
