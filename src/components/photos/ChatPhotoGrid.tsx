import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { getAttachmentKey } from '../../services/messaging/attachments/attachmentRef';
import { EmptyState, VirtualList } from '../../ui';
import { GRID_COLUMN_COUNT, GridCell, type PhotoSelection } from './GridCell';

const LOAD_STEP_COUNT = 60;

interface ChatPhotoGridProps {
  conversationId: string;
  selection?: PhotoSelection;
}

/** All photos of one conversation, newest first. Older ones load as the user scrolls. */
export function ChatPhotoGrid({
  conversationId,
  selection,
}: ChatPhotoGridProps) {
  const [maxCount, setMaxCount] = useState(LOAD_STEP_COUNT);
  const photoRefs = useLiveQuery(
    ({ media }) => media.vault.listPhotos(conversationId, maxCount),
    [conversationId, maxCount],
  );
  return (
    <VirtualList
      data={photoRefs}
      numColumns={GRID_COLUMN_COUNT}
      keyExtractor={getAttachmentKey}
      renderItem={({ item }) => (
        <GridCell photoRef={item} selection={selection} />
      )}
      onEndReached={() => setMaxCount(photoRefs.length + LOAD_STEP_COUNT)}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        <EmptyState
          icon={Images}
          title={t('vault.emptyTitle')}
          body={t('vault.emptyChatBody')}
        />
      }
      testID="chat-photo-grid"
    />
  );
}
