import { StyleSheet, View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getAttachmentKey } from '../../services/messaging/attachments/attachmentRef';
import { GRID_COLUMN_COUNT, GridCell, type PhotoSelection } from './GridCell';

interface RecentPhotosProps {
  conversationId: string;
  maxCount: number;
  selection?: PhotoSelection;
}

/** A conversation's newest photos, in a grid that does not scroll. */
export function RecentPhotos({
  conversationId,
  maxCount,
  selection,
}: RecentPhotosProps) {
  const photoRefs = useLiveQuery(
    ({ media }) => media.vault.listPhotos(conversationId, maxCount),
    [conversationId, maxCount],
  );
  return (
    <View style={styles.grid}>
      {photoRefs.map(photoRef => (
        <View key={getAttachmentKey(photoRef)} style={styles.column}>
          <GridCell photoRef={photoRef} selection={selection} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -1 },
  // Slightly under 100% in total, so that rounding never wraps the last column.
  column: { width: `${99.99 / GRID_COLUMN_COUNT}%` },
});
