import { View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { findSharedRevision } from '../../services/features/sharedState/messageCopies';
import type { MessageEntry } from '../../services/messaging/model/types';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles } from '../../theme';
import { AppText } from '../../ui';
import { OutOfDateMark } from './OutOfDateMark';

interface EntryGapNoteProps {
  message: MessageEntry;
  label?: string;
  /** Limits another member's differing text. */
  numberOfLines?: number;
}

/** Renders nothing unless `message` is out of date. */
export function EntryGapNote({
  message,
  label,
  numberOfLines,
}: EntryGapNoteProps) {
  const styles = useStyles();
  const revision = findSharedRevision(message);
  const { isOutOfDate, sharerName } = useLiveQuery(
    ({ gaps, names }) => ({
      isOutOfDate: gaps.isEntryOutOfDate(message),
      sharerName: revision ? names.getPersonName(revision.sharedBy) : '',
    }),
    [message, revision],
  );
  return (
    isOutOfDate && (
      <>
        <OutOfDateMark label={label} />
        {revision && (
          <View style={styles.revision}>
            <AppText
              variant="badge"
              tone="warning"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {t('gaps.sharedRevision', { name: sharerName })}
            </AppText>
            <AppText
              numberOfLines={numberOfLines}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {revision.text}
            </AppText>
          </View>
        )}
      </>
    )
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing, tones }) => ({
  revision: {
    maxWidth: '100%',
    gap: 2,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.notice,
    borderWidth: 1,
    borderColor: tones.warning.text,
    backgroundColor: colors.backgroundPrimary,
  },
}));
