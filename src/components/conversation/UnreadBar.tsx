import { countSequences, type SequenceRange } from '@wardline/protocol';
import AtSign from 'lucide-react-native/icons/at-sign';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { TimelineRef } from '../../services/messaging/model/types';
import { createThemedStyles } from '../../theme';
import { Button, Chip, ChipRow } from '../../ui';

interface UnreadBarProps {
  timeline: TimelineRef;
  /** The indexes of the entries on screen. */
  displayedRange: SequenceRange;
  onShowEntry: (index: number) => void;
  onShowFirstUnread: () => void;
}

/** Links to the unread corrections and mentions off screen, and to the unread messages above it. */
export function UnreadBar({
  timeline,
  displayedRange: [firstIndex, lastIndex],
  onShowEntry,
  onShowFirstUnread,
}: UnreadBarProps) {
  const styles = useStyles();
  const { unread } = useSession();
  const { correctionIndexes, mentionIndexes, skippableCount } = useLiveQuery(
    () => ({
      ...unread.getMarkedIndexes(timeline),
      skippableCount: countSequences(
        unread.listSkippableRanges(timeline, firstIndex),
      ),
    }),
    [firstIndex, timeline, unread],
  );
  const isOffScreen = (index: number) =>
    index < firstIndex || index > lastIndex;
  const marks = [
    {
      key: 'corrections',
      icon: Pencil,
      formatLabel: (count: number) =>
        t('conversation.unreadBar.corrections', { count }),
      indexes: correctionIndexes.filter(isOffScreen),
    },
    {
      key: 'mentions',
      icon: AtSign,
      formatLabel: (count: number) =>
        t('conversation.unreadBar.mentions', { count }),
      indexes: mentionIndexes.filter(isOffScreen),
    },
  ].filter(({ indexes }) => indexes.length > 0);
  if (marks.length === 0 && skippableCount === 0) {
    return null;
  }
  return (
    <View style={styles.bar}>
      <View style={styles.chips}>
        <ChipRow
          label={t('conversation.unreadBar.label')}
          role="group"
          isWrapping
        >
          {marks.map(({ key, icon, formatLabel, indexes }) => (
            <Chip
              key={key}
              icon={icon}
              label={formatLabel(indexes.length)}
              onPress={() => onShowEntry(Math.min(...indexes))}
            />
          ))}
          {skippableCount > 0 && (
            <Chip
              icon={ChevronUp}
              label={t('conversation.unreadBar.countAbove', {
                count: skippableCount,
              })}
              onPress={onShowFirstUnread}
            />
          )}
        </ChipRow>
      </View>
      {skippableCount > 0 && (
        <Button
          variant="text"
          size="small"
          label={t('conversation.unreadBar.skip')}
          onPress={() =>
            saveOrShowError(() =>
              unread.skipUnreadEntries(timeline, firstIndex),
            )
          }
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingStart: spacing.listMargin,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  chips: { flex: 1 },
}));
