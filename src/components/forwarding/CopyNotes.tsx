import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import { isPostedToOriginalCase } from '../../services/features/cases/referrals';
import type { MessageEntry } from '../../services/messaging/model/types';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';
import { AppText } from '../../ui';

/** Under a bubble, on the forwarder's device: that a copy's source has changed, or that a reply has been posted. */
export function CopyNotes({ message }: { message: MessageEntry }) {
  const state = useLiveQuery(
    session =>
      (message.forwardedFrom && session.forwarder.findSourceChange(message)) ??
      (isPostedToOriginalCase(session, message) ? 'posted' : null),
    [message],
  );
  return (
    state && (
      <AppText
        variant="badge"
        weight="600"
        tone={state === 'posted' ? 'secondary' : 'warning'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {state === 'posted'
          ? t('secondOpinion.posted')
          : t(`forwarding.changeMarks.${state}`)}
      </AppText>
    )
  );
}
