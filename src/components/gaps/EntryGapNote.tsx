import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { findSharedRevision } from '../../services/features/sharedState/messageCopies';
import type { MessageEntry } from '../../services/messaging/model/types';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';
import { AppText } from '../../ui';
import { OutOfDateMark } from './OutOfDateMark';

interface EntryGapNoteProps {
  message: MessageEntry;
  label?: string;
}

/** Renders nothing unless `message` is out of date. */
export function EntryGapNote({ message, label }: EntryGapNoteProps) {
  const { isOutOfDate, sharedText } = useLiveQuery(
    ({ gaps, names }) => {
      const revision = findSharedRevision(message);
      return {
        isOutOfDate: gaps.isEntryOutOfDate(message),
        sharedText:
          revision &&
          t('gaps.sharedRevision', {
            name: names.getPersonName(revision.sharedBy),
            text: revision.text,
          }),
      };
    },
    [message],
  );
  return (
    isOutOfDate && (
      <>
        <OutOfDateMark label={label} />
        {sharedText ? (
          <AppText
            variant="secondary"
            weight="600"
            tone="warning"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {sharedText}
          </AppText>
        ) : null}
      </>
    )
  );
}
